// The schemas live in functions/ so that its deployment is self-contained.
export * from 'overlink-functions/schemas/index.js';

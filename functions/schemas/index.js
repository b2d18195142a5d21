// The rules of every input, shared by the app's forms and the Cloud Functions.
// Their messages are shown to users.

export * from './account.js';
export * from './contacts.js';
export * from './directory.js';
export * from './fields.js';
export * from './nets.js';
export * from './positions.js';
export * from './reports.js';
export * from './settings.js';

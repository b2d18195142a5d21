export const ProxyMode = Object.freeze({
  DIRECT: 'DIRECT',
  PUBLIC: 'PUBLIC',
  CUSTOM: 'CUSTOM',
});

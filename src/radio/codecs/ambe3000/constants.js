export const DEFAULT_AMBE_PORT = 2460;

export const CodecSetting = Object.freeze({
  BUILTIN: 'BUILTIN',
  AMBE_USB: 'AMBE_USB',
  AMBE_SERVER: 'AMBE_SERVER',
});

export const AmbeErrorCode = Object.freeze({
  // The built-in codec is selected, or the server has no host.
  AMBE_NOT_CONFIGURED: 'AMBE_NOT_CONFIGURED',
  // details: {host}
  AMBE_UNKNOWN_HOST: 'AMBE_UNKNOWN_HOST',
  // The serial port or socket cannot be opened, or has failed.
  AMBE_PORT_UNAVAILABLE: 'AMBE_PORT_UNAVAILABLE',
  AMBE_NO_ANSWER: 'AMBE_NO_ANSWER',
  AMBE_INVALID_REPLY: 'AMBE_INVALID_REPLY',
});

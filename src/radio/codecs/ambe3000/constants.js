import {createEnum} from '../../../utils/createEnum';

export const DEFAULT_AMBE_PORT = 2460;

export const CodecSetting = createEnum('BUILTIN', 'AMBE_USB', 'AMBE_SERVER');

export const AmbeErrorCode = createEnum(
  // The built-in codec is selected, or the server has no host.
  'AMBE_NOT_CONFIGURED',
  // details: {host}
  'AMBE_UNKNOWN_HOST',
  // The serial port or socket cannot be opened, or has failed.
  'AMBE_PORT_UNAVAILABLE',
  'AMBE_NO_ANSWER',
  'AMBE_INVALID_REPLY',
);

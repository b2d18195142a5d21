import {decode, encode, ExtensionCodec} from '@msgpack/msgpack';

const ERROR_EXTENSION_TYPE = 0;

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: ERROR_EXTENSION_TYPE,
  encode: value =>
    value instanceof Error
      ? encode({message: value.message, code: value.code})
      : null,
  decode: bytes => Object.assign(new Error(), decode(bytes)),
});

/** The birpc options that the host and its window must agree on. */
export const rpcCodec = {
  serialize: message =>
    encode(message, {extensionCodec, ignoreUndefined: true}),
  deserialize: bytes => decode(bytes, {extensionCodec}),
};

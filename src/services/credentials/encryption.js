import {gcm} from '@noble/ciphers/aes.js';
import {randomBytes} from '@noble/ciphers/utils.js';
import {Buffer} from 'buffer';

const KEY_LENGTH = 32;
const KEY_ID_LENGTH = 8;
const NONCE_LENGTH = 12;
const SALT_LENGTH = 16;
const PBKDF2_ITERATION_COUNT = 600_000;
const WRAPPED_KEY_VERSION = 1;

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');
const decodeBase64 = text => new Uint8Array(Buffer.from(text, 'base64'));
const encodeUtf8 = text => new Uint8Array(Buffer.from(text, 'utf8'));

/** Keys are Base64 text throughout. */
export function generateDataKey() {
  return {
    keyId: Buffer.from(randomBytes(KEY_ID_LENGTH)).toString('hex'),
    key: encodeBase64(randomBytes(KEY_LENGTH)),
  };
}

/** AES-256-GCM. The ciphertext decrypts only with the same `associatedText`. */
export function encryptText(text, key, associatedText) {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = gcm(decodeBase64(key), nonce, encodeUtf8(associatedText));
  return {
    nonce: encodeBase64(nonce),
    ciphertext: encodeBase64(cipher.encrypt(encodeUtf8(text))),
  };
}

/** Returns null if the ciphertext fails authentication. */
export function decryptText({nonce, ciphertext}, key, associatedText) {
  try {
    const cipher = gcm(
      decodeBase64(key),
      decodeBase64(nonce),
      encodeUtf8(associatedText),
    );
    return Buffer.from(cipher.decrypt(decodeBase64(ciphertext))).toString(
      'utf8',
    );
  } catch {
    return null;
  }
}

async function deriveWrappingKey(
  {salt, iterationCount},
  password,
  keyDerivation,
) {
  return encodeBase64(
    await keyDerivation.deriveKey({
      password,
      salt: decodeBase64(salt),
      iterationCount,
    }),
  );
}

export async function wrapDataKey({keyId, key}, password, keyDerivation) {
  const parameters = {
    salt: encodeBase64(randomBytes(SALT_LENGTH)),
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
  const wrappingKey = await deriveWrappingKey(
    parameters,
    password,
    keyDerivation,
  );
  return {
    version: WRAPPED_KEY_VERSION,
    keyId,
    ...parameters,
    ...encryptText(key, wrappingKey, keyId),
  };
}

/** Resolves to null if `wrappedKey` was wrapped with another password. */
export async function unwrapDataKey(wrappedKey, password, keyDerivation) {
  const wrappingKey = await deriveWrappingKey(
    wrappedKey,
    password,
    keyDerivation,
  );
  const key = decryptText(wrappedKey, wrappingKey, wrappedKey.keyId);
  return key && {keyId: wrappedKey.keyId, key};
}

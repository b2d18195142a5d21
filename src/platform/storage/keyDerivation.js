import {pbkdf2} from 'react-native-quick-crypto';

const KEY_LENGTH = 32;

export const keyDerivation = {
  deriveKey: ({password, salt, iterationCount}) =>
    new Promise((resolve, reject) =>
      pbkdf2(
        password,
        salt,
        iterationCount,
        KEY_LENGTH,
        'sha256',
        (error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
      ),
    ),
};

// Everything on the device that belongs to one user is under one key prefix and
// one directory.

import {CodedError} from '../../utils/CodedError';
import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {ErrorCode} from '../constants';

// Older Android versions allow 999 parameters in one SQLite statement.
const MAX_KEYS_PER_CALL = 500;

/** The storage key, keychain key or file path of `name` for one user. */
export function getUserPath(userId, name) {
  return `users/${userId}/${name}`;
}

export async function listKeys(storage, keyPrefix) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

export function createStorageError(cause) {
  return new CodedError(
    ErrorCode.STORAGE_FAILED,
    `Device storage failed: ${cause.message}`,
  );
}

export function throwStorageError(cause) {
  throw createStorageError(cause);
}

export async function eraseUserStorage({keyValueStorage, files}, userId) {
  const keys = await listKeys(keyValueStorage, getUserPath(userId, ''));
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    await keyValueStorage.removeMany(batch);
  }
  await files.remove(`users/${userId}`);
}

import {createTaskQueue} from '../../utils/createTaskQueue';
import {throwStorageError} from './userStorage';

const FORMAT_VERSION = 1;

/** One JSON value under `key`, stored with its format version. Writes keep their order. */
export function createStoredValue(storage, key) {
  const enqueueTask = createTaskQueue();
  const accessStorage = task => enqueueTask(task).catch(throwStorageError);

  return {
    /** Resolves to null if nothing is stored. */
    read: () =>
      accessStorage(
        async () => JSON.parse(await storage.getItem(key))?.value ?? null,
      ),
    write: value =>
      accessStorage(() =>
        storage.setItem(key, JSON.stringify({version: FORMAT_VERSION, value})),
      ),
    remove: () => accessStorage(() => storage.removeItem(key)),
  };
}

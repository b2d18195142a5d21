import {createObservable} from '../../utils/createObservable';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {createStorageError} from '../storage/userStorage';
import {createPagedStorage} from './createPagedStorage';
import {createShardedMap} from './createShardedMap';

/** The device's copy of one collection, tombstones included. Records are immutable. */
export function createRecordStore({storage, keyPrefix, scheduler}) {
  const pagedStorage = createPagedStorage({storage, keyPrefix, scheduler});
  const enqueueWrite = createTaskQueue();
  const recordsById = createShardedMap();
  const lastChanges = createObservable([]);
  let loading = null;
  let isWritable = false;
  let isClosed = false;

  const getChanges = records =>
    records.map(record => ({previous: recordsById.get(record.id), record}));

  function applyChanges(changes) {
    for (const {previous, record} of changes) {
      if (record) {
        recordsById.set(record.id, record);
      } else {
        recordsById.delete(previous.id);
      }
    }
    lastChanges.setValue(changes);
  }

  function revertChanges(changes) {
    applyChanges(
      changes
        .filter(({record}) => recordsById.get(record.id) === record)
        .map(({previous, record}) => ({previous: record, record: previous})),
    );
  }

  async function readRecords() {
    try {
      await pagedStorage.readRecords(records =>
        applyChanges(getChanges(records)),
      );
    } catch (error) {
      loading = null;
      throw createStorageError(error);
    }
    isWritable = !isClosed;
  }

  async function writeChanges(changes) {
    try {
      await pagedStorage.writeRecords(
        changes.map(({record}) => record.id),
        recordsById,
      );
    } catch (error) {
      revertChanges(changes);
      throw createStorageError(error);
    }
  }

  return {
    /** Reads the storage once, or again after a failure. */
    load: () => (loading ??= readRecords()),
    getRecord: recordsById.get,
    getRecords: recordsById.getValues,

    /** `listener` receives `[{previous, record}]` for loaded and saved records. */
    subscribe: lastChanges.subscribe,

    /** Changes the records in memory at once, and changes them back if the write fails. */
    async saveRecords(records) {
      if (!isWritable) {
        throw createStorageError(new Error(`${keyPrefix} is not open`));
      }
      if (records.length > 0) {
        const changes = getChanges(records);
        applyChanges(changes);
        await enqueueWrite(() => writeChanges(changes));
      }
    },

    /** Resolves after the last write. */
    close() {
      isClosed = true;
      isWritable = false;
      return enqueueWrite(() => {});
    },
  };
}

import {ErrorCode, SyncState} from '../constants';
import {splitIntoBatches} from '../splitIntoBatches';
import {mergeRemoteRecords} from './mergeRemoteRecords';

const BATCH_SIZE = 50;
/** firestore.rules refuses an updatedAt that is further ahead. */
export const MAX_CLOCK_SKEW_MS = 300_000;

const isRejection = error =>
  error.code === ErrorCode.FORBIDDEN || error.code === ErrorCode.INVALID_INPUT;

/** Sends the PENDING records of one collection. */
export function createPusher({
  name,
  store,
  remote,
  clock,
  scheduler,
  diagnosticLog,
  isConnected,
}) {
  const pendingIds = new Set();
  const rejectedIds = new Set();

  store.subscribe(changes => {
    for (const {previous, record} of changes) {
      if (previous) {
        pendingIds.delete(previous.id);
        rejectedIds.delete(previous.id);
      }
      if (record?.syncState === SyncState.PENDING) {
        pendingIds.add(record.id);
      }
    }
  });

  const getPendingRecords = ids =>
    ids.filter(id => pendingIds.has(id)).map(store.getRecord);
  const isUnchanged = record => store.getRecord(record.id) === record;

  async function restampFutureRecords(ids) {
    await clock.calibrate();
    const now = clock.getTime();
    await store.saveRecords(
      getPendingRecords(ids)
        .filter(record => record.updatedAt > now + MAX_CLOCK_SKEW_MS)
        .map(record => ({...record, updatedAt: now})),
    );
  }

  /** Resolves to false if the server rejects any of `records`; none is then written. */
  async function tryPush(records) {
    try {
      await remote.writeRecords(
        name,
        records.map(({syncState, ...record}) => record),
      );
    } catch (error) {
      if (isRejection(error)) {
        return false;
      }
      throw error;
    }
    await store.saveRecords(
      records
        .filter(isUnchanged)
        .map(record => ({...record, syncState: SyncState.SYNCED})),
    );
    return true;
  }

  /** The usual cause of a rejection is a newer version on the server. */
  async function handleRejection(record) {
    const remoteRecord = await remote.fetchRecord(name, record.id);
    await mergeRemoteRecords(store, remoteRecord ? [remoteRecord] : []);
    if (isUnchanged(record)) {
      rejectedIds.add(record.id);
      diagnosticLog.record('sync', `The server rejected ${name}/${record.id}`);
    }
  }

  async function pushBatch(ids) {
    await restampFutureRecords(ids);
    if (await tryPush(getPendingRecords(ids))) {
      return;
    }
    // The device's clock may have been changed since it was calibrated.
    clock.invalidate();
    await restampFutureRecords(ids);
    for (const record of getPendingRecords(ids)) {
      if (!(await tryPush([record]))) {
        await handleRejection(record);
      }
    }
  }

  return {
    getPendingCount: () => pendingIds.size,
    getRejectedCount: () => rejectedIds.size,
    clearRejections: () => rejectedIds.clear(),

    /** Resolves to true if there were records to send, and all were sent. */
    async pushChanges() {
      const batches = splitIntoBatches(
        Array.from(pendingIds).filter(id => !rejectedIds.has(id)),
        BATCH_SIZE,
      );
      for (const batch of batches) {
        if (batch !== batches[0]) {
          await scheduler.yieldThread();
        }
        if (!isConnected()) {
          return false;
        }
        await pushBatch(batch);
      }
      return batches.length > 0;
    },
  };
}

import {ErrorCode, SyncState} from '../constants';
import {mergeRemoteRecords} from './mergeRemoteRecords';

const BATCH_SIZE = 50;
// firestore.rules refuses an updatedAt that is further ahead.
const MAX_CLOCK_SKEW_MS = 300_000;

const isPending = record => record?.syncState === SyncState.PENDING;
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
  // In order of editing, so that a batch touches few storage pages. An id can
  // appear twice, or after its record was replaced by the server's.
  const queuedIds = [];
  let pendingCount = 0;
  const rejectedIds = new Set();

  store.subscribe(changes => {
    for (const {previous, record} of changes) {
      if (isPending(previous)) {
        pendingCount -= 1;
        rejectedIds.delete(previous.id);
      }
      if (isPending(record)) {
        pendingCount += 1;
        queuedIds.push(record.id);
      }
    }
  });

  const getPendingRecords = ids =>
    ids
      .filter(id => !rejectedIds.has(id))
      .map(store.getRecord)
      .filter(isPending);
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
    const records = getPendingRecords(ids);
    if (records.length === 0 || (await tryPush(records))) {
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
    getPendingCount: () => pendingCount,
    getRejectedCount: () => rejectedIds.size,

    clearRejections() {
      rejectedIds.forEach(id => queuedIds.push(id));
      rejectedIds.clear();
    },

    /**
     * Sends the newest edits first, so that one contact does not wait behind an
     * import. Resolves to true if there were records to send, and all were sent.
     */
    async pushChanges() {
      let sentCount = 0;
      while (queuedIds.length > 0) {
        if (sentCount >= BATCH_SIZE) {
          await scheduler.yieldThread();
        }
        if (!isConnected()) {
          return false;
        }
        const startIndex = Math.max(0, queuedIds.length - BATCH_SIZE);
        const ids = queuedIds.slice(startIndex);
        await pushBatch([...new Set(ids)]);
        queuedIds.splice(startIndex, ids.length);
        sentCount += ids.length;
      }
      return sentCount > 0;
    },
  };
}

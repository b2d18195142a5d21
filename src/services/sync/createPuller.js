import {isCursorAfter} from './isCursorAfter';
import {mergeRemoteRecords} from './mergeRemoteRecords';

const PAGE_SIZE = 100;
// Firestore stamps a write when it arrives, so of two concurrent writes the one
// with the earlier stamp can commit later. The end of each pull is read again.
const RECHECK_DELAY_MS = 5000;
const RECHECK_OVERLAP_MICROS = 2_000_000;

/** Fetches the records of one collection that changed after the stored cursor. */
export function createPuller({
  name,
  store,
  remote,
  storedCursor,
  scheduler,
  onRecheckDue,
}) {
  let cursor;
  let recheckTimer = null;
  let recheckCursor = null;
  let isRecheckDue = false;
  let isClosed = false;

  async function pullAfter(startCursor) {
    let page = {cursor: startCursor, records: []};
    do {
      if (page.records.length > 0) {
        await scheduler.yieldThread();
      }
      page = await remote.fetchPage(name, page.cursor, PAGE_SIZE);
      await mergeRemoteRecords(store, page.records);
      if (isCursorAfter(page.cursor, cursor)) {
        cursor = page.cursor;
        await storedCursor.write(cursor);
      }
    } while (page.records.length === PAGE_SIZE);
  }

  function scheduleRecheck() {
    recheckCursor ??= {
      ...cursor,
      serverMicros: cursor.serverMicros - RECHECK_OVERLAP_MICROS,
    };
    clearTimeout(recheckTimer);
    recheckTimer = setTimeout(() => {
      isRecheckDue = true;
      onRecheckDue();
    }, RECHECK_DELAY_MS);
  }

  async function pullNewRecords() {
    const previousCursor = cursor;
    await pullAfter(cursor);
    if (cursor !== previousCursor && !isClosed) {
      scheduleRecheck();
    }
  }

  return {
    pullNewRecords,

    /** Reads nothing unless `latestCursor`, that of the server's newest record, is new. */
    async pullChanges(latestCursor) {
      cursor ??= await storedCursor.read();
      if (isRecheckDue) {
        await pullAfter(recheckCursor);
        clearTimeout(recheckTimer);
        isRecheckDue = false;
        recheckCursor = null;
      }
      if (isCursorAfter(latestCursor, cursor)) {
        await pullNewRecords();
      }
    },

    close() {
      isClosed = true;
      clearTimeout(recheckTimer);
    },
  };
}

import {ErrorCode} from '../../src/services/constants';
import {isCursorAfter} from '../../src/services/sync/isCursorAfter';
import {CodedError} from '../../src/utils/CodedError';

const MAX_CLOCK_SKEW_MS = 300_000;

/** One user's collections in memory, under the updatedAt conditions of firestore.rules. */
export function createMemoryServer({isValidRecord = () => true} = {}) {
  const collections = new Map();
  const watchers = new Set();
  let serverMicros = 0;

  function getEntries(name) {
    if (!collections.has(name)) {
      collections.set(name, new Map());
    }
    return collections.get(name);
  }

  const listEntries = name =>
    [...getEntries(name).values()].sort((first, second) =>
      isCursorAfter(first.cursor, second.cursor) ? 1 : -1,
    );

  async function notifyWatcher(watcher) {
    await Promise.resolve();
    if (watchers.has(watcher)) {
      watcher.onCursor(listEntries(watcher.name).at(-1)?.cursor ?? null);
    }
  }

  function isAccepted(name, record) {
    const storedTime = getEntries(name).get(record.id)?.record.updatedAt ?? 0;
    return (
      isValidRecord(record) &&
      record.updatedAt >= storedTime &&
      record.updatedAt <= Date.now() + MAX_CLOCK_SKEW_MS
    );
  }

  function commitRecords(name, records, stampMicros = ++serverMicros) {
    records.forEach(record =>
      getEntries(name).set(record.id, {
        record,
        cursor: {serverMicros: stampMicros, id: record.id},
      }),
    );
    [...watchers]
      .filter(watcher => watcher.name === name)
      .forEach(notifyWatcher);
  }

  return {
    commitRecords,
    getRecords: name => listEntries(name).map(({record}) => record),

    failWatchers() {
      const failedWatchers = [...watchers];
      watchers.clear();
      failedWatchers.forEach(watcher =>
        watcher.onError(new Error('The listener failed')),
      );
    },

    /** Has the shape of createFirestoreRemote's result. */
    remote: {
      watchLatestCursor(name, onCursor, onError) {
        const watcher = {name, onCursor, onError};
        watchers.add(watcher);
        notifyWatcher(watcher);
        return () => watchers.delete(watcher);
      },
      async fetchPage(name, cursor, pageSize) {
        const entries = listEntries(name)
          .filter(entry => isCursorAfter(entry.cursor, cursor))
          .slice(0, pageSize);
        return {
          records: entries.map(({record}) => record),
          cursor: entries.at(-1)?.cursor ?? null,
        };
      },
      fetchRecord: async (name, id) => getEntries(name).get(id)?.record ?? null,
      async writeRecords(name, records) {
        if (!records.every(record => isAccepted(name, record))) {
          throw new CodedError(ErrorCode.FORBIDDEN, 'The write was denied');
        }
        commitRecords(name, records);
      },
      fetchServerTime: async () => Date.now(),
    },
  };
}

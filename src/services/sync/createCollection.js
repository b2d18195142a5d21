import {SyncState} from '../constants';

const getLiveRecord = record => (record?.deleted ? undefined : record);

/** What services see of a synced collection: records without tombstones. */
export function createCollection({store, clock, onEdit}) {
  async function saveEdits(edits, getUpdatedAt) {
    await store.saveRecords(
      edits.map(edit => ({
        deleted: false,
        ...edit,
        updatedAt: getUpdatedAt(store.getRecord(edit.id)?.updatedAt ?? 0),
        syncState: SyncState.PENDING,
      })),
    );
    onEdit();
  }

  function putMany(edits) {
    const now = clock.getTime();
    return saveEdits(edits, previousTime => Math.max(now, previousTime + 1));
  }

  const removeMany = ids => putMany(ids.map(id => ({id, deleted: true})));

  return {
    load: store.load,
    get: id => getLiveRecord(store.getRecord(id)),
    getAll: () => store.getRecords().filter(getLiveRecord),

    /** `listener` receives `[{previous, record}]`; a side that does not exist is undefined. */
    subscribe: listener =>
      store.subscribe(changes =>
        listener(
          changes.map(({previous, record}) => ({
            previous: getLiveRecord(previous),
            record: getLiveRecord(record),
          })),
        ),
      ),

    /** Each edit is a whole record with its `id`. */
    put: edit => putMany([edit]),
    putMany,
    remove: id => removeMany([id]),
    removeMany,

    /** For changes that no user made: any edit from another device outranks them. */
    rewriteMany: edits => saveEdits(edits, previousTime => previousTime + 1),
  };
}

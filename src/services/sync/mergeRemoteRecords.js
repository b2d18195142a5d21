import {SyncState} from '../constants';

function hasSameFields(first, second) {
  return Object.keys({...first, ...second}).every(
    name =>
      first[name] === second[name] ||
      JSON.stringify(first[name]) === JSON.stringify(second[name]),
  );
}

function shouldReplace(local, remote) {
  if (!local || remote.updatedAt > local.updatedAt) {
    return true;
  }
  // Of two edits with the same updatedAt, the one that reaches the server last wins.
  return (
    remote.updatedAt === local.updatedAt &&
    local.syncState === SyncState.SYNCED &&
    !hasSameFields(local, remote)
  );
}

/** Saves those of `remoteRecords` that win against the local copy in `store`. */
export function mergeRemoteRecords(store, remoteRecords) {
  return store.saveRecords(
    remoteRecords
      .map(record => ({...record, syncState: SyncState.SYNCED}))
      .filter(record => shouldReplace(store.getRecord(record.id), record)),
  );
}

import {createObservable} from '../../utils/createObservable';
import {updateObservable} from '../../utils/updateObservable';
import {createStoredValue} from '../storage/createStoredValue';
import {getUserPath} from '../storage/userStorage';
import {createCollection} from './createCollection';
import {createRecordStore} from './createRecordStore';
import {createReplicator} from './createReplicator';
import {createServerClock} from './createServerClock';

/** Offline-first sync of the `collectionNames` under users/{userId}. */
export function createSyncEngine({
  platform,
  scheduler,
  diagnosticLog,
  userId,
  remote,
  collectionNames,
  getDeviceTime = () => Date.now(),
}) {
  const {keyValueStorage: storage, connectivity} = platform;
  const openStoredValue = name =>
    createStoredValue(storage, getUserPath(userId, name));
  const clock = createServerClock({
    remote,
    storedOffset: openStoredValue('clockOffset'),
    getDeviceTime,
  });
  const status = createObservable({});
  const collections = {};
  const stores = [];
  const replicators = [];
  let stopConnectivityListener = null;

  function publishStatus() {
    const statuses = replicators.map(replicator => replicator.getStatus());
    const sumField = field =>
      statuses.reduce((sum, item) => sum + item[field], 0);
    updateObservable(status, {
      isOnline: connectivity.getValue().isOnline,
      isSyncing: statuses.some(item => item.isSyncing),
      hasError: statuses.some(item => item.hasError),
      pendingCount: sumField('pendingCount'),
      rejectedCount: sumField('rejectedCount'),
    });
  }

  for (const name of collectionNames) {
    const store = createRecordStore({
      storage,
      scheduler,
      keyPrefix: getUserPath(userId, `${name}/pages/`),
    });
    const replicator = createReplicator({
      name,
      store,
      remote,
      clock,
      scheduler,
      diagnosticLog,
      storedCursor: openStoredValue(`${name}/cursor`),
      onStatusChange: publishStatus,
    });
    store.subscribe(publishStatus);
    stores.push(store);
    replicators.push(replicator);
    collections[name] = createCollection({
      store,
      clock,
      onEdit: replicator.requestRun,
    });
  }
  publishStatus();

  function restartReplicators() {
    const {isOnline} = connectivity.getValue();
    clock.invalidate();
    replicators.forEach(replicator =>
      isOnline ? replicator.connect() : replicator.disconnect(),
    );
    publishStatus();
  }

  return {
    /** A collection is usable after its `load()`. */
    collections,
    clock,
    status,
    /** Reconnects, and offers rejected records to the server again. */
    retry: restartReplicators,
    load: clock.load,

    start() {
      stopConnectivityListener = connectivity.subscribe((current, previous) => {
        if (current.isOnline !== previous.isOnline) {
          restartReplicators();
        }
      });
      restartReplicators();
    },

    /** Waits for local writes, but never for the server. */
    async close() {
      stopConnectivityListener?.();
      clock.close();
      replicators.forEach(replicator => replicator.close());
      await Promise.all(stores.map(store => store.close()));
    },
  };
}

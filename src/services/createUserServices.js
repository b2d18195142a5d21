import {createAwardsService} from './awards/createAwardsService';
import {createCredentialsService} from './credentials/createCredentialsService';
import {createSavedServersService} from './credentials/createSavedServersService';
import {getCredential} from './credentials/getCredential';
import {createDirectoryService} from './directory/createDirectoryService';
import {createEndpointResolver} from './directory/createEndpointResolver';
import {NETWORK_HOSTS} from './directory/networkHosts';
import {createFavoritesService} from './favorites/createFavoritesService';
import {createFunctionCaller} from './firebase/createFunctionCaller';
import {createAdifService} from './logbook/createAdifService';
import {createHeardLogger} from './logbook/createHeardLogger';
import {createLogbookService} from './logbook/createLogbookService';
import {createUploadService} from './logbook/createUploadService';
import {createLookupService} from './lookup/createLookupService';
import {createNetList} from './nets/createNetList';
import {createNetsService} from './nets/createNetsService';
import {createPlansService} from './nets/createPlansService';
import {createRemindersService} from './nets/createRemindersService';
import {createPositionsService} from './positions/createPositionsService';
import {createPlayer} from './recordings/createPlayer';
import {createRecorder} from './recordings/createRecorder';
import {createRecordingsService} from './recordings/createRecordingsService';
import {createReportInboxService} from './reports/createReportInboxService';
import {createReportsService} from './reports/createReportsService';
import {createDeviceSettingsService} from './settings/createDeviceSettingsService';
import {createSettingsService} from './settings/createSettingsService';
import {createStoredValue} from './storage/createStoredValue';
import {getUserPath} from './storage/userStorage';
import {createFirestoreRemote} from './sync/createFirestoreRemote';
import {createRecordStore} from './sync/createRecordStore';
import {createSyncEngine} from './sync/createSyncEngine';

// A collection syncs once it is named here and has a rule in firestore.rules.
const STARTUP_COLLECTION_NAMES = [
  'settings',
  'credentials',
  'servers',
  'favorites',
  'bugReports',
  'ownNets',
  'netReminders',
  'netPlans',
  'awards',
  'airTime',
];
const COLLECTION_NAMES = [...STARTUP_COLLECTION_NAMES, 'contacts'];

function createSettingsServices(context, {collections, clock}) {
  const {platform, userId} = context;
  const credentials = createCredentialsService({
    ...context,
    collection: collections.credentials,
  });
  const servers = createSavedServersService({
    collection: collections.servers,
    credentials,
  });
  return {
    credentials,
    servers,
    getCredential: target => getCredential({credentials, servers}, target),
    settings: createSettingsService({collection: collections.settings}),
    deviceSettings: createDeviceSettingsService({
      storedValue: createStoredValue(
        platform.keyValueStorage,
        getUserPath(userId, 'deviceSettings'),
      ),
    }),
    reports: createReportsService({
      ...context,
      collection: collections.bugReports,
      clock,
      deviceInfo: platform.deviceInfo,
    }),
    reportInbox: createReportInboxService(context),
  };
}

function createDirectoryServices(context, {collections}, {servers, settings}) {
  const directory = createDirectoryService({...context, servers});
  return {
    directory,
    resolveEndpoint: createEndpointResolver({...context, directory, settings}),
    favorites: createFavoritesService({collection: collections.favorites}),
    lookup: createLookupService(context),
    positions: createPositionsService(context),
  };
}

function createNetServices(context, {collections}) {
  const netList = createNetList({
    ...context,
    storedValue: createStoredValue(context.platform.keyValueStorage, 'nets'),
  });
  const nets = createNetsService({netList, collection: collections.ownNets});
  return {
    netList,
    nets,
    reminders: createRemindersService({
      ...context,
      collection: collections.netReminders,
      nets,
    }),
    plans: createPlansService({collection: collections.netPlans, nets}),
  };
}

function createLogbookServices(
  context,
  {collections, status},
  {credentials, settings, deviceSettings, lookup},
) {
  const logbook = createLogbookService({
    ...context,
    collection: collections.contacts,
  });
  return {
    logbook: {...logbook, ...createHeardLogger({...context, logbook, lookup})},
    adif: createAdifService({
      ...context,
      files: context.platform.files,
      logbook,
    }),
    upload: createUploadService({
      ...context,
      collection: collections.contacts,
      credentials,
      settings,
    }),
    awards: createAwardsService({
      ...context,
      earnedCollection: collections.awards,
      airTimeCollection: collections.airTime,
      logbook,
      syncStatus: status,
      getDeviceId: () => deviceSettings.values.getValue().deviceId,
    }),
  };
}

function createRecordingServices(context) {
  const {files, keyValueStorage} = context.platform;
  const store = createRecordStore({
    storage: keyValueStorage,
    keyPrefix: getUserPath(context.userId, 'recordings/pages/'),
    scheduler: context.scheduler,
  });
  const recordings = createRecordingsService({...context, store, files});
  return {
    recordings,
    recorder: createRecorder({recordings, files}),
    player: createPlayer({...context, recordings}),
  };
}

/** Every service that belongs to one signed-in user. They close when the session ends. */
export function createUserServices({
  platform,
  scheduler,
  userId,
  account,
  diagnosticLog,
  networkHosts = NETWORK_HOSTS,
  remote = createFirestoreRemote({
    firebase: platform.firebase,
    userId,
  }),
  callFunction = createFunctionCaller(platform),
}) {
  const keyring = account.getKeyring(userId);
  const getProfile = () => account.state.getValue().profile ?? {};
  const context = {
    platform,
    scheduler,
    userId,
    diagnosticLog,
    networkHosts,
    callFunction,
    keyring,
    getProfile,
  };
  const sync = createSyncEngine({
    ...context,
    remote,
    collectionNames: COLLECTION_NAMES,
  });
  const settingsServices = createSettingsServices(context, sync);
  const directoryServices = createDirectoryServices(
    context,
    sync,
    settingsServices,
  );
  const services = {
    sync,
    ...settingsServices,
    ...directoryServices,
    ...createNetServices(context, sync),
    ...createLogbookServices(context, sync, {
      ...settingsServices,
      ...directoryServices,
    }),
    ...createRecordingServices(context),
  };
  const stopFunctions = [
    account.onSessionEnd(close),
    sync.close,
    services.deviceSettings.close,
    services.positions.close,
    services.player.stop,
    services.recorder.stop,
  ];
  let closing = null;

  const logFailure = error =>
    diagnosticLog.record('logbook', 'Background work failed', error);

  function handleAccountChange({profile}, {profile: previousProfile}) {
    if (profile?.gridSquare && !previousProfile?.gridSquare) {
      services.logbook.fillMissingDistances().catch(logFailure);
    }
  }

  /** Reads only from the device, and does not wait for the contacts. */
  async function open() {
    await Promise.all([
      ...STARTUP_COLLECTION_NAMES.map(name => sync.collections[name].load()),
      sync.load(),
      keyring.load(),
      services.deviceSettings.load(),
      services.netList.load(),
      services.recordings.load(),
    ]);
    if (closing) {
      return;
    }
    sync.start();
    stopFunctions.push(
      account.state.subscribe(handleAccountChange),
      services.credentials.start(),
      services.directory.start(),
      services.netList.start(),
      services.reminders.start(),
      services.awards.start(),
    );
    services.logbook.load().catch(logFailure);
  }

  async function stopServices() {
    await Promise.all(stopFunctions.map(stop => stop()));
    // After the recorder, which saves the recording that it was making.
    await services.recordings.close();
  }

  function close() {
    closing ??= stopServices();
    return closing;
  }

  return {...services, open, close};
}

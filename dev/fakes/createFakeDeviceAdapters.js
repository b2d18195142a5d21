import {createObservable} from '../../src/utils/createObservable';
import {createEventSource} from './createEventSource';

const ROUTE_TYPES = ['speaker', 'earpiece', 'bluetooth'];

function createFakeAudioSession() {
  const routes = createObservable({
    available: ROUTE_TYPES.map(type => ({id: type, type})),
    currentId: 'speaker',
  });
  const interruptions = createEventSource();
  const selectRoute = async currentId =>
    routes.setValue({...routes.getValue(), currentId});

  return {
    routes,
    microphones: null,
    // Like a phone, each session starts and ends on the default route.
    activate: () => selectRoute('speaker'),
    deactivate: () => selectRoute('speaker'),
    selectRoute,
    onInterruption: interruptions.subscribe,
    setInterrupted: interruptions.emit,
  };
}

function createFakeForegroundService() {
  const disconnectRequests = createEventSource();
  const notification = createObservable(null);
  return {
    show: notification.setValue,
    hide: () => notification.setValue(null),
    onDisconnectRequest: disconnectRequests.subscribe,
    getNotification: notification.getValue,
    pressDisconnect: disconnectRequests.emit,
  };
}

function createFakePermissions(statuses) {
  const getStatus = async name => statuses[name] ?? 'granted';
  const permissions = {
    statuses,
    settingsOpenCount: 0,
    check: getStatus,
    request: getStatus,
    openSettings: async () => permissions.settingsOpenCount++,
  };
  return permissions;
}

/** Every permission is granted unless `permissionStatuses` names it. */
export function createFakeDeviceAdapters({permissionStatuses} = {}) {
  const spokenTexts = [];
  const hapticEffects = [];
  const capturedErrors = [];
  const magicTaps = createEventSource();

  return {
    audioSession: createFakeAudioSession(),
    foregroundService: createFakeForegroundService(),
    permissions: createFakePermissions({...permissionStatuses}),
    announcements: {
      canDetectScreenReader: true,
      isScreenReaderEnabled: createObservable(false),
      spokenTexts,
      announce: text => spokenTexts.push(text),
      stop() {},
    },
    haptics: {
      effects: hapticEffects,
      trigger: effect => hapticEffects.push(effect),
    },
    crashReporting: {
      capturedErrors,
      captureError: error => capturedErrors.push(error),
    },
    location: {getPosition: async () => ({latitude: 44.9, longitude: -93.2})},
    magicTap: {onTap: magicTaps.subscribe, sendTap: magicTaps.emit},
    desktopWindow: null,
    MapComponent: null,
  };
}

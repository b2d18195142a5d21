import {pbkdf2Sync} from 'node:crypto';
import {version as nitroVersion} from 'react-native-nitro-modules/package.json';
import {createFileSystemModule} from './fileSystem';
import {createEmitterMethods} from './ownModules';

const createAsyncMock = result => jest.fn(async () => result);

function createStorageModule() {
  const values = new Map();
  return {
    getValues: async (database, keys) =>
      keys.map(key => ({key, value: values.get(`${database}/${key}`) ?? null})),
    setValues: async (database, entries) =>
      entries.forEach(({key, value}) =>
        values.set(`${database}/${key}`, value),
      ),
    removeValues: async (database, keys) =>
      keys.forEach(key => values.delete(`${database}/${key}`)),
  };
}

function createKeychainModule() {
  const entries = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) =>
        entries.set(service, {username, password}),
    ),
    getGenericPasswordForOptions: async ({service}) =>
      entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) =>
      entries.delete(service),
    getConstants: () => ({}),
  };
}

function createBluetoothModule() {
  const eventNames = [
    'ScanEvent',
    'ReadEvent',
    'StateChangeEvent',
    'DisconnectionEvent',
  ];
  const getDevice = async id => ({id});
  return {
    ...createEmitterMethods(),
    ...Object.fromEntries(eventNames.map(name => [name, name])),
    createClient: jest.fn(),
    state: createAsyncMock('PoweredOn'),
    startDeviceScan: createAsyncMock(),
    stopDeviceScan: createAsyncMock(),
    isDeviceConnected: createAsyncMock(false),
    connectToDevice: jest.fn(getDevice),
    cancelDeviceConnection: jest.fn(getDevice),
    discoverAllServicesAndCharacteristicsForDevice: getDevice,
    servicesForDevice: createAsyncMock([]),
    characteristicsForService: createAsyncMock([]),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: createAsyncMock(),
  };
}

function installNitro() {
  const pbkdf2 = async (password, salt, ...parameters) =>
    Uint8Array.from(
      pbkdf2Sync(Buffer.from(password), Buffer.from(salt), ...parameters),
    ).buffer;
  const stringToBuffer = (text, encoding) =>
    Uint8Array.from(Buffer.from(text, encoding)).buffer;
  global.NitroModulesProxy = {
    version: nitroVersion,
    box: jest.fn(),
    createHybridObject: () => ({pbkdf2, stringToBuffer}),
  };
}

/** The native side of each library, with the method names and results of its source. */
export const createLibraryModules = () => ({
  BlePlx: createBluetoothModule(),
  NitroModules: {install: installNitro},
  NotifeeApiModule: {
    ...createEmitterMethods(),
    getNotificationSettings: createAsyncMock({
      authorizationStatus: 1,
      android: {alarm: 1},
    }),
    getInitialNotification: createAsyncMock(null),
    getTriggerNotificationIds: createAsyncMock([]),
    cancelAllNotificationsWithIds: createAsyncMock(),
    createChannel: createAsyncMock(),
    createTriggerNotification: createAsyncMock(),
  },
  QuickBase64: {},
  ReactNativeFs: createFileSystemModule('/nonexistent'),
  RNAsyncStorage: createStorageModule(),
  RNCGeolocation: {
    ...createEmitterMethods(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: createAsyncMock({type: 'wifi', isConnected: true}),
  },
  RNDeviceInfo: {
    ...createEmitterMethods(),
    appVersion: '1.0.0',
    systemName: 'Android',
    systemVersion: '14',
    model: 'T320',
  },
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNHapticFeedback: {trigger: jest.fn()},
  RNKeychainManager: createKeychainModule(),
  RNMapsAirModule: {},
  RNPermissions: {
    check: createAsyncMock('granted'),
    request: createAsyncMock('granted'),
    checkNotifications: createAsyncMock({status: 'granted'}),
    requestNotifications: createAsyncMock({status: 'granted'}),
    openSettings: createAsyncMock(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: createAsyncMock(false),
    open: createAsyncMock({success: true}),
  },
  TcpSockets: {
    ...createEmitterMethods(),
    connect: jest.fn(),
    setNoDelay: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  },
  TextToSpeech: {
    ...createEmitterMethods(),
    getInitStatus: createAsyncMock('success'),
    speak: createAsyncMock('1'),
    stop: createAsyncMock(true),
  },
  UdpSockets: {
    createSocket: jest.fn(),
    bind: jest.fn((id, port, address, options, callback) =>
      callback(null, {address, port}),
    ),
    send: jest.fn(),
    close: jest.fn((id, callback) => callback()),
  },
});

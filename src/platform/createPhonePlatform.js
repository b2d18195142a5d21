import {Platform} from 'react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {createFirebaseClients} from '../services/firebase/createFirebaseClients';
import {createAnnouncements} from './announcements';
import {createAppState} from './appState';
import {androidSessionDriver} from './audio/androidSessionDriver';
import {createPhoneAudio} from './audio/createPhoneAudio';
import {iosSessionDriver} from './audio/iosSessionDriver';
import {createCrashReporting} from './crashReporting';
import {deviceInfo} from './deviceInfo';
import {createForegroundService} from './foregroundService';
import GoogleMap from './GoogleMap';
import {haptics} from './haptics';
import {location} from './location';
import {createConnectivity} from './network/connectivity';
import {dns} from './network/dns';
import {http} from './network/http';
import {openTcpSocket} from './network/openTcpSocket';
import {openUdpSocket} from './network/openUdpSocket';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {backgroundPtt} from './ptt/backgroundPtt';
import {createBluetooth} from './ptt/bluetooth';
import {createHardwareKeys} from './ptt/hardwareKeys';
import {magicTap} from './ptt/magicTap';
import {pttBroadcasts} from './ptt/pttBroadcasts';
import {createSerialPort} from './serialPort';
import {files} from './storage/files';
import {keyDerivation} from './storage/keyDerivation';
import {secureStorage} from './storage/secureStorage';

const createAndroidAdapters = reportError => ({
  ...createPhoneAudio({driver: androidSessionDriver, reportError}),
  hardwareKeys: createHardwareKeys(),
  pttBroadcasts,
  backgroundPtt,
  foregroundService: createForegroundService(reportError),
  serialPort: createSerialPort(),
  magicTap: null,
});

const createIosAdapters = reportError => ({
  ...createPhoneAudio({driver: iosSessionDriver, reportError}),
  hardwareKeys: null,
  pttBroadcasts: null,
  backgroundPtt: null,
  foregroundService: null,
  serialPort: null,
  magicTap,
});

export function createPhonePlatform({firebase, sentryDsn, googleMapsApiKey}) {
  const crashReporting = createCrashReporting(sentryDsn);
  const reportError = crashReporting.captureError;
  const createSystemAdapters =
    Platform.OS === 'android' ? createAndroidAdapters : createIosAdapters;

  return {
    firebase: createFirebaseClients(
      firebase,
      getReactNativePersistence(createAsyncStorage('auth')),
    ),
    sockets: {openUdpSocket, openTcpSocket},
    dns,
    http,
    files,
    secureStorage,
    keyValueStorage: createAsyncStorage('overlink'),
    keyDerivation,
    connectivity: createConnectivity(),
    appState: createAppState(),
    announcements: createAnnouncements(),
    notifications: createNotifications(reportError),
    permissions,
    location,
    haptics,
    deviceInfo,
    crashReporting,
    bluetooth: createBluetooth(),
    // Google Maps crashes natively without a key.
    MapComponent: googleMapsApiKey ? GoogleMap : null,
    desktopWindow: null,
    ...createSystemAdapters(reportError),
  };
}

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {version as appVersion} from '../../package.json';
import {createFirebaseClients} from '../../src/services/firebase/createFirebaseClients';
import {createAnnouncements} from './announcements';
import {createBrowserAudio} from './audio/createBrowserAudio';
import {createBluetooth} from './bluetooth';
import {connectToHost} from './connectToHost';
import {createFiles} from './files';
import {restrictContextMenu} from './focusLoss';
import {enableScreenFocus} from './keyboard/screenFocus';
import {keyDerivation} from './keyDerivation';
import {createHardwareKeys} from './keyboard/hardwareKeys';
import {enableKeyboardNavigation} from './keyboard/navigation';
import {createNotifications} from './notifications';
import {location, permissions} from './permissions';
import {createSerialPort} from './serialPort';
import {createSockets} from './sockets';
import {createAppState, createConnectivity, desktopWindow} from './window';

export async function createDesktopPlatform(serviceConfig) {
  const {host, onSocketEvent} = await connectToHost();
  enableKeyboardNavigation();
  enableScreenFocus();
  restrictContextMenu();

  return {
    firebase: createFirebaseClients(
      serviceConfig.firebase,
      browserLocalPersistence,
    ),
    sockets: createSockets({host, onSocketEvent}),
    dns: {resolveHost: host.resolveHost},
    http: {request: host.sendHttpRequest},
    files: createFiles(host),
    secureStorage: {
      getSecret: host.getSecret,
      setSecret: host.setSecret,
      deleteSecret: host.deleteSecret,
    },
    keyValueStorage: createAsyncStorage('overlink'),
    keyDerivation,
    connectivity: createConnectivity(),
    appState: createAppState(),
    ...createBrowserAudio(),
    announcements: createAnnouncements(),
    notifications: createNotifications(),
    permissions,
    location,
    desktopWindow,
    hardwareKeys: createHardwareKeys(),
    bluetooth: navigator.bluetooth
      ? createBluetooth(navigator.bluetooth)
      : null,
    serialPort: navigator.serial ? createSerialPort(navigator.serial) : null,
    deviceInfo: {
      getDetails: async () => ({
        appVersion,
        systemName: navigator.platform,
        systemVersion: navigator.userAgent,
        model: 'PC',
      }),
    },
    crashReporting: {captureError: error => console.error(error)},
    haptics: null,
    magicTap: null,
    MapComponent: null,
    pttBroadcasts: null,
    backgroundPtt: null,
    foregroundService: null,
  };
}

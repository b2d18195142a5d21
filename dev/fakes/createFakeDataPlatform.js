import {createObservable} from '../../src/utils/createObservable';
import {createFakeConnectivity} from './createFakeConnectivity';
import {createFakeFiles} from './createFakeFiles';
import {createFakeKeyValueStorage} from './createFakeKeyValueStorage';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakeSecureStorage} from './createFakeSecureStorage';

/** The in-memory parts of `platform` that the account and user services need. */
export function createFakeDataPlatform() {
  return {
    appState: createObservable('active'),
    connectivity: createFakeConnectivity(),
    files: createFakeFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    notifications: createFakeNotifications(),
    secureStorage: createFakeSecureStorage(),
    deviceInfo: {
      getDetails: async () => ({
        appVersion: '1.0.0',
        systemName: 'Test OS',
        systemVersion: '1',
        model: 'Test device',
      }),
    },
  };
}

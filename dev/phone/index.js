// The phone app against the local servers of `npm run dev:phone`.
import 'react-native-get-random-values';
import {Platform} from 'react-native';
// `npm run dev:phone` writes this file.
import {host, ports} from '../../build/local-servers.json';
import {googleMapsApiKey} from '../../service-config.json';
import {createPhonePlatform} from '../../src/platform/createPhonePlatform';
import {registerApp} from '../../src/platform/registerApp';
import {createLocalServices} from '../createLocalServices';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../emulators/constants';
import {HOST_LOOPBACK_ALIAS, routeLoopbackToHost} from './routeLoopbackToHost';

const platform = createPhonePlatform({
  firebase: FIREBASE_CONFIG,
  googleMapsApiKey,
});
const isAndroidEmulator = Platform.OS === 'android' && host === LOOPBACK_HOST;

registerApp(() =>
  isAndroidEmulator
    ? createLocalServices(
        {...platform, ...routeLoopbackToHost(platform)},
        {host, ports, firebaseHost: HOST_LOOPBACK_ALIAS},
      )
    : createLocalServices(platform, {host, ports}),
);

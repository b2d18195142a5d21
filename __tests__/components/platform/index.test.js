import {FIREBASE_CONFIG} from '../../../dev/emulators/constants';
import {startPhone} from './native/startPhone';

const EMPTY_FIREBASE_CONFIG = {apiKey: '', projectId: ''};
const START_TIMEOUT = {timeout: 20_000};

// With a cold cache, the first test transforms the app and every library.
jest.setTimeout(300_000);

let app;

function startSystem(os) {
  const phone = startPhone(os);
  phone.native.OverlinkAudioSession?.listDevices.mockReturnValue([]);
  return phone;
}

/** Runs index.js, then renders what it registered, as the native side does. */
function launchApp(os, firebase) {
  const {AppRegistry} = startSystem(os).reactNative;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.doMock('../../../service-config.json', () => ({
    firebase,
    sentryDsn: '',
    googleMapsApiKey: '',
  }));
  require('../../../index');

  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Overlink',
  );
  const Root = getComponent();
  app = require('@testing-library/react-native/pure').render(<Root />);
}

function createPlatform(os, serviceConfig) {
  startSystem(os);
  const {
    createPhonePlatform,
  } = require('../../../src/platform/createPhonePlatform');
  return createPhonePlatform({
    firebase: EMPTY_FIREBASE_CONFIG,
    ...serviceConfig,
  });
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Offline'));
});

afterEach(() => {
  app?.unmount();
  app = null;
});

describe.each(['android', 'ios'])('index.js on %s', os => {
  test('opens at sign-in without a network request', async () => {
    launchApp(os, FIREBASE_CONFIG);

    expect(
      await app.findByRole('button', {name: 'Sign in'}, START_TIMEOUT),
    ).toBeTruthy();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('says when the Firebase settings are missing', async () => {
    launchApp(os, EMPTY_FIREBASE_CONFIG);

    expect(
      await app.findByText(/service-config\.json/, {}, START_TIMEOUT),
    ).toBeTruthy();
  });
});

test('iOS has none of the Android-only adapters', () => {
  expect(createPlatform('ios')).toMatchObject({
    hardwareKeys: null,
    pttBroadcasts: null,
    backgroundPtt: null,
    foregroundService: null,
    serialPort: null,
  });
});

test('Google Maps is used only with a key', () => {
  expect(
    createPlatform('android', {googleMapsApiKey: ''}).MapComponent,
  ).toBeNull();
  expect(
    createPlatform('android', {googleMapsApiKey: 'key'}).MapComponent,
  ).not.toBeNull();
});

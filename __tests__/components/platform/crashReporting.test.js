import {createEmitterMethods} from './native/ownModules';
import {startPhone} from './native/startPhone';

const CONTEXT_METHOD_NAMES = [
  'disableNativeFramesTracking',
  'fetchModules',
  'fetchNativeDeviceContexts',
  'fetchNativeRelease',
  'fetchNativeSdkInfo',
  'setContext',
  'setCurrentScopePropagationContext',
  'setTag',
];

// On any other engine, Sentry replaces the global Promise.
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker: jest.fn(),
};

let nativeSentry;

async function reportError(dsn, error) {
  const {
    createCrashReporting,
  } = require('../../../src/platform/crashReporting');
  createCrashReporting(dsn).captureError(error);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeSentry = {
    ...createEmitterMethods(),
    ...Object.fromEntries(
      CONTEXT_METHOD_NAMES.map(name => [name, async () => null]),
    ),
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
  };
  startPhone().reactNative.NativeModules.RNSentry = nativeSentry;
  // A development build asks Metro to symbolicate each error.
  global.__DEV__ = false;
});

afterEach(() => {
  global.__DEV__ = true;
  jest.useRealTimers();
});

test('Sentry is not started without a DSN', async () => {
  await reportError('', new Error('Failure'));

  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeSentry.captureEnvelope).not.toHaveBeenCalled();
});

test('an error reaches the native SDK without its secrets', async () => {
  await reportError(
    'https://key@sentry.invalid/1',
    new Error('Login failed: password=hunter2'),
  );

  const envelope = atob(nativeSentry.captureEnvelope.mock.lastCall[0]);
  expect(envelope).toContain('Login failed: password=[redacted]');
  expect(envelope).not.toContain('hunter2');
});

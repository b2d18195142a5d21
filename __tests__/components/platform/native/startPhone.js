import {installAudioApi} from './audioApi';
import {createLibraryModules} from './libraryModules';
import {assertOwnEventExists, installOwnModules} from './ownModules';

const {setImmediate} = jest.requireActual('node:timers');

/** Resolves once every pending promise callback has run. */
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

function callListeners(addListenerMock, eventName, value) {
  addListenerMock.mock.calls
    .filter(([name]) => name === eventName)
    .forEach(([, listener]) => listener(value));
}

/**
 * Empties the module registry and replaces the native boundary. Modules that
 * are required afterwards, libraries included, run their real JavaScript on it.
 */
export function startPhone(os = 'android', {apiLevel = 34} = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const {
    AccessibilityInfo,
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = reactNative;
  Object.defineProperties(Platform, {
    OS: {value: os},
    Version: {value: os === 'android' ? apiLevel : '18.0'},
    select: {
      value: choices => choices[os] ?? choices.native ?? choices.default,
    },
  });
  Object.assign(NativeModules, createLibraryModules());
  const audio = installAudioApi(NativeModules);
  const ownMocks = installOwnModules(os, NativeModules);

  return {
    reactNative,
    audio,
    native: {...NativeModules, ...ownMocks},
    emitEvent(eventName, payload) {
      if (eventName.startsWith('Overlink')) {
        assertOwnEventExists(os, eventName);
      }
      DeviceEventEmitter.emit(eventName, payload);
    },
    setAppState: state =>
      callListeners(AppState.addEventListener, 'change', state),
    setScreenReaderEnabled: isEnabled =>
      callListeners(
        AccessibilityInfo.addEventListener,
        'screenReaderChanged',
        isEnabled,
      ),
  };
}

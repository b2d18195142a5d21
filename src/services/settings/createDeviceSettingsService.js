import uuid from 'react-native-uuid';
import {createObservable} from '../../utils/createObservable';
import {DEFAULT_DEVICE_SETTINGS} from './constants';

/** The settings that stay on this device. Any key may be stored. */
export function createDeviceSettingsService({storedValue}) {
  const values = createObservable(DEFAULT_DEVICE_SETTINGS);
  let overrides = {};
  let isClosed = false;

  function setOverrides(nextOverrides) {
    overrides = nextOverrides;
    values.setValue({...DEFAULT_DEVICE_SETTINGS, ...overrides});
  }

  async function update(changes) {
    setOverrides({...overrides, ...changes});
    if (!isClosed) {
      await storedValue.write(overrides);
    }
  }

  return {
    values,
    update,

    close() {
      isClosed = true;
    },

    async load() {
      const stored = await storedValue.read();
      if (stored) {
        setOverrides(stored);
      } else {
        await update({deviceId: uuid.v4(), appAuthClientId: uuid.v4()});
      }
    },
  };
}

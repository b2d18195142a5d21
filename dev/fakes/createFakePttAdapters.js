import {CodedError} from '../../src/utils/CodedError';
import {createEventSource} from './createEventSource';

const FIRST_PC_KEY_CODE = 0x20000;

function createFakeHardwareKeys() {
  const keyEvents = createEventSource();
  const hardwareKeys = {
    defaultKeyCode: null,
    capturedKeyCodes: [],
    isLearning: false,
    getKeyName: keyCode =>
      keyCode < FIRST_PC_KEY_CODE ? `Key ${keyCode}` : null,
    captureKeys: capturedKeyCodes =>
      Object.assign(hardwareKeys, {capturedKeyCodes}),
    setLearning: isLearning => Object.assign(hardwareKeys, {isLearning}),
    onKey: keyEvents.subscribe,

    setKeyPressed(keyCode, isPressed) {
      if (
        hardwareKeys.isLearning ||
        hardwareKeys.capturedKeyCodes.includes(keyCode)
      ) {
        keyEvents.emit({keyCode, isPressed});
      }
    },
  };
  return hardwareKeys;
}

/** One button in range. A test may change `button` before it is connected. */
function createFakeBluetooth() {
  const button = {
    id: 'button-1',
    name: 'PTT-Z',
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  };
  let link = null;

  function disconnect() {
    link = null;
  }

  return {
    button,

    scan({onDevice}) {
      const timer = setTimeout(() => onDevice(button), 0);
      return () => clearTimeout(timer);
    },

    async connect(deviceId, {profiles, onValue, onDisconnect}) {
      const profile = profiles.find(
        ({serviceUuid}) => serviceUuid === button.serviceUuid,
      );
      if (!profile) {
        throw new CodedError(
          'BUTTON_UNSUPPORTED',
          `No profile fits device ${deviceId}`,
        );
      }
      link = {profile, onValue, onDisconnect};
      return {disconnect};
    },

    isConnected: () => link !== null,
    sendValue: bytes => link.onValue(link.profile, Uint8Array.from(bytes)),

    dropLink() {
      const {onDisconnect} = link;
      disconnect();
      onDisconnect();
    },
  };
}

export function createFakePttAdapters() {
  const broadcasts = createEventSource();
  let isServiceEnabled = false;

  return {
    hardwareKeys: createFakeHardwareKeys(),
    bluetooth: createFakeBluetooth(),
    pttBroadcasts: {
      listen: broadcasts.subscribe,
      sendBroadcast: broadcasts.emit,
    },
    backgroundPtt: {
      isEnabled: async () => isServiceEnabled,
      /** Acts as a user who switches the service in system settings. */
      openSettings() {
        isServiceEnabled = !isServiceEnabled;
      },
    },
  };
}

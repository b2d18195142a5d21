import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';
import {BUTTON_PROFILES} from './buttonProfiles';
import {BluetoothButtonStatus} from './constants';
import {maintainButtonLink} from './maintainButtonLink';

export function createBluetoothButton({
  platform: {bluetooth},
  settings,
  deviceSettings,
  setPressed,
}) {
  const status = createObservable(BluetoothButtonStatus.OFF);
  let linkedDeviceId = null;
  let stopLink = null;

  function setLinkedDevice(deviceId) {
    if (deviceId === linkedDeviceId) {
      return;
    }
    linkedDeviceId = deviceId;
    stopLink?.();
    stopLink =
      deviceId &&
      maintainButtonLink({
        bluetooth,
        deviceId,
        setStatus: status.setValue,
        setPressed,
      });
  }

  function applySettings() {
    const {bluetoothButton} = deviceSettings.values.getValue();
    const isEnabled =
      settings.values.getValue().btPttEnabled && bluetoothButton;
    setLinkedDevice(isEnabled ? bluetoothButton.id : null);
  }

  applySettings();

  return {
    status,

    /** Returns the function that stops the scan. */
    startScan: ({onDevice, onError}) =>
      bluetooth.scan({
        serviceUuids: BUTTON_PROFILES.map(profile => profile.serviceUuid),
        onDevice,
        onError,
      }),

    pairButton: ({id, name}) =>
      Promise.all([
        deviceSettings.update({bluetoothButton: {id, name}}),
        settings.update({btPttEnabled: true}),
      ]),

    forgetButton: () => deviceSettings.update({bluetoothButton: null}),

    close: combineCleanups(
      settings.values.subscribe(applySettings),
      deviceSettings.values.subscribe(applySettings),
      () => setLinkedDevice(null),
    ),
  };
}

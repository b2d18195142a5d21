import {selectActiveTarget} from '../../store/connectionSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';

const selectIsActive = state => selectActiveTarget(state) !== null;

const isAvailable = (devices, deviceId) =>
  devices.getValue().available.some(({id}) => id === deviceId);

/** Holds the audio session while connected, on the devices that the user chose. */
export function createAudioRouting({
  connection,
  store,
  platform: {audioSession},
  deviceSettings,
  reportError,
}) {
  const {routes, microphones} = audioSession;

  async function applySavedDevices() {
    const {audioRouteId, microphoneId} = deviceSettings.values.getValue();
    if (isAvailable(routes, audioRouteId)) {
      await audioSession.selectRoute(audioRouteId);
    }
    if (microphones && isAvailable(microphones, microphoneId)) {
      await audioSession.selectMicrophone(microphoneId);
    }
  }

  async function setSessionActive(isActive) {
    if (isActive) {
      await audioSession.activate();
      await applySavedDevices();
    } else {
      await audioSession.deactivate();
    }
  }

  function handleDevicesChange(devices, previousDevices) {
    if (devices.currentId !== previousDevices.currentId) {
      connection.restartAudio();
    }
    if (devices.available.length > previousDevices.available.length) {
      applySavedDevices().catch(reportError);
    }
  }

  async function saveDevices(deviceIds) {
    await deviceSettings.update(deviceIds);
    await applySavedDevices();
  }

  applySavedDevices().catch(reportError);

  return {
    routes,
    microphones,
    selectRoute: audioRouteId => saveDevices({audioRouteId}),
    selectMicrophone: microphoneId => saveDevices({microphoneId}),
    close: combineCleanups(
      subscribeToSelector(store, selectIsActive, isActive =>
        setSessionActive(isActive).catch(reportError),
      ),
      routes.subscribe(handleDevicesChange),
      microphones?.subscribe(handleDevicesChange),
    ),
  };
}

import {createObservable} from '../../../src/utils/createObservable';
import {createAudioInput} from './createAudioInput';
import {openOutputStream} from './openOutputStream';

const OUTPUT_SAMPLE_RATE = 8000;
const DEFAULT_DEVICE_ID = 'default';
// A browser gives no device type, so anything not named as a headset counts as a loudspeaker.
const HEADSET_NAME_PATTERN = /head(set|phone)|ear(bud|phone)|airpods/i;

function setAvailableDevices(observable, devices) {
  const available = devices
    .filter(device => device.deviceId)
    .map(({deviceId, label}) => ({
      id: deviceId,
      name: label,
      type: HEADSET_NAME_PATTERN.test(label) ? 'wired' : 'speaker',
    }));
  const {currentId} = observable.getValue();
  const isCurrentAvailable = available.some(({id}) => id === currentId);
  observable.setValue({
    available,
    currentId: isCurrentAvailable ? currentId : DEFAULT_DEVICE_ID,
  });
}

/** Returns the audioInput, audioOutput and audioSession adapters. */
export function createBrowserAudio() {
  const routes = createObservable({
    available: [],
    currentId: DEFAULT_DEVICE_ID,
  });
  const microphones = createObservable({
    available: [],
    currentId: DEFAULT_DEVICE_ID,
  });
  let outputContext = null;

  function getOutputContext() {
    outputContext ??= new AudioContext({sampleRate: OUTPUT_SAMPLE_RATE});
    return outputContext;
  }

  const setOutputDevice = deviceId =>
    getOutputContext().setSinkId(
      deviceId === DEFAULT_DEVICE_ID ? '' : deviceId,
    );

  // The browser lists devices only once the microphone is permitted.
  async function refreshDevices() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const previousRouteId = routes.getValue().currentId;
    setAvailableDevices(
      microphones,
      devices.filter(({kind}) => kind === 'audioinput'),
    );
    setAvailableDevices(
      routes,
      devices.filter(({kind}) => kind === 'audiooutput'),
    );
    if (routes.getValue().currentId !== previousRouteId) {
      await setOutputDevice(DEFAULT_DEVICE_ID);
    }
  }

  navigator.mediaDevices.addEventListener('devicechange', refreshDevices);
  refreshDevices();

  return {
    audioInput: createAudioInput({
      getDeviceId: () => microphones.getValue().currentId,
      onStarted: refreshDevices,
    }),

    audioOutput: {
      openStream() {
        // Not awaited: before the first user action, resume() stays pending.
        getOutputContext().resume();
        return openOutputStream(getOutputContext());
      },
    },

    audioSession: {
      routes,
      microphones,

      async selectRoute(routeId) {
        await setOutputDevice(routeId);
        routes.setValue({...routes.getValue(), currentId: routeId});
      },
      async selectMicrophone(microphoneId) {
        microphones.setValue({
          ...microphones.getValue(),
          currentId: microphoneId,
        });
      },
      // A PC mixes other programs' audio with ours, so there is no session to hold or lose.
      async activate() {},
      async deactivate() {},
      onInterruption: () => () => {},
    },
  };
}

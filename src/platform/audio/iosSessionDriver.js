import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import {createRoute} from './routes';

// The keys are values of AVAudioSession.Port.
const ROUTE_TYPES_BY_PORT = {
  Receiver: 'earpiece',
  BluetoothHFP: 'bluetooth',
  Headphones: 'wired',
  MicrophoneWired: 'wired',
  USBAudio: 'wired',
};
const BUILT_IN_MICROPHONE_PORT = 'MicrophoneBuiltIn';

/** Any other port, such as a car's, counts as a loudspeaker. */
const convertPort = ({id, name, category}) =>
  createRoute({
    type: ROUTE_TYPES_BY_PORT[category] ?? 'speaker',
    name,
    deviceId: id,
  });

async function activateSession({usesEarpiece}) {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: usesEarpiece
      ? ['allowBluetoothHFP']
      : ['allowBluetoothHFP', 'defaultToSpeaker'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}

/** A wired headset takes the place of both built-in outputs. */
function listWiredOrBuiltInRoutes(inputs, currentRoute) {
  const deviceId = inputs.find(
    ({category}) => category === BUILT_IN_MICROPHONE_PORT,
  )?.id;
  const wiredRoute = inputs.map(convertPort).find(({type}) => type === 'wired');
  if (wiredRoute) {
    return [wiredRoute];
  }
  // Headphones without a microphone appear only as the current output.
  if (currentRoute.type === 'wired') {
    return [createRoute({type: 'wired', deviceId})];
  }
  const types = Platform.isPad ? ['speaker'] : ['speaker', 'earpiece'];
  return types.map(type => createRoute({type, deviceId}));
}

/** iOS selects only inputs, and the output follows, so a route's `deviceId` is its microphone. */
export const iosSessionDriver = {
  // Speech shares the session, and deactivating it would cut off "Disconnected".
  releaseDelayMs: 3000,

  /** Resolves to false while a call holds the session. */
  activate: () =>
    activateSession({usesEarpiece: false}).then(
      () => true,
      () => false,
    ),
  deactivate: () => AudioManager.setAudioSessionActivity(false),

  async applyRoute({type, deviceId}) {
    await activateSession({usesEarpiece: type === 'earpiece'});
    if (deviceId) {
      await AudioManager.setInputDevice(deviceId);
    }
  },

  async readRoutes() {
    const {availableInputs, currentOutputs} =
      await AudioManager.getDevicesInfo();
    const currentRoute = convertPort(currentOutputs[0] ?? {});
    return {
      available: [
        ...listWiredOrBuiltInRoutes(availableInputs, currentRoute),
        ...availableInputs
          .map(convertPort)
          .filter(({type}) => type === 'bluetooth'),
      ],
      currentId: currentRoute.id,
    };
  },

  onRoutesChange(listener) {
    AudioManager.addSystemEventListener('routeChange', listener);
  },

  onInterruption(listener) {
    AudioManager.observeAudioInterruptions(true);
    AudioManager.addSystemEventListener('interruption', ({type}) =>
      listener(type === 'began'),
    );
  },
};

import {NativeModules} from 'react-native';
import {onNativeEvent} from '../onNativeEvent';
import {createRoute} from './routes';

/** react-native-audio-api has no routing on Android, and does not report a refused audio focus. */
export const androidSessionDriver = {
  // Timers stop with the foreground service, so a delayed release might never run.
  releaseDelayMs: 0,

  activate: () => NativeModules.OverlinkAudioSession.activate(),
  deactivate: () => NativeModules.OverlinkAudioSession.deactivate(),
  applyRoute: ({deviceId}) =>
    NativeModules.OverlinkAudioSession.selectDevice(deviceId),

  async readRoutes() {
    const devices = await NativeModules.OverlinkAudioSession.listDevices();
    const currentDevice = devices.find(({isCurrent}) => isCurrent);
    return {
      available: devices.map(createRoute),
      currentId: createRoute(currentDevice ?? {type: 'speaker'}).id,
    };
  },

  onRoutesChange: listener =>
    onNativeEvent('OverlinkAudioDevicesChanged', listener),
  onInterruption: listener =>
    onNativeEvent('OverlinkAudioInterrupted', listener),
};

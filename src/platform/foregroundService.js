import {AppRegistry, NativeModules} from 'react-native';
import {onNativeEvent} from './onNativeEvent';
import {requestNotificationPermission} from './permissions';

// React Native stops timers in the background unless a headless task is active.
// ConnectionService.kt starts and finishes this one.
const TASK_NAME = 'OverlinkConnection';
const runUntilServiceStops = () => new Promise(() => {});

export function createForegroundService(reportError) {
  const {OverlinkConnectionService} = NativeModules;
  let permissionRequest = null;
  AppRegistry.registerHeadlessTask(TASK_NAME, () => runUntilServiceStops);

  return {
    show({title, text, usesMicrophone}) {
      OverlinkConnectionService.show(title, text, usesMicrophone).catch(
        reportError,
      );
      // The service runs without this permission, but its notification stays hidden.
      permissionRequest ??= requestNotificationPermission().catch(reportError);
    },
    hide: () => OverlinkConnectionService.hide(),
    onDisconnectRequest: listener =>
      onNativeEvent('OverlinkDisconnectRequested', listener),
  };
}

import {AppRegistry, NativeModules} from 'react-native';
import {onNativeEvent} from './onNativeEvent';
import {requestNotificationPermission} from './permissions';

// React Native stops timers in the background unless a headless task is active.
// ConnectionService.kt starts and finishes this one.
const TASK_NAME = 'OverlinkConnection';
const runUntilServiceStops = () => new Promise(() => {});

export function createForegroundService(reportError) {
  const {OverlinkConnectionService} = NativeModules;
  let notification = null;
  let permissionRequest = null;
  AppRegistry.registerHeadlessTask(TASK_NAME, () => runUntilServiceStops);

  function postNotification() {
    if (notification) {
      const {title, text, usesMicrophone} = notification;
      OverlinkConnectionService.show(title, text, usesMicrophone).catch(
        reportError,
      );
    }
  }

  return {
    show(nextNotification) {
      notification = nextNotification;
      postNotification();
      // The service runs without this permission, but a notification posted before it stays hidden.
      permissionRequest ??= requestNotificationPermission().then(
        postNotification,
        reportError,
      );
    },
    hide() {
      notification = null;
      OverlinkConnectionService.hide();
    },
    onDisconnectRequest: listener =>
      onNativeEvent('OverlinkDisconnectRequested', listener),
  };
}

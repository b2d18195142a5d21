import {DeviceEventEmitter} from 'react-native';

/** Listens to an event of the app's Kotlin modules until the returned function is called. */
export function onNativeEvent(eventName, listener) {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}

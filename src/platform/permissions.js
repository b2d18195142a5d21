import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {createTaskQueue} from '../utils/createTaskQueue';

const ANDROID_12_API_LEVEL = 31;
const REFUSALS_BY_PRIORITY = ['unavailable', 'blocked', 'denied'];

// Android cancels a request that is made while another is showing.
const enqueueRequest = createTaskQueue();

function listSystemPermissions(name) {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'android'
      ? {
          microphone: [ANDROID.RECORD_AUDIO],
          location: [ANDROID.ACCESS_COARSE_LOCATION],
          bluetooth:
            Platform.Version >= ANDROID_12_API_LEVEL
              ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
              : [ANDROID.ACCESS_FINE_LOCATION],
        }
      : {
          microphone: [IOS.MICROPHONE],
          location: [IOS.LOCATION_WHEN_IN_USE],
          bluetooth: [IOS.BLUETOOTH],
        };
  return permissionsByName[name];
}

function combineStatuses(statusesByPermission) {
  const statuses = Object.values(statusesByPermission);
  return (
    REFUSALS_BY_PRIORITY.find(refusal => statuses.includes(refusal)) ??
    'granted'
  );
}

export const requestNotificationPermission = () =>
  enqueueRequest(() => requestNotifications(['alert', 'sound']));

export const permissions = {
  check: name =>
    checkMultiple(listSystemPermissions(name)).then(combineStatuses),
  request: name =>
    enqueueRequest(() => requestMultiple(listSystemPermissions(name))).then(
      combineStatuses,
    ),
  openSettings: () => openSettings('application'),
};

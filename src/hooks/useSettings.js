import {useServices} from '../context/ServicesContext';
import {useErrorToast} from './useErrorToast';
import {useObservable} from './useObservable';

function useSettingsService(service) {
  const showError = useErrorToast();
  return [
    useObservable(service.values),
    changes => service.update(changes).catch(showError),
  ];
}

/** Returns `[values, updateValues]` for the settings that sync between devices. */
export function useSettings() {
  return useSettingsService(useServices().settings);
}

/** Returns `[values, updateValues]` for the settings that stay on this device. */
export function useDeviceSettings() {
  return useSettingsService(useServices().deviceSettings);
}

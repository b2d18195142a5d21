import {createObservable} from '../../utils/createObservable';

/** Tracks the accessibility service, which the user switches in system settings. */
export function createBackgroundPtt({backgroundPtt, appState}) {
  const isEnabled = createObservable(false);
  const refreshStatus = async () =>
    isEnabled.setValue(await backgroundPtt.isEnabled());
  refreshStatus();

  return {
    isEnabled,
    openSettings: () => backgroundPtt.openSettings(),
    close: appState.subscribe(refreshStatus),
  };
}

import {createObservable} from '../../utils/createObservable';

const PERMISSION_NAMES = ['microphone', 'location', 'bluetooth'];

/** Tracks each permission, including changes made in system settings. */
export function createPermissionService({permissions, appState}) {
  const statuses = createObservable({});

  function setStatus(name, status) {
    if (statuses.getValue()[name] !== status) {
      statuses.setValue({...statuses.getValue(), [name]: status});
    }
  }

  async function refreshStatus(name) {
    const status = await permissions.check(name);
    // On Android only a request reports 'blocked'; a check then says 'denied'.
    const isStillBlocked =
      status === 'denied' && statuses.getValue()[name] === 'blocked';
    setStatus(name, isStillBlocked ? 'blocked' : status);
  }

  const refreshStatuses = () => PERMISSION_NAMES.forEach(refreshStatus);

  /** Resolves to whether the permission is granted. */
  async function requestPermission(name) {
    const status = await permissions.request(name);
    setStatus(name, status);
    return status === 'granted';
  }

  refreshStatuses();

  return {
    statuses,
    canOpenSettings: permissions.openSettings !== null,
    isGranted: name => statuses.getValue()[name] === 'granted',
    requestPermission,

    /** Asks again, and opens system settings if the system no longer asks. */
    async recoverPermission(name) {
      const wasBlocked = statuses.getValue()[name] === 'blocked';
      const isGranted = await requestPermission(name);
      if (!isGranted && wasBlocked) {
        await permissions.openSettings?.();
      }
      return isGranted;
    },

    close: appState.subscribe(state => state === 'active' && refreshStatuses()),
  };
}

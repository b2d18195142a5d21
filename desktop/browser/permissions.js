const POSITION_OPTIONS = {timeout: 15_000, maximumAge: 60_000};
const STATUSES_BY_STATE = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

export const location = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({latitude: coords.latitude, longitude: coords.longitude}),
        reject,
        POSITION_OPTIONS,
      ),
    ),
};

async function openAndCloseMicrophone() {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  stream.getTracks().forEach(track => track.stop());
}

// Web Bluetooth has no entry: its device chooser is the permission.
const BROWSER_PERMISSIONS = {
  microphone: {name: 'microphone', triggerPrompt: openAndCloseMicrophone},
  location: {name: 'geolocation', triggerPrompt: location.getPosition},
};

async function checkPermission(permissionName) {
  const browserPermission = BROWSER_PERMISSIONS[permissionName];
  if (!browserPermission) {
    return 'granted';
  }
  const {state} = await navigator.permissions.query({
    name: browserPermission.name,
  });
  return STATUSES_BY_STATE[state];
}

export const permissions = {
  check: checkPermission,

  async request(permissionName) {
    // A refusal rejects; the permission state reports it.
    await Promise.allSettled([
      BROWSER_PERMISSIONS[permissionName]?.triggerPrompt(),
    ]);
    return checkPermission(permissionName);
  },

  // A page cannot open the browser's settings.
  openSettings: null,
};

/** Calls `listener` whenever the device goes from offline to online. */
export function onReconnect(connectivity, listener) {
  return connectivity.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) {
      listener();
    }
  });
}

/**
 * Calls `onTimeout` once `timeoutMs` passes without a `refresh()`. Refreshing
 * only records the time, so it is cheap enough to call for every packet.
 */
export function createWatchdog(timeoutMs, onTimeout) {
  let timer = null;
  let refreshedAt = 0;

  const getIdleMs = () => Date.now() - refreshedAt;

  function checkIdleTime() {
    const idleMs = getIdleMs();
    // A negative value means that the system clock was set back.
    if (idleMs >= 0 && idleMs < timeoutMs) {
      timer = setTimeout(checkIdleTime, timeoutMs - idleMs);
      return;
    }
    timer = null;
    onTimeout();
  }

  return {
    getIdleMs,

    refresh() {
      refreshedAt = Date.now();
      timer ??= setTimeout(checkIdleTime, timeoutMs);
    },

    stop() {
      clearTimeout(timer);
      timer = null;
    },
  };
}

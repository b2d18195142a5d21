import EventEmitter from 'eventemitter3';

// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** `platform.notifications` on timers. `onDeliver` receives each notification at its time. */
export function createFakeNotifications({onDeliver = () => {}} = {}) {
  const emitter = new EventEmitter();
  const openedSettings = [];
  let status = {permission: 'undetermined', isExactAlarmAllowed: true};
  let scheduled = [];
  let timers = [];

  function deliverNotification(notification) {
    scheduled = scheduled.filter(other => other !== notification);
    if (status.permission === 'granted') {
      onDeliver(notification);
    }
  }

  return {
    getStatus: async () => status,
    async requestPermission() {
      if (status.permission === 'undetermined') {
        status = {...status, permission: 'granted'};
      }
    },
    async replaceScheduled(notifications) {
      timers.forEach(timer => clearTimeout(timer));
      scheduled = notifications;
      timers = notifications
        .filter(({timestamp}) => timestamp - Date.now() <= MAX_TIMER_DELAY_MS)
        .map(notification =>
          setTimeout(
            () => deliverNotification(notification),
            notification.timestamp - Date.now(),
          ),
        );
    },
    onOpen(listener) {
      emitter.on('open', listener);
      return () => {
        emitter.off('open', listener);
      };
    },
    async openSettings(page) {
      openedSettings.push(page);
    },

    openedSettings,
    getScheduled: () => scheduled,
    setStatus(changes) {
      status = {...status, ...changes};
    },
    /** Simulates a tap on a notification that carries `data`. */
    open: data => emitter.emit('open', data),
  };
}

import EventEmitter from 'eventemitter3';

// Polling the clock stays correct across sleep, which pauses a long timeout.
const POLL_INTERVAL_MS = 1000;

/** Shows scheduled notifications for as long as the window is open. */
export function createNotifications() {
  const emitter = new EventEmitter();
  let scheduledNotifications = [];

  function showNotification({id, title, body, data}) {
    const notification = new Notification(title, {
      body,
      tag: id,
      icon: 'icon.svg',
    });
    notification.onclick = () => {
      window.focus();
      emitter.emit('open', data);
    };
  }

  function showDueNotifications() {
    const currentTime = Date.now();
    const dueNotifications = scheduledNotifications.filter(
      ({timestamp}) => timestamp <= currentTime,
    );
    scheduledNotifications = scheduledNotifications.filter(
      ({timestamp}) => timestamp > currentTime,
    );
    dueNotifications.forEach(showNotification);
  }

  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    getStatus: async () => ({
      permission:
        Notification.permission === 'default'
          ? 'undetermined'
          : Notification.permission,
      isExactAlarmAllowed: true,
    }),
    requestPermission: () => Notification.requestPermission(),
    async replaceScheduled(notifications) {
      showDueNotifications();
      scheduledNotifications = notifications;
    },
    onOpen(listener) {
      emitter.on('open', listener);
      return () => emitter.off('open', listener);
    },
    // A page cannot open the browser's settings.
    openSettings: null,
  };
}

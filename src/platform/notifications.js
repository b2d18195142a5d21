import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import EventEmitter from 'eventemitter3';
import {checkNotifications, openSettings} from 'react-native-permissions';
import {requestNotificationPermission} from './permissions';

const ANDROID_13_API_LEVEL = 33;
const CHANNEL = {
  id: 'reminders',
  name: 'Net reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** notifee reports ENABLED on iOS, which has no such setting. */
async function checkExactAlarms() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function scheduleNotification({timestamp, ...content}, alarmType) {
  return notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type: alarmType}},
  );
}

async function replaceScheduled(notifications) {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const staleIds = scheduledIds.filter(
    scheduledId => !notifications.some(({id}) => id === scheduledId),
  );
  if (staleIds.length > 0) {
    await notifee.cancelTriggerNotifications(staleIds);
  }

  await notifee.createChannel(CHANNEL);
  // Android silently drops an exact alarm that is not allowed.
  const alarmType = (await checkExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const notification of notifications) {
    // notifee throws for a timestamp that has passed.
    if (notification.timestamp > Date.now()) {
      await scheduleNotification(notification, alarmType);
    }
  }
}

export function createNotifications(reportError) {
  const emitter = new EventEmitter();
  let canPrompt =
    Platform.OS === 'ios' || Platform.Version >= ANDROID_13_API_LEVEL;
  let lastOpenedId = null;
  let undeliveredData = null;

  function deliverOpen() {
    if (undeliveredData && emitter.emit('open', undeliveredData)) {
      undeliveredData = null;
    }
  }

  // A tap that starts the app can arrive both as an event and as the initial notification.
  function handleOpen(notification) {
    if (notification?.data && notification.id !== lastOpenedId) {
      lastOpenedId = notification.id;
      undeliveredData = notification.data;
      deliverOpen();
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handleOpen(detail.notification);
    }
  }

  async function getPermission() {
    const {status} = await checkNotifications();
    if (status === 'granted') {
      return 'granted';
    }
    // Android gives 'denied' both before the first request and after a refusal.
    return status === 'denied' && canPrompt ? 'undetermined' : 'denied';
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    replaceScheduled,
    openSettings,

    getStatus: async () => ({
      permission: await getPermission(),
      isExactAlarmAllowed: await checkExactAlarms(),
    }),

    async requestPermission() {
      await requestNotificationPermission();
      canPrompt = false;
    },

    onOpen(listener) {
      emitter.on('open', listener);
      notifee
        .getInitialNotification()
        .then(initial => handleOpen(initial?.notification))
        .catch(reportError)
        .then(deliverOpen);
      return () => {
        emitter.off('open', listener);
      };
    },
  };
}

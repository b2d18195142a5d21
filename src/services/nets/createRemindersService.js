import {getNetwork} from '../../radio/networks';
import {combineCleanups} from '../../utils/combineCleanups';
import {compareBy} from '../../utils/compareBy';
import {createObservable} from '../../utils/createObservable';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {deriveObservable} from '../../utils/deriveObservable';
import {MINUTE_MS} from '../../utils/durations';
import {reminderSchema} from '../../utils/schemas';
import {ReminderWarning} from '../constants';
import {parseInput} from '../validation/parseInput';

// Android keeps at most 50 scheduled notifications, and iOS 64.
const MAX_SCHEDULED_COUNT = 50;
const SCHEDULE_DAY_COUNT = 56;

function createNotification({id, net, startsAt}, leadMin) {
  const {label, describeTargetId} = getNetwork(net.network);
  return {
    id,
    title: net.name,
    body: `Starts in ${leadMin} min on ${label}, ${describeTargetId(net.targetId)}`,
    timestamp: startsAt - leadMin * MINUTE_MS,
    data: {netId: net.id},
  };
}

function getWarning({permission, isExactAlarmAllowed}, hasReminders) {
  // Reminders set on another device arrive before this one has asked.
  if (
    permission === 'denied' ||
    (hasReminders && permission === 'undetermined')
  ) {
    return ReminderWarning.NOTIFICATIONS_DENIED;
  }
  return hasReminders && !isExactAlarmAllowed
    ? ReminderWarning.EXACT_ALARMS_DENIED
    : null;
}

/** Keeps one-shot notifications scheduled for the coming occurrences of chosen nets. */
export function createRemindersService({
  platform,
  collection,
  nets,
  diagnosticLog,
}) {
  const {notifications, appState} = platform;
  const notificationStatus = createObservable({
    permission: 'granted',
    isExactAlarmAllowed: true,
  });
  const enqueueTask = createTaskQueue();
  let isRunning = false;

  const getReminders = () =>
    collection
      .getAll()
      .filter(({enabled, netId}) => enabled && nets.getNet(netId));

  const state = deriveObservable(
    [collection, nets.state, notificationStatus],
    () => {
      const reminders = getReminders();
      return {
        leadMinByNetId: Object.fromEntries(
          reminders.map(({netId, leadMin}) => [netId, leadMin]),
        ),
        warning: getWarning(
          notificationStatus.getValue(),
          reminders.length > 0,
        ),
      };
    },
  );

  function listNotifications(now) {
    return getReminders()
      .flatMap(({netId, leadMin}) =>
        nets
          .listNetOccurrences(netId, {now, dayCount: SCHEDULE_DAY_COUNT})
          .map(occurrence => createNotification(occurrence, leadMin)),
      )
      .filter(({timestamp}) => timestamp > now)
      .sort(compareBy(({timestamp}) => timestamp))
      .slice(0, MAX_SCHEDULED_COUNT);
  }

  function rebuildSchedule() {
    return enqueueTask(async () => {
      notificationStatus.setValue(await notifications.getStatus());
      if (isRunning) {
        await notifications.replaceScheduled(listNotifications(Date.now()));
      }
    }).catch(error =>
      diagnosticLog.record('reminders', 'Scheduling failed', error),
    );
  }

  async function requestPermission() {
    await notifications.requestPermission();
    await rebuildSchedule();
  }

  /** The system lists an app's notification settings only after it has asked once. */
  function openSystemSettings() {
    const {permission} = notificationStatus.getValue();
    if (permission === 'undetermined') {
      return requestPermission();
    }
    return notifications.openSettings(
      permission === 'granted' ? 'alarms' : 'notifications',
    );
  }

  return {
    state,
    remove: collection.remove,

    async set(netId, leadMin) {
      await collection.put({
        id: netId,
        netId,
        enabled: true,
        ...parseInput(reminderSchema, {leadMin}),
      });
      await requestPermission();
    },

    /** Null where the platform has no such settings page. */
    openSystemSettings: notifications.openSettings ? openSystemSettings : null,

    start() {
      isRunning = true;
      const unsubscribe = combineCleanups(
        collection.subscribe(rebuildSchedule),
        nets.state.subscribe(
          ({isRefreshing}) => !isRefreshing && rebuildSchedule(),
        ),
        appState.subscribe(value => value === 'active' && rebuildSchedule()),
      );
      rebuildSchedule();
      return () => {
        isRunning = false;
        unsubscribe();
        return enqueueTask(() => {});
      };
    },
  };
}

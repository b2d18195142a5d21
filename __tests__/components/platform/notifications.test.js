import {flushPromises, startPhone} from './native/startPhone';

const REMINDER = {
  id: 'net1-1',
  title: 'M17 net',
  body: 'Starts in 10 min',
  timestamp: Date.now() + 3_600_000,
  data: {netId: 'net1'},
};
const PRESS_EVENT = {type: 1, detail: {notification: REMINDER}};

let phone;
let nativeNotifee;
let notifications;

function createNotifications(...phoneOptions) {
  phone = startPhone(...phoneOptions);
  nativeNotifee = phone.native.NotifeeApiModule;
  notifications =
    require('../../../src/platform/notifications').createNotifications(
      jest.fn(),
    );
}

const tapReminder = () =>
  phone.emitEvent('app.notifee.notification-event', PRESS_EVENT);

async function listenForOpens() {
  const openedData = [];
  notifications.onOpen(data => openedData.push(data));
  await flushPromises();
  return openedData;
}

beforeEach(() => createNotifications('android'));

test.each(['android', 'ios'])(
  'a reminder is scheduled for its time on %s',
  async os => {
    createNotifications(os);
    const {timestamp, ...content} = REMINDER;

    await notifications.replaceScheduled([REMINDER]);

    expect(nativeNotifee.createTriggerNotification.mock.calls).toMatchObject([
      [content, {timestamp}],
    ]);
  },
);

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])('alarm setting %i selects %s', async (alarm, expectedType) => {
  const {AlarmType} = require('@notifee/react-native');
  nativeNotifee.getNotificationSettings.mockResolvedValue({android: {alarm}});

  await notifications.replaceScheduled([REMINDER]);

  expect(
    nativeNotifee.createTriggerNotification.mock.lastCall[1].alarmManager,
  ).toEqual({type: AlarmType[expectedType]});
});

test('only reminders that left the schedule are cancelled', async () => {
  nativeNotifee.getTriggerNotificationIds.mockResolvedValue([
    'removed',
    REMINDER.id,
  ]);

  await notifications.replaceScheduled([REMINDER]);

  expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
    'removed',
  ]);
});

test('a reminder whose time has passed does not block the others', async () => {
  await notifications.replaceScheduled([
    {...REMINDER, id: 'past', timestamp: Date.now() - 1},
    REMINDER,
  ]);

  expect(
    nativeNotifee.createTriggerNotification.mock.calls.map(([{id}]) => id),
  ).toEqual([REMINDER.id]);
});

test('the permission is undetermined until it has been requested', async () => {
  phone.native.RNPermissions.checkNotifications.mockResolvedValue({
    status: 'denied',
  });
  expect(await notifications.getStatus()).toEqual({
    permission: 'undetermined',
    isExactAlarmAllowed: true,
  });

  await notifications.requestPermission();

  expect(await notifications.getStatus()).toMatchObject({permission: 'denied'});
});

test('notifications that are off on Android 12 are denied, since it has no prompt', async () => {
  createNotifications('android', {apiLevel: 31});
  phone.native.RNPermissions.checkNotifications.mockResolvedValue({
    status: 'denied',
  });

  expect(await notifications.getStatus()).toMatchObject({permission: 'denied'});
});

test('a tap reaches an attached listener', async () => {
  const openedData = await listenForOpens();

  tapReminder();

  expect(openedData).toEqual([REMINDER.data]);
});

test('a tap waits for a listener', async () => {
  tapReminder();

  expect(await listenForOpens()).toEqual([REMINDER.data]);
});

test('the tap that started the app is delivered once', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({
    notification: REMINDER,
  });
  const openedData = await listenForOpens();
  expect(openedData).toEqual([REMINDER.data]);

  tapReminder();

  expect(openedData).toHaveLength(1);
});

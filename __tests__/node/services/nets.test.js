import moment from 'moment-timezone';
import {createFakeDataPlatform} from '../../../dev/fakes/createFakeDataPlatform';
import {createFakeNotifications} from '../../../dev/fakes/createFakeNotifications';
import bundledNets from '../../../functions/data/nets.json';
import {getNetwork} from '../../../src/radio/networks';
import {DAY_MS, MINUTE_MS} from '../../../src/utils/durations';
import {netSchema} from '../../../src/utils/schemas';
import {
  openTestServices,
  restartTestServices,
} from '../../helpers/openTestServices';

// A Monday. Daylight saving time starts in New York on Sunday 14 March 2027.
const NOW = Date.parse('2027-03-08T12:00Z');
const UTC_NET = {
  id: 'utc',
  name: 'Night Owls',
  network: 'M17',
  targetId: 'M17-ABC C',
  weekdays: [5],
  localTime: '01:00',
  timeZone: 'UTC',
};
const NEW_YORK_NET = {
  id: 'local',
  name: 'Tech Net',
  network: 'DMR_BM',
  targetId: '91',
  weekdays: [3],
  localTime: '20:00',
  timeZone: 'America/New_York',
};

const formatUtc = time => moment.utc(time).format('MM-DD HH:mm');
const getReminderTimes = ({platform}) =>
  platform.notifications
    .getScheduled()
    .map(({timestamp}) => formatUtc(timestamp));
const setDeviceTimeZone = timeZone =>
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone});
const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

async function openWithNets(listedNets = [UTC_NET, NEW_YORK_NET], options) {
  const services = await openTestServices({
    functions: {listNets: () => [...listedNets]},
    ...options,
  });
  await services.nets.refresh();
  return services;
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  setDeviceTimeZone('America/New_York');
});
afterEach(() => jest.useRealTimers());

test('every bundled net is valid and has canonical targets', () => {
  for (const net of bundledNets) {
    expect(netSchema.safeParse(net).error).toBeUndefined();
    expect(moment.tz.zone(net.timeZone)).not.toBeNull();
    for (const {network, targetId} of [net, ...(net.alternateTargets ?? [])]) {
      expect(getNetwork(network).parseTargetId(targetId)).toBe(targetId);
    }
  }
});

test('a device on UTC has the zone UTC', async () => {
  const {nets} = await openWithNets();

  setDeviceTimeZone('UTC');

  expect(nets.getDeviceTimeZone()).toBe('UTC');
});

describe('occurrences', () => {
  test('Friday 01:00 UTC lists under Thursday in New York', async () => {
    const {nets} = await openWithNets();

    expect(nets.listOccurrences({query: 'thursday'})).toMatchObject([
      {net: {id: 'utc'}, date: '2027-03-11', dayOfWeek: 5, startUtc: '01:00'},
    ]);
  });

  test('a 20:00 New York net keeps its local time across daylight saving', async () => {
    const {nets} = await openWithNets();

    const occurrences = nets.listNetOccurrences('local', {dayCount: 14});

    expect(occurrences.map(({startsAt}) => formatUtc(startsAt))).toEqual([
      '03-11 01:00',
      '03-18 00:00',
    ]);
  });

  test('a net stays listed until it ends', async () => {
    const {nets} = await openWithNets([
      {...UTC_NET, weekdays: [0], localTime: '23:30', durationMin: 90},
    ]);
    const listAt = time =>
      nets.listOccurrences({
        now: Date.parse(`2027-03-08T${time}Z`),
        dayCount: 1,
      });

    expect(listAt('00:59')).toHaveLength(1);
    expect(listAt('01:00')).toHaveLength(0);
  });

  test.each(['tech', 'brandmeister', 'DMR', 'wed'])(
    '"%s" finds a net',
    async query => {
      const {nets} = await openWithNets();

      expect(nets.searchNets({query})).toMatchObject([{net: {id: 'local'}}]);
    },
  );

  test.each([
    ['M17-ABC', 1],
    ['M17-ABC C', 1],
    ['M17-ABC D', 0],
  ])('%s holds %i nets', async (targetId, count) => {
    const {nets} = await openWithNets();

    expect(nets.listNetsAtTarget({network: 'M17', targetId})).toHaveLength(
      count,
    );
  });

  test('the cached list shows when the server is unreachable', async () => {
    const {nets} = await restartTestServices(await openWithNets());
    await nets.refresh();

    expect(nets.state.getValue()).toMatchObject({
      status: 'READY',
      errorCode: 'PROVIDER_UNAVAILABLE',
      nets: {length: 2},
    });
  });
});

describe('own nets and plans', () => {
  test('an own net is listed as typed values are meant', async () => {
    const {nets} = await openWithNets([]);

    const id = await nets.saveOwnNet({
      ...UTC_NET,
      id: undefined,
      targetId: 'm17abc c',
      localTime: '930',
    });

    expect(nets.getNet(id)).toMatchObject({
      targetId: 'M17-ABC C',
      localTime: '09:30',
      isOwn: true,
    });
  });

  test.each(['targetId', 'timeZone'])(
    'an own net with an invalid %s is refused',
    async field => {
      const {nets} = await openWithNets([]);

      await expect(
        nets.saveOwnNet({...UTC_NET, [field]: 'nowhere'}),
      ).rejects.toMatchObject({code: 'INVALID_INPUT', details: {field}});
    },
  );

  test('a plan has the start of its net on that local date', async () => {
    const {plans} = await openWithNets();

    await plans.save({
      netId: 'utc',
      date: '2027-03-11',
      notes: 'Check in early',
    });

    expect(plans.list.getValue()).toMatchObject([
      {
        net: {name: 'Night Owls'},
        startsAt: Date.parse('2027-03-12T01:00Z'),
        notes: 'Check in early',
      },
    ]);
  });
});

describe('reminders', () => {
  test('a notification fires its lead time before the start', async () => {
    const onDeliver = jest.fn();
    const platform = {
      ...createFakeDataPlatform(),
      notifications: createFakeNotifications({onDeliver}),
    };
    const {reminders} = await openWithNets(
      [{...UTC_NET, weekdays: [1], localTime: '12:20'}],
      {platform},
    );

    await reminders.set('utc', 10);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);
    expect(onDeliver).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onDeliver.mock.calls).toMatchObject([
      [{title: 'Night Owls', data: {netId: 'utc'}}],
    ]);
  });

  test('a reminder keeps its local time across daylight saving', async () => {
    const services = await openWithNets();

    await services.reminders.set('local', 10);

    expect(getReminderTimes(services).slice(0, 2)).toEqual([
      '03-11 00:50',
      '03-17 23:50',
    ]);
  });

  test('a reminder follows a net’s changed time', async () => {
    const listedNets = [UTC_NET];
    const services = await openWithNets(listedNets);
    await services.reminders.set('utc', 5);
    listedNets[0] = {...UTC_NET, localTime: '02:30'};

    await services.nets.refresh();
    await runPendingWork();

    expect(getReminderTimes(services)[0]).toBe('03-12 02:25');
  });

  test('removing a reminder cancels its notifications', async () => {
    const services = await openWithNets();
    await services.reminders.set('utc', 5);

    await services.reminders.remove('utc');
    await runPendingWork();

    expect(getReminderTimes(services)).toEqual([]);
  });

  test('the nearest 50 are scheduled, and refilled in the foreground', async () => {
    const services = await openWithNets([
      {...UTC_NET, weekdays: [0, 1, 2, 3, 4, 5, 6]},
    ]);
    await services.reminders.set('utc', 5);
    services.platform.appState.setValue('background');
    await jest.advanceTimersByTimeAsync(10 * DAY_MS);
    expect(getReminderTimes(services)).toHaveLength(40);

    services.platform.appState.setValue('active');
    await runPendingWork();

    expect(getReminderTimes(services)).toHaveLength(50);
  });

  test.each([
    [{permission: 'denied'}, 'NOTIFICATIONS_DENIED', 'notifications'],
    [{isExactAlarmAllowed: false}, 'EXACT_ALARMS_DENIED', 'alarms'],
  ])(
    '%j gives a warning that links to system settings',
    async (status, warning, page) => {
      const {reminders, platform} = await openWithNets();
      platform.notifications.setStatus(status);

      await reminders.set('utc', 5);
      await reminders.openSystemSettings();

      expect(reminders.state.getValue().warning).toBe(warning);
      expect(platform.notifications.openedSettings).toEqual([page]);
    },
  );

  test.each([4, 121])('a lead time of %i min is refused', async leadMin => {
    const {reminders} = await openWithNets();

    await expect(reminders.set('utc', leadMin)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

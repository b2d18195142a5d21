import {act, screen} from '@testing-library/react-native';
import {
  advanceAppTime,
  fillField,
  findByRole,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../helpers/app/renderApp';
import {getQuietTarget} from '../../helpers/app/startTestApp';

// The fake clock starts on a Friday at 18:40 UTC.
const NET = {
  ...getQuietTarget(),
  name: 'Tech Net',
  weekdays: [5],
  localTime: '19:00',
  timeZone: 'UTC',
  durationMin: 60,
};

async function renderNets() {
  const app = await renderApp({prepare: ({nets}) => nets.saveOwnNet(NET)});
  await openTab('Nets');
  await fillField('Search nets', 'tech');
  return app;
}

async function setReminder() {
  await pressButton('Remind me of Tech Net');
  await pressControl('radio', '15 min');
  await pressButton('Set reminder');
  await advanceAppTime(100);
}

test('a reminder is scheduled at its lead time before the net', async () => {
  const {platform} = await renderNets();

  await setReminder();

  expect(platform.notifications.getScheduled()[0].timestamp).toBe(
    Date.parse('2027-01-08T18:45:00Z'),
  );
});

test('a tapped reminder opens its net, which can be joined', async () => {
  const {notifications} = (await renderNets()).platform;
  await setReminder();

  act(() => notifications.open(notifications.getScheduled()[0].data));
  await pressButton('Join');

  expect(await findByRole('button', /^Switch from Tech Net/)).toBeOnTheScreen();
});

test('denied notifications show a link to system settings', async () => {
  const {platform} = await renderNets();
  platform.notifications.setStatus({permission: 'denied'});

  await setReminder();

  expect(await findByRole('button', 'Open settings')).toBeOnTheScreen();
});

test('a planned net is listed with its notes', async () => {
  await renderNets();
  await pressButton('My plans');
  await pressButton('Plan a net');
  await pressButton(/^Tech Net/);

  await fillField('Notes', 'Ask about antennas');
  await pressButton('Save plan');

  expect(
    await findByRole('button', /^Tech Net, .*Ask about antennas$/),
  ).toBeOnTheScreen();
});

test('the user’s own net is listed with its target in canonical form', async () => {
  await renderNets();
  await pressButton('Plan or add a net');
  await pressButton('Add your own net');

  await fillField('Name', 'Tech Talk');
  await pressControl('checkbox', 'Mon');
  await fillField('Starts at', '20:00');
  await fillField('Node', 'node 1999');
  await pressButton('Save');

  expect(
    await findByRole('button', 'Tech Talk, AllStar, Node 1999, Monday 20:00'),
  ).toBeOnTheScreen();
});

test('the tab keeps its search after a visit to another tab', async () => {
  await renderNets();

  await openTab('Logbook');
  await openTab('Nets');

  expect(screen.getByLabelText('Search nets')).toHaveDisplayValue('tech');
});

test('planning a net offers a retry when the nets could not load', async () => {
  await renderApp();
  await openTab('Nets');
  await pressButton('Plan or add a net');

  await pressButton('Plan a net');
  await findByRole('heading', 'Plan a net');

  expect(await findByRole('button', 'Try again')).toBeOnTheScreen();
});

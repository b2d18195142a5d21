import {act, fireEvent, screen} from '@testing-library/react-native';
import {LOCAL_PASSWORD} from '../../../dev/reflectors/localServers';
import {parseServerAddress} from '../../../src/utils/serverAddress';
import {
  advanceAppTime,
  fillField,
  findByRole,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
} from '../../helpers/app/renderApp';
import {getQuietTarget} from '../../helpers/app/startTestApp';

async function transmitWithScreenReader() {
  const app = await renderConnectedApp();

  await pressButton('Push to talk');
  await advanceAppTime(1000);
  return app;
}

test('a favorite connects in one press from launch', async () => {
  await renderApp({prepare: app => app.favorites.add(getQuietTarget())});

  await pressButton(/^Connect to Test room/);

  expect(await findByRole('group', 'N 0 C A L L, Connected')).toBeOnTheScreen();
});

test('a typed target and server connect', async () => {
  await renderApp();
  await openTab('Directory');
  await pressControl('radio', 'M17');
  await pressButton('Enter a reflector');

  await fillField('Reflector and module', 'm17-m17 q');
  await fillField('Server (optional)', getQuietTarget().server);
  await pressButton('Connect');

  expect(await findByRole('group', 'N 0 C A L L, Connected')).toBeOnTheScreen();
});

test('a missing password leads to the screen that asks for it', async () => {
  await renderApp({prepare: app => app.favorites.add(getQuietTarget('ASL'))});
  await pressButton(/^Connect to Test room/);

  await pressButton('Add password');
  await fillField('AllStarLink password', LOCAL_PASSWORD);
  await pressButton('Save');
  await pressButton('Try again');

  expect(await findByRole('group', 'N 0 C A L L, Connected')).toBeOnTheScreen();
});

test('PTT transmits while it is held', async () => {
  const app = await renderConnectedApp({hasScreenReader: false});
  const ptt = await findByRole('button', 'Push to talk');

  fireEvent(ptt, 'pressIn');
  const stateWhileHeld = app.getState();
  fireEvent(ptt, 'pressOut');
  await advanceAppTime(500);

  expect([stateWhileHeld, app.getState()]).toEqual(['TX', 'CONNECTED']);
});

test('with a screen reader, one activation starts a transmission', async () => {
  await transmitWithScreenReader();

  expect(
    screen.getByRole('group', {name: 'N 0 C A L L, On air'}),
  ).toBeOnTheScreen();
});

test('with a screen reader, a second activation ends the transmission', async () => {
  const app = await transmitWithScreenReader();

  await pressButton('Push to talk');
  await advanceAppTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('the magic tap unkeys', async () => {
  const app = await transmitWithScreenReader();

  act(app.platform.magicTap.sendTap);
  await advanceAppTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('the magic tap never starts a transmission', async () => {
  const app = await renderConnectedApp();

  act(app.platform.magicTap.sendTap);

  expect(app.getState()).toBe('CONNECTED');
});

test('the talker bar unkeys if it disappears in mid-press', async () => {
  const app = await renderConnectedApp({hasScreenReader: false});
  await openTab('Heard');
  fireEvent(await findByRole('button', 'Push to talk'), 'pressIn');

  await openTab('Connect');
  await advanceAppTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('a denied microphone locks PTT with its reason', async () => {
  await renderConnectedApp({permissionStatuses: {microphone: 'blocked'}});

  expect(
    screen.getByRole('button', {name: 'Transmit requires microphone'}),
  ).toBeDisabled();
});

test('a blocked microphone links to system settings', async () => {
  const app = await renderConnectedApp({
    permissionStatuses: {microphone: 'blocked'},
  });

  await pressButton('Allow the microphone');

  expect(app.platform.permissions.settingsOpenCount).toBe(1);
});

test('the talker’s callsign is spelled for a screen reader', async () => {
  const app = await renderConnectedApp();

  await app.startReception({callsign: 'G0XYZ'});

  expect(await findByRole('group', 'G 0 X Y Z, England')).toBeOnTheScreen();
});

test('running timers are hidden from screen readers', async () => {
  const app = await renderConnectedApp();

  await app.startReception();

  expect(screen.queryByText('0:00')).toBeNull();
  expect(
    screen.getByText('0:00', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('the audio test reports a silent microphone', async () => {
  await renderApp();
  await pressButton('Test my audio');

  await pressButton('Start test');
  await advanceAppTime(12_000);

  expect(screen.getByText('No sound')).toBeOnTheScreen();
});

test('the target card switches to another favorite', async () => {
  await renderApp({
    async prepare(app) {
      await app.favorites.add({...getQuietTarget('YSF'), name: 'Coast Link'});
      await app.connectTo();
    },
  });

  await pressButton(/^Switch from Test room/);
  await pressButton(/^Connect to Coast Link/);

  expect(
    await findByRole('button', /^Switch from Coast Link/),
  ).toBeOnTheScreen();
});

test('a talkgroup without a server leads to the choice of one', async () => {
  const {server, ...target} = getQuietTarget('DMR_OTHER');
  await renderApp({
    async prepare(app) {
      await app.servers.save({
        ...parseServerAddress(server),
        network: target.network,
        name: 'Club',
        secret: LOCAL_PASSWORD,
      });
      await app.favorites.add(target);
    },
  });
  await pressButton(/^Connect to Test room/);

  await pressButton('Choose server');
  await pressButton('Connect');

  expect(await findByRole('group', 'N 0 C A L L, Connected')).toBeOnTheScreen();
});

test('a recording cannot be played into a transmission', async () => {
  const app = await renderConnectedApp();
  await pressButton('Record');
  await app.startReception({durationSec: 1});
  await app.waitForState('CONNECTED');
  await pressButton('Stop recording');
  await pressButton('Open');

  await pressButton('Push to talk');

  expect(await findByRole('button', /^Play Test room/)).toBeDisabled();
});

import {LOCAL_PASSWORD} from '../../../../dev/reflectors/localServers';
import {selectConnection} from '../../../../src/store/connectionSlice';
import {getQuietTarget, startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

test('the chosen route is selected again for the next connection', async () => {
  await app.connectTo();
  await app.radio.audioRouting.selectRoute('earpiece');
  app.radio.disconnect();
  await app.waitForState('IDLE');

  await app.connectTo();

  expect(app.platform.audioSession.routes.getValue().currentId).toBe(
    'earpiece',
  );
});

test('a route change made by the system unkeys', async () => {
  await app.connectTo();
  app.radio.pressPtt('screen');

  await app.platform.audioSession.selectRoute('bluetooth');
  await advanceTime(100);

  expect(app.getState()).toBe('CONNECTED');
});

test('a phone call unkeys', async () => {
  await app.connectTo();
  app.radio.pressPtt('screen');

  app.platform.audioSession.setInterrupted(true);
  await advanceTime(100);

  expect(app.getState()).toBe('CONNECTED');
});

test('PTT does not transmit during a phone call', async () => {
  await app.connectTo();
  app.platform.audioSession.setInterrupted(true);

  app.radio.pressPtt('screen');

  expect(app.getState()).toBe('CONNECTED');
});

test('PTT transmits again after a phone call', async () => {
  await app.connectTo();
  app.platform.audioSession.setInterrupted(true);
  app.platform.audioSession.setInterrupted(false);
  await advanceTime(100);

  app.radio.pressPtt('screen');

  expect(app.getState()).toBe('TX');
});

test.each([
  ['speaker', false],
  ['earpiece', false],
  ['bluetooth', true],
])(
  'with the duplex setting on and the %s route, isFullDuplex is %s',
  async (routeId, expected) => {
    await app.settings.update({aslDuplex: true});
    await app.credentials.setSecret('ASL', LOCAL_PASSWORD);
    await app.connectTo(getQuietTarget('ASL'));

    await app.radio.audioRouting.selectRoute(routeId);

    expect(selectConnection(app.store.getState()).isFullDuplex).toBe(expected);
  },
);

import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

let app;
let spokenTexts;

beforeEach(async () => {
  app = await startTestApp();
  spokenTexts = app.platform.announcements.spokenTexts;
  await app.connectTo();
});

test('speaks connecting, connected and disconnected', async () => {
  app.radio.disconnect();
  await app.waitForState('IDLE');

  expect(spokenTexts).toEqual([
    'Connecting to Test room',
    'Connected',
    'Disconnected',
  ]);
});

test('says nothing when a reception starts or ends', async () => {
  await app.startReception();
  await app.waitForState('CONNECTED');

  expect(spokenTexts).toHaveLength(2);
});

test('speaks a lost connection once, however many retries follow', async () => {
  await app.simulation.close();
  app.platform.connectivity.setOnline(false);
  await advanceTime(20_000);

  expect(spokenTexts.slice(2)).toEqual(['Connection lost. Reconnecting']);
});

test('defers an announcement until the transmission has ended', async () => {
  app.radio.pressPtt('screen');
  app.services.announcer.announce('Badge earned');
  const lastTextWhileTransmitting = spokenTexts.at(-1);

  app.radio.releasePtt('screen');
  await app.waitForState('CONNECTED');

  expect([lastTextWhileTransmitting, spokenTexts.at(-1)]).toEqual([
    'Connected',
    'Badge earned',
  ]);
});

test('vibrates 10 s before the time-out', async () => {
  await app.settings.update({txTimeoutSec: 30});

  app.radio.pressPtt('screen');
  await advanceTime(20_100);

  expect(app.platform.haptics.effects).toEqual(['press', 'warning']);
});

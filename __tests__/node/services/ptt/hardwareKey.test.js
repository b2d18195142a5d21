import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

const SIDE_KEY_CODE = 230;
const PC_KEY_CODE = 0x20000 + 113;

async function connectWithLearnedKey() {
  const app = await startTestApp();
  const setKeyPressed = isPressed =>
    app.platform.hardwareKeys.setKeyPressed(SIDE_KEY_CODE, isPressed);
  app.pttSources.hardwareKey.startLearning();
  setKeyPressed(true);
  setKeyPressed(false);
  await app.connectTo();
  return {...app, setKeyPressed};
}

test('the learned key transmits while it is held', async () => {
  const app = await connectWithLearnedKey();

  app.setKeyPressed(true);
  const stateWhileHeld = app.getState();
  app.setKeyPressed(false);
  await advanceTime(500);

  expect([stateWhileHeld, app.getState()]).toEqual(['TX', 'CONNECTED']);
});

test('the key keeps its normal function while disconnected', async () => {
  const app = await connectWithLearnedKey();

  app.radio.disconnect();
  await app.waitForState('IDLE');

  expect(app.platform.hardwareKeys.capturedKeyCodes).toEqual([]);
});

test('a held key that repeats cannot key again after the time-out', async () => {
  const app = await connectWithLearnedKey();
  await app.settings.update({txTimeoutSec: 30});
  app.setKeyPressed(true);
  await advanceTime(31_000);

  app.setKeyPressed(true);

  expect(app.getState()).toBe('CONNECTED');
});

test('the key ends a transmission that the screen began', async () => {
  const app = await connectWithLearnedKey();
  app.radio.togglePtt('screen');

  app.setKeyPressed(true);
  app.setKeyPressed(false);
  await advanceTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('a press during the test lights the indicator without transmitting', async () => {
  const app = await connectWithLearnedKey();
  app.pttSources.startTest();

  app.setKeyPressed(true);

  expect([app.pttSources.isAnyPressed.getValue(), app.getState()]).toEqual([
    true,
    'CONNECTED',
  ]);
});

test('forgetting a key in mid-press unkeys', async () => {
  const app = await connectWithLearnedKey();
  app.setKeyPressed(true);

  await app.pttSources.hardwareKey.forgetKey();
  await advanceTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('a key learned on a PC leaves the phone its own key', async () => {
  const app = await connectWithLearnedKey();

  await app.settings.update({pttKeyCode: PC_KEY_CODE});

  expect(app.platform.hardwareKeys.capturedKeyCodes).toEqual([SIDE_KEY_CODE]);
});

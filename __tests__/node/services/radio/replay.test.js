import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

const SAMPLES_PER_SEC = 8000;

let app;

async function receiveFor(durationSec) {
  await app.startReception({durationSec});
  await app.waitForState('CONNECTED');
}

async function measureReplaySec() {
  const firstBlockIndex = app.playedBlocks.length;
  app.radio.replay.startPlayback();
  await advanceTime(10_000);
  return (
    app.playedBlocks
      .slice(firstBlockIndex)
      .reduce((sum, block) => sum + block.length, 0) / SAMPLES_PER_SEC
  );
}

beforeEach(async () => {
  app = await startTestApp();
  await app.connectTo();
  await receiveFor(3);
});

test('plays only the last transmission', async () => {
  await receiveFor(2);

  expect(await measureReplaySec()).toBeCloseTo(2, 0);
});

test('a brief key-up does not replace the last transmission', async () => {
  await receiveFor(0.2);

  expect(await measureReplaySec()).toBeCloseTo(3, 0);
});

test('stops when the user transmits, so that it does not reach the microphone', () => {
  app.radio.replay.startPlayback();

  app.radio.pressPtt('screen');

  expect(app.radio.replay.state.getValue().isPlaying).toBe(false);
});

import {createFakeAudioOutput} from '../../../../dev/fakes/createFakeAudioOutput';
import {createPlaybackPipeline} from '../../../../src/radio/audio/createPlaybackPipeline';
import {installFakeTimers} from '../../../helpers/radio/fakeTime';

installFakeTimers();

const CONCEALED = 'concealed';
const SPEECH_AMPLITUDE = 1000;

/** A frame is one number, which decodes to 20 ms of that sample value. */
const CODEC_STAGE = {
  openDecoder: (codecId, onSamples) => ({
    samplesPerFrame: 160,
    decode: ([value]) => onSamples(new Int16Array(160).fill(value)),
    conceal: () => onSamples(new Int16Array(160).fill(-1)),
    finish: onFinished => onFinished(),
  }),
};

function createFixture({gainDb = 0} = {}) {
  const played = [];
  const pipeline = createPlaybackPipeline({
    audioOutput: createFakeAudioOutput({
      onEnqueue: block => played.push(block),
    }),
    codecStage: CODEC_STAGE,
    getGainDb: () => gainDb,
  });

  /** Takes [arrivalMs, frameIndex, isSilent], and returns what was played. */
  function playStream(arrivals) {
    const startedAt = Date.now();
    const stream = pipeline.openStream({
      packetIntervalMs: 20,
      minBufferMs: 60,
      onAudio() {},
    });
    for (const [arrivalMs, frameIndex, isSilent] of arrivals) {
      jest.advanceTimersByTime(startedAt + arrivalMs - Date.now());
      stream.addFrame(frameIndex, [
        isSilent ? 0 : SPEECH_AMPLITUDE + frameIndex,
      ]);
    }
    stream.finish(() => {});
    jest.advanceTimersByTime(5000);
    return played.splice(0).map(({samples: [value], playsAt}) => ({
      frame: value === -1 ? CONCEALED : value - SPEECH_AMPLITUDE,
      playsAtMs: playsAt - startedAt,
    }));
  }

  return {playStream};
}

const playFrames = arrivals =>
  createFixture()
    .playStream(arrivals)
    .map(({frame}) => frame);

const createArrivals = (frameCount, describeArrival) =>
  Array.from({length: frameCount}, (_, index) => describeArrival(index));

test('plays a clean stream without gaps after a short delay', () => {
  const played = createFixture().playStream(
    createArrivals(50, index => [20 * index, index]),
  );

  expect(played).toEqual(
    createArrivals(50, index => ({frame: index, playsAtMs: 85 + 20 * index})),
  );
});

test('restores the order of frames, including the first', () => {
  expect(
    playFrames([
      [0, 1],
      [10, 0],
      [50, 3],
      [95, 2],
    ]),
  ).toEqual([0, 1, 2, 3]);
});

test('plays a duplicated frame once', () => {
  expect(
    playFrames([
      [0, 0],
      [20, 1],
      [25, 1],
      [40, 2],
      [100, 0],
    ]),
  ).toEqual([0, 1, 2]);
});

test('conceals a lost frame in its place', () => {
  expect(
    playFrames([
      [0, 0],
      [40, 2],
      [60, 3],
    ]),
  ).toEqual([0, CONCEALED, 2, 3]);
});

test('keeps its timing across a burst of lost frames', () => {
  const arrivals = createArrivals(50, index => [20 * index, index]);
  arrivals.splice(20, 10);

  expect(createFixture().playStream(arrivals).pop()).toEqual({
    frame: 49,
    playsAtMs: 85 + 20 * 49,
  });
});

test('follows a sender that restarts its numbering', () => {
  expect(
    playFrames([
      [0, 5000],
      [20, 5001],
      [40, 0],
      [60, 1],
    ]),
  ).toEqual([5000, 5001, 0, 1]);
});

test('buffers the next stream for the jitter of the last', () => {
  const {playStream} = createFixture();
  const burstyArrivals = createArrivals(100, index => [
    200 * Math.ceil(index / 10),
    index,
  ]);
  const countConcealed = () =>
    playStream(burstyArrivals).filter(({frame}) => frame === CONCEALED).length;

  expect(countConcealed()).toBeGreaterThan(0);
  expect(countConcealed()).toBe(0);
});

test('recovers the delay of a stall by shortening pauses only', () => {
  const isSilent = index => index % 50 < 10;
  const arrivals = createArrivals(1500, index => [
    index >= 50 && index < 100 ? 2000 : 20 * index,
    index,
    isSilent(index),
  ]);

  const speech = createFixture()
    .playStream(arrivals)
    .filter(({frame}) => frame >= 0);

  expect(speech).toHaveLength(1200);
  expect(speech.pop().playsAtMs - 20 * 1499).toBeLessThanOrEqual(150);
});

test('applies the receive gain', () => {
  const [{frame}] = createFixture({gainDb: 20}).playStream([[0, 0]]);

  expect(frame + SPEECH_AMPLITUDE).toBe(10 * SPEECH_AMPLITUDE);
});

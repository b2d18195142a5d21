import {createCapturePipeline} from '../../../../src/radio/audio/createCapturePipeline';
import {measureLevelDb} from '../../../../src/radio/audio/levels';
import {
  concatSamples,
  convertToFloat,
  createTone,
} from '../../../helpers/radio/signals';

function capture(
  samples,
  {sampleRate = 8000, gainDb = 0, blockLength = 960} = {},
) {
  const frames = [];
  const pipeline = createCapturePipeline({
    inputSampleRate: sampleRate,
    samplesPerFrame: 160,
    getGainDb: () => gainDb,
    onFrame: frame => frames.push(frame),
  });
  const input = convertToFloat(samples);
  for (let offset = 0; offset < input.length; offset += blockLength) {
    pipeline.addSamples(input.subarray(offset, offset + blockLength));
  }
  pipeline.flush();
  return concatSamples(frames);
}

function measureResponseDb(frequencyHz) {
  const tone = createTone(frequencyHz, 200, {sampleRate: 48000});
  const settledOutput = capture(tone, {sampleRate: 48000}).subarray(800);
  return measureLevelDb(settledOutput) - measureLevelDb(tone);
}

test.each([300, 1000, 3400])('passes %d Hz from 48 kHz input', frequencyHz => {
  expect(Math.abs(measureResponseDb(frequencyHz))).toBeLessThan(0.2);
});

test.each([4600, 5000, 7000, 9000, 12600, 15000, 23000])(
  'keeps %d Hz from folding into the voice band',
  frequencyHz => {
    expect(measureResponseDb(frequencyHz)).toBeLessThan(-50);
  },
);

test('gives the same frames for any block length', () => {
  const tone = createTone(700, 200, {sampleRate: 48000});

  expect(capture(tone, {sampleRate: 48000, blockLength: 127})).toEqual(
    capture(tone, {sampleRate: 48000, blockLength: 4096}),
  );
});

test('rejects a sample rate that is not a multiple of 8 kHz', () => {
  expect(() => capture(new Int16Array(0), {sampleRate: 44100})).toThrow(
    'inputSampleRate must be a multiple of 8000, got 44100',
  );
});

test('applies the microphone gain', () => {
  const tone = createTone(1000, 200, {amplitude: 0.1});

  const gainDb =
    measureLevelDb(capture(tone, {gainDb: 6})) - measureLevelDb(tone);

  expect(gainDb).toBeCloseTo(6, 0);
});

test('limits an overdriven sine without flattening it', () => {
  const output = capture(createTone(440, 200, {amplitude: 0.9}), {gainDb: 20});

  expect(Math.max(...output.map(Math.abs))).toBeLessThan(32000);
  // A clipped sine would approach 0 dBFS.
  expect(measureLevelDb(output)).toBeLessThan(-3);
});

test('removes a constant offset', () => {
  const output = capture(new Int16Array(1600).fill(5000));

  expect(Math.abs(output[output.length - 1])).toBeLessThan(2);
});

test('pads the last partial frame', () => {
  expect(capture(createTone(1000, 25))).toHaveLength(320);
});

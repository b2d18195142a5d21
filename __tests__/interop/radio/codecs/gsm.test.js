import {execFileSync} from 'node:child_process';
import {convertSamplesToBytes} from '../../../../src/radio/audio/wav';
import {
  createNoise,
  createRandomFrames,
  decodeFrames,
  encodeSamples,
  splitBlocks,
  splitFrames,
} from '../../../helpers/codecs';
import {toHex} from '../../../helpers/radio/captures';
import {readRecording} from '../../../helpers/recordedSpeech';

const SAMPLE_COUNT = 48000;

const runToast = (options, input) =>
  execFileSync('toast', [...options, '-l', '-c'], {input});
const encodeWithLibgsm = samples =>
  splitFrames('gsm', runToast([], convertSamplesToBytes(samples)));
const formatPcmFrames = bytes => splitBlocks(bytes, 320).map(toHex);

function expectSameDecoding(frames) {
  expect(
    formatPcmFrames(convertSamplesToBytes(decodeFrames('gsm', frames))),
  ).toEqual(formatPcmFrames(runToast(['-d'], Buffer.concat(frames))));
}

const createSquareSweep = () =>
  new Int16Array(SAMPLE_COUNT).map((_, index) =>
    Math.sin(index ** 2 / 32000) > 0 ? 32767 : -32768,
  );

describe.each([
  ['speech', () => readRecording('hts')],
  ['digital silence', () => new Int16Array(1600)],
  ['faint noise', () => createNoise(SAMPLE_COUNT, 20)],
  ['full-scale noise', () => createNoise(SAMPLE_COUNT, 32767)],
  ['a full-scale square sweep', createSquareSweep],
])('%s', (_, createSamples) => {
  test('encodes to the same bytes as libgsm', () => {
    const samples = createSamples();

    expect(encodeSamples('gsm', samples).map(toHex)).toEqual(
      encodeWithLibgsm(samples).map(toHex),
    );
  });

  test('decodes to the same samples as libgsm', () => {
    expectSameDecoding(encodeWithLibgsm(createSamples()));
  });
});

test('random frames decode to the same samples as libgsm', () => {
  const frames = createRandomFrames('gsm', 1000);
  frames.forEach(frame => {
    frame[0] = 0xd0 | (frame[0] & 0x0f);
  });

  expectSameDecoding(frames);
});

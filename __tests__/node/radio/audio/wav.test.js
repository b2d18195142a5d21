import {WaveFile} from 'wavefile';
import {
  convertBytesToSamples,
  convertSamplesToBytes,
  createWavHeader,
  getWavDurationMs,
} from '../../../../src/radio/audio/wav';
import {createTone} from '../../../helpers/radio/signals';

const SAMPLES = createTone(440, 500);
const DATA = convertSamplesToBytes(SAMPLES);
const FILE = Buffer.concat([createWavHeader(DATA.length), DATA]);

test('writes the same file as an independent WAV library', () => {
  const expected = new WaveFile();
  expected.fromScratch(1, 8000, '16', SAMPLES);

  expect(FILE.equals(expected.toBuffer())).toBe(true);
});

test('reads samples from an unaligned view with a trailing odd byte', () => {
  const bytes = Buffer.from([9, 0x01, 0x00, 0xff, 0xff, 9]).subarray(1);

  expect([...convertBytesToSamples(bytes)]).toEqual([1, -1]);
});

test('derives the duration from the file size', () => {
  expect(getWavDurationMs(FILE.length)).toBe(500);
});

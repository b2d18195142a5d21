import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {SAMPLE_RATE} from '../src/radio/constants';

/** Returns the samples of an 8 kHz mono WAV file as an Int16Array. */
export function readWavFile(filePath) {
  const file = new WaveFile(readFileSync(filePath));
  const {sampleRate, numChannels} = file.fmt;
  if (sampleRate !== SAMPLE_RATE || numChannels !== 1) {
    throw new Error(
      `${filePath} must be ${SAMPLE_RATE} Hz mono, got ${sampleRate} Hz with ${numChannels} channel(s)`,
    );
  }
  if (file.bitDepth !== '16') {
    file.toBitDepth('16');
  }
  return file.getSamples(true, Int16Array);
}

import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {SAMPLE_RATE} from '../../src/radio/constants';
import {readWavFile} from '../readWavFile';
import {TX_TIMEOUT_SEC} from './createHeadlessConnection';

/** Integer and floating-point PCM. Any other would be transmitted as noise. */
const LINEAR_FORMAT_TAGS = [1, 3];
const EXTENSIBLE_FORMAT_TAG = 0xfffe;

/** Returns null if `bytes` is not a WAV file. */
function readFormatTag(bytes) {
  try {
    const {audioFormat, subformat} = new WaveFile(bytes).fmt;
    return audioFormat === EXTENSIBLE_FORMAT_TAG ? subformat[0] : audioFormat;
  } catch {
    return null;
  }
}

/** Returns the samples to transmit, or throws an Error that names `filePath`. */
export function readInputWav(filePath) {
  if (!LINEAR_FORMAT_TAGS.includes(readFormatTag(readFileSync(filePath)))) {
    throw new Error(`${filePath} must be a WAV file with linear PCM`);
  }
  const samples = readWavFile(filePath);
  const durationSec = samples.length / SAMPLE_RATE;
  if (durationSec === 0 || durationSec > TX_TIMEOUT_SEC) {
    throw new Error(
      `${filePath} must last above 0 and at most ${TX_TIMEOUT_SEC} s, got ${durationSec} s`,
    );
  }
  return samples;
}

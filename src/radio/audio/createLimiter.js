import {MAX_GAIN_DB, SAMPLES_PER_MS} from '../constants';
import {FULL_SCALE} from './levels';

const CEILING = 0.95 * FULL_SCALE;
const RELEASE_MS = 100;
const ENVELOPE_DECAY = Math.exp(-1 / (RELEASE_MS * SAMPLES_PER_MS));

function convertDbToGain(gainDb) {
  const limitedDb = Math.max(-MAX_GAIN_DB, Math.min(MAX_GAIN_DB, gainDb || 0));
  return 10 ** (limitedDb / 20);
}

/**
 * Applies gain, and reduces it on peaks so that the output never clips.
 * `inputFullScale` is 1 for floating-point input and FULL_SCALE for 16-bit.
 */
export function createLimiter(inputFullScale) {
  let savedEnvelope = 0;

  /** Returns a new Int16Array. */
  return function applyGain(samples, gainDb) {
    const gain = (convertDbToGain(gainDb) * FULL_SCALE) / inputFullScale;
    const sampleCount = samples.length;
    const output = new Int16Array(sampleCount);
    let envelope = savedEnvelope;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index] * gain;
      const magnitude = sample < 0 ? -sample : sample;
      envelope *= ENVELOPE_DECAY;
      if (magnitude > envelope) {
        envelope = magnitude;
      }
      output[index] =
        envelope > CEILING ? (sample * CEILING) / envelope : sample;
    }
    savedEnvelope = envelope;
    return output;
  };
}

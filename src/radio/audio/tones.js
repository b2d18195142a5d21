import {SAMPLES_PER_MS, SAMPLE_RATE} from '../constants';
import {FULL_SCALE} from './levels';

const {PI, sin} = Math;

/** For tones that sound during a transmission: a notch here costs speech little. */
const TRANSMIT_TONE_HZ = 2400;
export const REST_HZ = 0;
const AMPLITUDE = 0.25 * FULL_SCALE;

const repeatNote = (count, note, restMs) =>
  Array.from({length: count}).flatMap(() => [note, [REST_HZ, restMs]]);

/** Each tone is a list of [frequencyHz, durationMs] notes. */
export const Tone = {
  START: [[TRANSMIT_TONE_HZ, 70]],
  WARNING: repeatNote(3, [TRANSMIT_TONE_HZ, 90], 50),
  STOP: [
    [1200, 60],
    [800, 80],
  ],
  BUSY: repeatNote(2, [440, 160], 60),
  TIMEOUT: [
    [1000, 180],
    [750, 180],
    [500, 320],
  ],
};

function getToneDurationMs(tone) {
  return tone.reduce((sum, [, durationMs]) => sum + durationMs, 0);
}

/** A Hann envelope keeps each note free of clicks and narrow in frequency. */
export function synthesizeTone(tone) {
  const samples = new Int16Array(getToneDurationMs(tone) * SAMPLES_PER_MS);
  let noteOffset = 0;
  for (const [frequencyHz, durationMs] of tone) {
    const sampleCount = durationMs * SAMPLES_PER_MS;
    const phaseStep = (2 * PI * frequencyHz) / SAMPLE_RATE;
    for (let index = 0; index < sampleCount; index++) {
      const envelope = sin((PI * index) / sampleCount) ** 2;
      samples[noteOffset + index] =
        AMPLITUDE * envelope * sin(phaseStep * index);
    }
    noteOffset += sampleCount;
  }
  return samples;
}

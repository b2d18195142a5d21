import {SAMPLE_RATE} from '../constants';

// Each factory returns a function that filters consecutive blocks in place.

const DC_CUTOFF_HZ = 20;

/** Removes the constant offset that some microphones add. */
export function createDcBlocker() {
  const smoothing = (2 * Math.PI * DC_CUTOFF_HZ) / SAMPLE_RATE;
  let savedOffset = 0;

  return samples => {
    const sampleCount = samples.length;
    let offset = savedOffset;
    for (let index = 0; index < sampleCount; index++) {
      const output = samples[index] - offset;
      offset += smoothing * output;
      samples[index] = output;
    }
    savedOffset = offset;
  };
}

/** A second-order notch in transposed direct form II. */
export function createNotchFilter(frequencyHz, bandwidthHz) {
  const gain = 1 / (1 + Math.tan((Math.PI * bandwidthHz) / SAMPLE_RATE));
  const firstOrderWeight =
    -2 * gain * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  const secondOrderFeedback = 2 * gain - 1;
  let firstState = 0;
  let secondState = 0;

  return samples => {
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index];
      const output = gain * input + firstState;
      firstState = firstOrderWeight * (input - output) + secondState;
      secondState = gain * input - secondOrderFeedback * output;
      samples[index] = output;
    }
  };
}

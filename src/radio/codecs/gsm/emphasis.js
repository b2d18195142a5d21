import {multiplyRounded, saturate} from './fixedPoint';

const EMPHASIS_COEFFICIENT = 28180;
const DC_FILTER_POLE = 32735;
const THIRTEEN_BIT_MASK = ~7;

/** Returns a function that reduces `samples` to 13 bits, removes DC and boosts treble. */
export function createPreprocessor() {
  let lastInput = 0;
  let lastOutput = 0;
  // The DC filter's output, with 15 fraction bits.
  let accumulator = 0;

  return function preprocessFrame(samples, output) {
    const length = samples.length;
    for (let index = 0; index < length; index++) {
      const input = (samples[index] >> 3) << 2;
      accumulator =
        ((input - lastInput) << 15) +
        (accumulator >> 15) * DC_FILTER_POLE +
        multiplyRounded(accumulator & 0x7fff, DC_FILTER_POLE);
      const dcFreeSample = (accumulator + 16384) >> 15;
      output[index] = saturate(
        dcFreeSample + multiplyRounded(lastOutput, -EMPHASIS_COEFFICIENT),
      );
      lastInput = input;
      lastOutput = dcFreeSample;
    }
  };
}

/** Returns a function that undoes the treble boost and the scaling, in place. */
export function createPostprocessor() {
  let lastOutput = 0;

  return function postprocessFrame(samples) {
    const length = samples.length;
    for (let index = 0; index < length; index++) {
      lastOutput = saturate(
        samples[index] + multiplyRounded(lastOutput, EMPHASIS_COEFFICIENT),
      );
      samples[index] = saturate(2 * lastOutput) & THIRTEEN_BIT_MASK;
    }
  };
}

import {SAMPLE_RATE} from '../constants';

// Filter lengths, as zero crossings of the sinc function on each side. The last
// stage passes 3.4 kHz and stops 4.6 kHz. An earlier stage only has to stop what
// would fold into that band, so its filter is much shorter.
const LAST_STAGE_ZERO_CROSSINGS = 12;
const EARLY_STAGE_ZERO_CROSSINGS = 4;
/** Divides both filter lengths. */
const TAPS_PER_PASS = 4;

/**
 * Returns one side of a Hamming-windowed sinc filter with its cutoff at the
 * output's Nyquist frequency. Every `factor`-th tap is zero and is left out.
 */
function designLowPass(factor, zeroCrossingCount) {
  const radius = factor * zeroCrossingCount;
  const offsets = [];
  const weights = [];
  for (let offset = 1; offset < radius; offset++) {
    if (offset % factor !== 0) {
      const sinc = Math.sin((Math.PI * offset) / factor) / (Math.PI * offset);
      const window = 0.54 + 0.46 * Math.cos((Math.PI * offset) / radius);
      offsets.push(offset);
      weights.push(sinc * window);
    }
  }
  return {factor, radius, offsets, weights};
}

/** Takes four taps per pass, because array access dominates on Hermes. */
function addTaps(input, output, {factor, radius, offsets, weights}, firstTap) {
  const offset0 = offsets[firstTap];
  const offset1 = offsets[firstTap + 1];
  const offset2 = offsets[firstTap + 2];
  const offset3 = offsets[firstTap + 3];
  const weight0 = weights[firstTap];
  const weight1 = weights[firstTap + 1];
  const weight2 = weights[firstTap + 2];
  const weight3 = weights[firstTap + 3];
  const outputCount = output.length;
  for (let index = 0; index < outputCount; index++) {
    const center = radius + index * factor;
    output[index] +=
      weight0 * (input[center - offset0] + input[center + offset0]) +
      weight1 * (input[center - offset1] + input[center + offset1]) +
      weight2 * (input[center - offset2] + input[center + offset2]) +
      weight3 * (input[center - offset3] + input[center + offset3]);
  }
}

function filterSamples(input, outputCount, lowPass) {
  const {factor, radius, offsets} = lowPass;
  const output = new Float32Array(outputCount);
  for (let index = 0; index < outputCount; index++) {
    output[index] = input[radius + index * factor] / factor;
  }
  for (let tap = 0; tap < offsets.length; tap += TAPS_PER_PASS) {
    addTaps(input, output, lowPass, tap);
  }
  return output;
}

function createStage(factor, zeroCrossingCount) {
  if (factor === 1) {
    return samples => samples;
  }
  const lowPass = designLowPass(factor, zeroCrossingCount);
  const historyLength = 2 * lowPass.radius;
  let input = new Float32Array(historyLength);
  let storedCount = historyLength;

  return samples => {
    const inputCount = storedCount + samples.length;
    if (inputCount > input.length) {
      const largerInput = new Float32Array(inputCount + factor);
      largerInput.set(input);
      input = largerInput;
    }
    input.set(samples, storedCount);
    const outputCount = Math.floor((inputCount - historyLength) / factor);
    const output = filterSamples(input, outputCount, lowPass);
    input.copyWithin(0, outputCount * factor, inputCount);
    storedCount = inputCount - outputCount * factor;
    return output;
  };
}

/**
 * Returns a function that converts consecutive Float32Array blocks of any
 * length from `inputSampleRate` to SAMPLE_RATE.
 */
export function createDecimator(inputSampleRate) {
  const factor = inputSampleRate / SAMPLE_RATE;
  if (!Number.isInteger(factor) || factor < 1) {
    throw new RangeError(
      `inputSampleRate must be a multiple of ${SAMPLE_RATE}, got ${inputSampleRate}`,
    );
  }
  const lastFactor = factor % 2 === 0 ? 2 : factor;
  const runEarlyStage = createStage(
    factor / lastFactor,
    EARLY_STAGE_ZERO_CROSSINGS,
  );
  const runLastStage = createStage(lastFactor, LAST_STAGE_ZERO_CROSSINGS);
  return samples => runLastStage(runEarlyStage(samples));
}

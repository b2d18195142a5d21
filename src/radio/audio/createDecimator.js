import {SAMPLE_RATE} from '../constants';

// Filter lengths, as zero crossings of the sinc function on each side. The last
// stage passes 3.4 kHz and stops 4.6 kHz. An earlier stage only has to stop what
// would fold into that band, so its filter is much shorter.
const LAST_STAGE_ZERO_CROSSINGS = 12;
const EARLY_STAGE_ZERO_CROSSINGS = 4;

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
  return {radius, offsets, weights};
}

function filterSamples(input, outputCount, factor, lowPass) {
  const {radius, offsets, weights} = lowPass;
  const tapCount = offsets.length;
  const output = new Float32Array(outputCount);
  for (let index = 0; index < outputCount; index++) {
    const center = radius + index * factor;
    let sum = input[center] / factor;
    for (let tap = 0; tap < tapCount; tap++) {
      const offset = offsets[tap];
      sum += weights[tap] * (input[center - offset] + input[center + offset]);
    }
    output[index] = sum;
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
    const output = filterSamples(input, outputCount, factor, lowPass);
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

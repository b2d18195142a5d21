import {clamp, correlate} from '../dsp/math';
import {
  findPeak,
  getNormalizationShift,
  multiply,
  multiplyRounded,
  saturate,
} from './fixedPoint';
import {
  LAR_INVERSE_SCALES,
  LAR_OFFSETS,
  LAR_SCALES,
  LAR_WIDTHS,
  LPC_ORDER,
} from './tables';

const {abs, floor, max, sign} = Math;

const autocorrelation = new Int32Array(LPC_ORDER + 1);
// P and K of the Schur recursion.
const forwardTerms = new Int16Array(LPC_ORDER + 1);
const backwardTerms = new Int16Array(LPC_ORDER + 1);
const reflections = new Int16Array(LPC_ORDER);

const getCodeBias = index => 1 << (LAR_WIDTHS[index] - 1);

/** Also rounds `samples` in place: the standard filters the rounded signal. */
function computeAutocorrelation(samples) {
  const length = samples.length;
  const shift = max(0, 4 - getNormalizationShift(findPeak(samples) << 16));
  const rounding = (1 << shift) >> 1;
  for (let index = 0; index < length; index++) {
    samples[index] = (samples[index] + rounding) >> shift;
  }
  for (let lag = 0; lag <= LPC_ORDER; lag++) {
    autocorrelation[lag] = 2 * correlate(samples, 0, lag, length - lag);
  }
  for (let index = 0; index < length; index++) {
    samples[index] <<= shift;
  }
}

function computeReflections() {
  const shift = getNormalizationShift(autocorrelation[0]);
  for (let lag = 0; lag <= LPC_ORDER; lag++) {
    forwardTerms[lag] = (autocorrelation[lag] << shift) >> 16;
  }
  backwardTerms.set(forwardTerms);
  reflections.fill(0);
  for (let order = 0; order < LPC_ORDER; order++) {
    const energy = forwardTerms[0];
    const magnitude = saturate(abs(forwardTerms[1]));
    if (energy < magnitude) {
      return;
    }
    const quotient =
      magnitude === 0 ? 0 : saturate(floor((magnitude << 15) / energy));
    const reflection = -sign(forwardTerms[1]) * quotient;
    reflections[order] = reflection;
    forwardTerms[0] = saturate(
      energy + multiplyRounded(forwardTerms[1], reflection),
    );
    for (let index = 1; index < LPC_ORDER - order; index++) {
      const forward = forwardTerms[index + 1];
      const backward = backwardTerms[index];
      forwardTerms[index] = saturate(
        forward + multiplyRounded(backward, reflection),
      );
      backwardTerms[index] = saturate(
        backward + multiplyRounded(forward, reflection),
      );
    }
  }
}

/** The standard's three-segment approximation of log((1 + r) / (1 − r)). */
function convertReflectionToLar(reflection) {
  const magnitude = abs(reflection);
  if (magnitude < 22118) {
    return sign(reflection) * (magnitude >> 1);
  }
  return (
    sign(reflection) *
    (magnitude < 31130 ? magnitude - 11059 : (magnitude - 26112) << 2)
  );
}

export function convertLarToReflection(lar) {
  const magnitude = saturate(abs(lar));
  if (magnitude < 11059) {
    return 2 * lar;
  }
  return (
    sign(lar) *
    (magnitude < 20070 ? magnitude + 11059 : saturate((magnitude >> 2) + 26112))
  );
}

/** Writes the frame's coded log-area ratios (LARc) to `codes`, and rounds `samples`. */
export function encodeLars(samples, codes) {
  computeAutocorrelation(samples);
  computeReflections();
  for (let index = 0; index < LPC_ORDER; index++) {
    const lar = convertReflectionToLar(reflections[index]);
    const level =
      (multiply(LAR_SCALES[index], lar) + LAR_OFFSETS[index] + 256) >> 9;
    const bias = getCodeBias(index);
    codes[index] = clamp(level, -bias, bias - 1) + bias;
  }
}

export function decodeLars(codes, lars) {
  for (let index = 0; index < LPC_ORDER; index++) {
    const level = saturate(
      ((codes[index] - getCodeBias(index)) << 10) - 2 * LAR_OFFSETS[index],
    );
    lars[index] = saturate(
      2 * multiplyRounded(LAR_INVERSE_SCALES[index], level),
    );
  }
}

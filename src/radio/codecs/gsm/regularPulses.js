// Regular-pulse excitation: every third sample of a subframe, in 3 bits each.
import {findPeak, multiply, multiplyRounded, saturate} from './fixedPoint';
import {
  FIRST_PULSE_FIELD,
  GRID_FIELD,
  INVERSE_MANTISSAS,
  MANTISSAS,
  MAXIMUM_FIELD,
  PULSE_COUNT,
  SUBFRAME_LENGTH,
  WEIGHTING_TAPS,
} from './tables';

const PULSE_SPACING = 3;
const GRID_COUNT = 4;
const MAX_EXPONENT = 6;
const FILTER_RADIUS = WEIGHTING_TAPS.length - 1;

const paddedError = new Array(SUBFRAME_LENGTH + 2 * FILTER_RADIUS).fill(0);
const weightedError = new Array(SUBFRAME_LENGTH).fill(0);
const pulses = new Array(PULSE_COUNT).fill(0);

function computeWeightedError(residual, prediction) {
  const length = residual.length;
  const taps = WEIGHTING_TAPS;
  for (let index = 0; index < length; index++) {
    paddedError[FILTER_RADIUS + index] = saturate(
      residual[index] - prediction[index],
    );
  }
  for (let index = 0; index < length; index++) {
    const center = FILTER_RADIUS + index;
    let sum = taps[0] * paddedError[center];
    for (let distance = 1; distance <= FILTER_RADIUS; distance++) {
      sum +=
        taps[distance] *
        (paddedError[center - distance] + paddedError[center + distance]);
    }
    weightedError[index] = saturate((sum + 4096) >> 13);
  }
}

function selectGrid() {
  const span = PULSE_COUNT * PULSE_SPACING;
  let bestGrid = 0;
  let maxEnergy = 0;
  for (let grid = 0; grid < GRID_COUNT; grid++) {
    let energy = 0;
    for (let offset = 0; offset < span; offset += PULSE_SPACING) {
      const sample = weightedError[grid + offset] >> 2;
      energy += sample * sample;
    }
    if (energy > maxEnergy) {
      maxEnergy = energy;
      bestGrid = grid;
    }
  }
  return bestGrid;
}

/** The maximum is coded as a floating-point number with a 3-bit mantissa. */
function encodeMaximum(maximum) {
  const exponent = 32 - Math.clz32(maximum >> 9);
  return (maximum >> (exponent + 5)) + (exponent << 3);
}

function decodeMaximum(code) {
  let exponent = code > 15 ? (code >> 3) - 1 : 0;
  let mantissa = code - (exponent << 3);
  while (mantissa < 8) {
    mantissa = (mantissa << 1) | 1;
    exponent--;
  }
  return {shift: MAX_EXPONENT - exponent, mantissaIndex: mantissa - 8};
}

/** Codes `residual` minus `prediction` into the grid, maximum and pulses of `subframe`. */
export function encodePulses(residual, prediction, subframe) {
  computeWeightedError(residual, prediction);
  const grid = selectGrid();
  for (let index = 0; index < PULSE_COUNT; index++) {
    pulses[index] = weightedError[grid + PULSE_SPACING * index];
  }
  subframe[GRID_FIELD] = grid;
  subframe[MAXIMUM_FIELD] = encodeMaximum(findPeak(pulses));
  const {shift, mantissaIndex} = decodeMaximum(subframe[MAXIMUM_FIELD]);
  const scale = INVERSE_MANTISSAS[mantissaIndex];
  for (let index = 0; index < PULSE_COUNT; index++) {
    subframe[FIRST_PULSE_FIELD + index] =
      (multiply(pulses[index] << shift, scale) >> 12) + 4;
  }
}

export function decodePulses(subframe, excitation) {
  const {shift, mantissaIndex} = decodeMaximum(subframe[MAXIMUM_FIELD]);
  const scale = MANTISSAS[mantissaIndex];
  const rounding = (1 << shift) >> 1;
  const grid = subframe[GRID_FIELD];
  excitation.fill(0);
  for (let index = 0; index < PULSE_COUNT; index++) {
    const level = (2 * subframe[FIRST_PULSE_FIELD + index] - 7) << 12;
    excitation[grid + PULSE_SPACING * index] =
      (multiplyRounded(scale, level) + rounding) >> shift;
  }
}

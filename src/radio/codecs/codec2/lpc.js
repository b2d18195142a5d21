import {correlate} from '../dsp/math';

const {PI, acos, cos} = Math;

export const LPC_ORDER = 10;

const HALF_ORDER = LPC_ORDER / 2;
const NOISE_FLOOR_RATIO = 1e-6;
const MIN_ENERGY = 1e-9;
const ROOT_GRID_SIZE = 128;
const BISECTION_COUNT = 7;
const ROOT_GRID = Array.from({length: ROOT_GRID_SIZE + 1}, (_, index) =>
  cos((PI * index) / ROOT_GRID_SIZE),
);

const autocorrelation = new Float64Array(LPC_ORDER + 1);
const previousCoefficients = new Float64Array(LPC_ORDER + 1);
// P(z) and Q(z): A(z) plus and minus its time reverse, without the roots at ±1.
const sumPolynomial = new Float64Array(LPC_ORDER + 1);
const differencePolynomial = new Float64Array(LPC_ORDER + 1);

/**
 * Writes the prediction filter A(z) of `windowedSamples` to `coefficients` by
 * Levinson-Durbin recursion, and returns the residual energy.
 */
export function computeLpc(windowedSamples, coefficients) {
  for (let lag = 0; lag <= LPC_ORDER; lag++) {
    autocorrelation[lag] = correlate(
      windowedSamples,
      0,
      lag,
      windowedSamples.length - lag,
    );
  }
  // The noise floor keeps A(z) stable for pure tones and digital silence.
  let energy = autocorrelation[0] * (1 + NOISE_FLOOR_RATIO) + MIN_ENERGY;
  coefficients.fill(0);
  coefficients[0] = 1;
  for (let order = 1; order <= LPC_ORDER; order++) {
    let reflection = 0;
    for (let index = 0; index < order; index++) {
      reflection -=
        (coefficients[index] * autocorrelation[order - index]) / energy;
    }
    previousCoefficients.set(coefficients);
    for (let index = 1; index <= order; index++) {
      coefficients[index] += reflection * previousCoefficients[order - index];
    }
    energy *= 1 - reflection * reflection;
  }
  return energy;
}

/** Replaces A(z) by A(z / factor), which widens its resonances. */
export function expandBandwidth(coefficients, factor) {
  for (let index = 1; index <= LPC_ORDER; index++) {
    coefficients[index] *= factor ** index;
  }
}

/** Returns |A|² at the frequency `radians`, by Goertzel's recurrence. */
export function evaluatePowerResponse(coefficients, radians) {
  const twiceCosine = 2 * cos(radians);
  let current = 0;
  let previous = 0;
  for (let index = 0; index <= LPC_ORDER; index++) {
    const next = coefficients[index] + twiceCosine * current - previous;
    previous = current;
    current = next;
  }
  return (
    current * current + previous * previous - twiceCosine * current * previous
  );
}

/** Evaluates a symmetric polynomial on the unit circle, as a Chebyshev series. */
function isPositiveAt(polynomial, cosine) {
  let current = 0;
  let previous = 0;
  for (let index = 0; index < HALF_ORDER; index++) {
    const next = polynomial[index] + 2 * cosine * current - previous;
    previous = current;
    current = next;
  }
  return polynomial[HALF_ORDER] / 2 + cosine * current - previous > 0;
}

function bisectRoot(polynomial, gridIndex, isPositiveAtStart) {
  let start = ROOT_GRID[gridIndex - 1];
  let end = ROOT_GRID[gridIndex];
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = (start + end) / 2;
    if (isPositiveAt(polynomial, middle) === isPositiveAtStart) {
      start = middle;
    } else {
      end = middle;
    }
  }
  return acos((start + end) / 2);
}

/** Writes the roots to every second entry of `lsps`; returns whether all were found. */
function findRoots(polynomial, lsps, firstIndex) {
  let lspIndex = firstIndex;
  let wasPositive = isPositiveAt(polynomial, ROOT_GRID[0]);
  for (
    let index = 1;
    index <= ROOT_GRID_SIZE && lspIndex < LPC_ORDER;
    index++
  ) {
    if (isPositiveAt(polynomial, ROOT_GRID[index]) !== wasPositive) {
      lsps[lspIndex] = bisectRoot(polynomial, index, wasPositive);
      lspIndex += 2;
      wasPositive = !wasPositive;
    }
  }
  return lspIndex >= LPC_ORDER;
}

/** Returns the line spectral pairs (LSPs) of a flat spectrum. */
export function createFlatLsps() {
  return new Float64Array(LPC_ORDER).map(
    (_, index) => (PI * (index + 1)) / (LPC_ORDER + 1),
  );
}

/** Writes the LSPs of A(z), in radians, to `lsps`. */
export function convertLpcToLsps(coefficients, lsps) {
  sumPolynomial[0] = 1;
  differencePolynomial[0] = 1;
  for (let index = 1; index <= HALF_ORDER; index++) {
    const mirrored = coefficients[LPC_ORDER + 1 - index];
    sumPolynomial[index] =
      coefficients[index] + mirrored - sumPolynomial[index - 1];
    differencePolynomial[index] =
      coefficients[index] - mirrored + differencePolynomial[index - 1];
  }
  if (
    !findRoots(sumPolynomial, lsps, 0) ||
    !findRoots(differencePolynomial, lsps, 1)
  ) {
    lsps.set(createFlatLsps());
  }
}

/** Multiplies out 1 − 2·cos(lsp)·z⁻¹ + z⁻² over every second entry of `lsps`. */
function expandRoots(lsps, firstIndex, polynomial) {
  polynomial.fill(0);
  polynomial[0] = 1;
  for (let lspIndex = firstIndex; lspIndex < LPC_ORDER; lspIndex += 2) {
    const twiceCosine = 2 * cos(lsps[lspIndex]);
    for (let index = LPC_ORDER; index >= 2; index--) {
      polynomial[index] +=
        polynomial[index - 2] - twiceCosine * polynomial[index - 1];
    }
    polynomial[1] -= twiceCosine;
  }
}

export function convertLspsToLpc(lsps, coefficients) {
  expandRoots(lsps, 0, sumPolynomial);
  expandRoots(lsps, 1, differencePolynomial);
  coefficients[0] = 1;
  for (let index = 1; index <= LPC_ORDER; index++) {
    const sumTerm = sumPolynomial[index] + sumPolynomial[index - 1];
    const differenceTerm =
      differencePolynomial[index] - differencePolynomial[index - 1];
    coefficients[index] = (sumTerm + differenceTerm) / 2;
  }
}

import {countSetBits} from './bits';
import {appendEvenParity, computeRemainder, encodeCyclic} from './cyclicCode';

// Codewords are integers with the 12 data bits in the most significant positions.
const GENERATOR_POLYNOMIAL = 0xc75;
const CODEWORD_BIT_COUNT = 23;
const PARITY_BIT_COUNT = 11;
const MAX_CORRECTABLE_ERROR_COUNT = 3;

let errorPatternsBySyndrome = null;

const computeSyndrome = codeword =>
  computeRemainder(codeword, GENERATOR_POLYNOMIAL);

/** The code is perfect: each syndrome belongs to one pattern of at most 3 errors. */
function createErrorPatterns() {
  const patterns = new Uint32Array(1 << PARITY_BIT_COUNT);
  for (let first = 0; first < CODEWORD_BIT_COUNT; first++) {
    for (let second = 0; second <= first; second++) {
      for (let third = 0; third <= second; third++) {
        const pattern = (1 << first) | (1 << second) | (1 << third);
        patterns[computeSyndrome(pattern)] = pattern;
      }
    }
  }
  return patterns;
}

export function encodeGolay23(data) {
  return encodeCyclic(data, GENERATOR_POLYNOMIAL);
}

/** Returns `{data, errorCount}`. More than 3 errors give wrong data, undetected. */
export function decodeGolay23(codeword) {
  errorPatternsBySyndrome ??= createErrorPatterns();
  const errorPattern = errorPatternsBySyndrome[computeSyndrome(codeword)];
  return {
    data: (codeword ^ errorPattern) >> PARITY_BIT_COUNT,
    errorCount: countSetBits(errorPattern),
  };
}

/** Golay(23,12) followed by an even parity bit. */
export function encodeGolay24(data) {
  return appendEvenParity(encodeGolay23(data));
}

/** Returns `{data, errorCount, isValid}`; `isValid` is false for 4 errors. */
export function decodeGolay24(codeword) {
  const {data} = decodeGolay23(codeword >> 1);
  const errorCount = countSetBits(codeword ^ encodeGolay24(data));
  return {data, errorCount, isValid: errorCount <= MAX_CORRECTABLE_ERROR_COUNT};
}

import {countSetBits} from './bits';

/**
 * Creates a single-error-correcting code on integers. A codeword is the data
 * followed by one parity bit for each of `parityMasks`, which select data bits.
 */
export function createHammingCode(dataBitCount, parityMasks) {
  const parityBitCount = parityMasks.length;

  const encode = data =>
    parityMasks.reduce(
      (codeword, mask) => (codeword << 1) | (countSetBits(data & mask) & 1),
      data,
    );

  const computeSyndrome = codeword =>
    codeword ^ encode(codeword >> parityBitCount);

  const errorPatternsBySyndrome = new Map([[0, 0]]);
  for (let bit = 0; bit < dataBitCount + parityBitCount; bit++) {
    errorPatternsBySyndrome.set(computeSyndrome(1 << bit), 1 << bit);
  }

  /** `isValid` is false, and `data` uncorrected, if no single error explains `codeword`. */
  function decode(codeword) {
    const errorPattern = errorPatternsBySyndrome.get(computeSyndrome(codeword));
    return {
      data: (codeword ^ (errorPattern ?? 0)) >> parityBitCount,
      errorCount: errorPattern ? 1 : 0,
      isValid: errorPattern !== undefined,
    };
  }

  return {encode, decode};
}

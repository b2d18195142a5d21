// Polynomials over GF(2) are integers, with the highest power in the top bit.
import {countSetBits} from './bits';

const getDegree = polynomial => 31 - Math.clz32(polynomial);

export function computeRemainder(dividend, generator) {
  const generatorDegree = getDegree(generator);
  let remainder = dividend;
  for (let bit = getDegree(dividend); bit >= generatorDegree; bit--) {
    if (remainder & (1 << bit)) {
      remainder ^= generator << (bit - generatorDegree);
    }
  }
  return remainder;
}

/** Returns `data` followed by the parity bits of the code that `generator` defines. */
export function encodeCyclic(data, generator) {
  const shiftedData = data << getDegree(generator);
  return shiftedData | computeRemainder(shiftedData, generator);
}

export function appendEvenParity(codeword) {
  return (codeword << 1) | (countSetBits(codeword) & 1);
}

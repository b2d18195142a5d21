// The 16-bit arithmetic of GSM 06.10. Fractions have 15 bits.

export function saturate(value) {
  if (value > 32767) {
    return 32767;
  }
  return value < -32768 ? -32768 : value;
}

export function multiply(first, second) {
  return (first * second) >> 15;
}

export function multiplyRounded(first, second) {
  return (first * second + 16384) >> 15;
}

/** Returns the left shift that brings a positive 32-bit `value` to full scale. */
export function getNormalizationShift(value) {
  return Math.clz32(value) - 1;
}

/** Returns the largest absolute value of `samples`, saturated. */
export function findPeak(samples) {
  return saturate(
    Math.max(Math.max.apply(null, samples), -Math.min.apply(null, samples)),
  );
}

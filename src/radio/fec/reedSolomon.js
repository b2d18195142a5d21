// The Reed-Solomon (12,9) code of DMR (ETSI TS 102 361-1, annex B).

const FIELD_POLYNOMIAL = 0x11d;
/** The generator polynomial's coefficients after the leading 1. */
const GENERATOR = [14, 56, 64];

function multiplyInField(multiplicand, multiplier) {
  let product = 0;
  for (let bit = 7; bit >= 0; bit--) {
    product = (product << 1) ^ (product & 0x80 ? FIELD_POLYNOMIAL : 0);
    if (multiplier & (1 << bit)) {
      product ^= multiplicand;
    }
  }
  return product;
}

/** Returns the three parity bytes of `bytes`. */
export function computeReedSolomonParity(bytes) {
  return bytes.reduce(
    ([leading, ...rest], byte) =>
      GENERATOR.map(
        (coefficient, index) =>
          (rest[index] ?? 0) ^ multiplyInField(leading ^ byte, coefficient),
      ),
    [0, 0, 0],
  );
}

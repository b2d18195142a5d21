import fc from 'fast-check';
import {
  decodeGolay23,
  decodeGolay24,
  encodeGolay23,
  encodeGolay24,
} from '../../../../src/radio/fec/golay';

/** Calls `check(data, errorPattern)` for random data and `errorCount` wrong bits. */
function checkWithErrors({bitCount, errorCount}, check) {
  const errorPatterns = fc
    .uniqueArray(fc.nat(bitCount - 1), {
      minLength: errorCount,
      maxLength: errorCount,
    })
    .map(bits => bits.reduce((pattern, bit) => pattern | (1 << bit), 0));
  fc.assert(fc.property(fc.nat(0xfff), errorPatterns, check), {seed: 1});
}

test('the codeword of 1 is the generator polynomial, with even parity if extended', () => {
  expect([encodeGolay23(1), encodeGolay24(1)]).toEqual([0xc75, 0x18eb]);
});

test.each([0, 1, 2, 3])('Golay(23,12) corrects %d errors', errorCount => {
  checkWithErrors({bitCount: 23, errorCount}, (data, errorPattern) => {
    expect(decodeGolay23(encodeGolay23(data) ^ errorPattern)).toEqual({
      data,
      errorCount,
    });
  });
});

test.each([0, 1, 2, 3])('Golay(24,12) corrects %d errors', errorCount => {
  checkWithErrors({bitCount: 24, errorCount}, (data, errorPattern) => {
    expect(decodeGolay24(encodeGolay24(data) ^ errorPattern)).toEqual({
      data,
      errorCount,
      isValid: true,
    });
  });
});

test('Golay(24,12) detects 4 errors', () => {
  checkWithErrors({bitCount: 24, errorCount: 4}, (data, errorPattern) => {
    expect(decodeGolay24(encodeGolay24(data) ^ errorPattern).isValid).toBe(
      false,
    );
  });
});

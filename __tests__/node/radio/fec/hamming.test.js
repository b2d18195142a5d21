import {createHammingCode} from '../../../../src/radio/fec/hamming';

const code = createHammingCode(11, [0x7f0, 0x78e, 0x66d, 0x55b]);

test('appends one parity bit per mask', () => {
  expect(code.encode(0b1)).toBe(0b10011);
});

test('corrects an error in any position', () => {
  const results = Array.from({length: 15}, (_, bit) =>
    code.decode(code.encode(0x5a3) ^ (1 << bit)),
  );

  expect(results).toEqual(
    Array(15).fill({data: 0x5a3, errorCount: 1, isValid: true}),
  );
});

test('an extended code detects two errors', () => {
  const extendedCode = createHammingCode(4, [0b1101, 0b1011, 0b0111, 0b1110]);

  expect(
    extendedCode.decode(extendedCode.encode(0b1001) ^ 0b10010000).isValid,
  ).toBe(false);
});

import {
  countSetBits,
  gatherBits,
  packFields,
  readBits,
  scatterBits,
  unpackFields,
  writeBits,
} from '../../../../src/radio/fec/bits';

test('readBits reads 32 unaligned bits as an unsigned number', () => {
  expect(readBits([0x0f, 0xed, 0xcb, 0xa9, 0x80], 4, 32)).toBe(0xfedcba98);
});

test('writeBits replaces only its own field', () => {
  const bytes = Uint8Array.of(0xff, 0xff);

  writeBits(bytes, 6, 4, 0b0110);

  expect([...bytes]).toEqual([0b11111101, 0b10111111]);
});

test('gatherBits reads bits in the listed order', () => {
  expect(gatherBits([0x80, 0x01], [15, 0, 7])).toBe(0b110);
});

test('scatterBits writes bits in the listed order', () => {
  const bytes = new Uint8Array(2);

  scatterBits(bytes, [15, 0, 7], 0b110);

  expect([...bytes]).toEqual([0x80, 0x01]);
});

test('packFields pads the last byte with zeros', () => {
  expect([...packFields([0b101, 0xff], [3, 8])]).toEqual([
    0b10111111, 0b11100000,
  ]);
});

test.each([1, 7])(
  'a 25-bit field survives packing at bit offset %d',
  offset => {
    const values = [];

    unpackFields(
      packFields([1, 0x1abcdef], [offset, 25]),
      [offset, 25],
      values,
    );

    expect(values).toEqual([1, 0x1abcdef]);
  },
);

test('countSetBits counts all 32 bits', () => {
  expect([0, 0b1011, 0xffffffff].map(countSetBits)).toEqual([0, 3, 32]);
});

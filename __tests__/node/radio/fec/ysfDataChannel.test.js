import fc from 'fast-check';
import {readBit, writeBit} from '../../../../src/radio/fec/bits';
import {
  decodeDataChannel,
  decodeFich,
  encodeDataChannel,
  encodeFich,
} from '../../../../src/radio/fec/ysfDataChannel';

describe.each([
  ['FICH', 4, encodeFich, decodeFich],
  ['short data channel', 10, encodeDataChannel, decodeDataChannel],
  ['long data channel', 20, encodeDataChannel, decodeDataChannel],
])('%s', (name, length, encode, decode) => {
  test('corrects any three errors', () => {
    const dataArbitrary = fc.uint8Array({minLength: length, maxLength: length});

    fc.assert(
      fc.property(
        dataArbitrary,
        fc.array(fc.nat(199), {maxLength: 3}),
        (data, bitIndices) => {
          const encoded = encode(data);
          bitIndices.forEach(index =>
            writeBit(encoded, index, !readBit(encoded, index)),
          );

          expect(decode(encoded)).toEqual(data);
        },
      ),
      {seed: 17},
    );
  });

  test('rejects noise', () => {
    const noise = encode(new Uint8Array(length)).map((_, index) => 37 * index);

    expect(decode(noise)).toBeNull();
  });
});

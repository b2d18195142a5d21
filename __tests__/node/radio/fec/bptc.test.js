import {readBit, writeBit} from '../../../../src/radio/fec/bits';
import {
  decodeEmbeddedBptc,
  encodeEmbeddedBptc,
} from '../../../../src/radio/fec/bptc';

const LINK_CONTROL = Uint8Array.of(0, 0, 0, 0, 0, 0x5b, 0x12, 0xd6, 0x87);

function decodeWithErrors(bitIndices) {
  const encoded = encodeEmbeddedBptc(LINK_CONTROL);
  bitIndices.forEach(index =>
    writeBit(encoded, index, !readBit(encoded, index)),
  );
  return decodeEmbeddedBptc(encoded);
}

test('the embedded code corrects any single error', () => {
  for (let bitIndex = 0; bitIndex < 128; bitIndex++) {
    expect(decodeWithErrors([bitIndex])).toEqual(LINK_CONTROL);
  }
});

test('the embedded code rejects two errors in one row', () => {
  expect(decodeWithErrors([0, 8])).toBeNull();
});

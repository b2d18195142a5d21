// Bit 0 is the most significant bit of the first byte.

export function readBit(bytes, bitIndex) {
  return (bytes[bitIndex >> 3] >> (7 - (bitIndex & 7))) & 1;
}

export function writeBit(bytes, bitIndex, bit) {
  const mask = 0x80 >> (bitIndex & 7);
  if (bit) {
    bytes[bitIndex >> 3] |= mask;
  } else {
    bytes[bitIndex >> 3] &= ~mask;
  }
}

/** Reads an unsigned big-endian field of at most 32 bits. */
export function readBits(bytes, bitOffset, bitCount) {
  let value = 0;
  for (let index = bitOffset; index < bitOffset + bitCount; index++) {
    value = (value << 1) | readBit(bytes, index);
  }
  return value >>> 0;
}

/** Writes the low `bitCount` bits of `value`, most significant first. */
export function writeBits(bytes, bitOffset, bitCount, value) {
  for (let index = 0; index < bitCount; index++) {
    writeBit(bytes, bitOffset + index, (value >>> (bitCount - 1 - index)) & 1);
  }
}

export function copyBits(source, sourceBit, target, targetBit, bitCount) {
  for (let index = 0; index < bitCount; index++) {
    writeBit(target, targetBit + index, readBit(source, sourceBit + index));
  }
}

/** Reads a field whose bits, most significant first, are at `bitIndices`. */
export function gatherBits(bytes, bitIndices) {
  let value = 0;
  for (let index = 0; index < bitIndices.length; index++) {
    value = (value << 1) | readBit(bytes, bitIndices[index]);
  }
  return value >>> 0;
}

/** The inverse of gatherBits. */
export function scatterBits(bytes, bitIndices, value) {
  const bitCount = bitIndices.length;
  for (let index = 0; index < bitCount; index++) {
    writeBit(bytes, bitIndices[index], (value >>> (bitCount - 1 - index)) & 1);
  }
}

/** Concatenates fields of at most 25 bits, and pads the last byte with zeros. */
export function packFields(values, widths) {
  const bytes = [];
  let accumulator = 0;
  let bitCount = 0;
  for (let index = 0; index < widths.length; index++) {
    accumulator = (accumulator << widths[index]) | values[index];
    for (bitCount += widths[index]; bitCount >= 8; bitCount -= 8) {
      bytes.push((accumulator >> (bitCount - 8)) & 0xff);
    }
  }
  if (bitCount > 0) {
    bytes.push((accumulator << (8 - bitCount)) & 0xff);
  }
  return new Uint8Array(bytes);
}

/** The inverse of packFields; writes the fields to `values`. */
export function unpackFields(bytes, widths, values) {
  let accumulator = 0;
  let bitCount = 0;
  let byteIndex = 0;
  for (let index = 0; index < widths.length; index++) {
    const width = widths[index];
    for (; bitCount < width; bitCount += 8) {
      accumulator = (accumulator << 8) | bytes[byteIndex++];
    }
    bitCount -= width;
    values[index] = (accumulator >> bitCount) & ((1 << width) - 1);
  }
}

export function countSetBits(value) {
  let count = 0;
  for (let remainder = value; remainder !== 0; remainder &= remainder - 1) {
    count++;
  }
  return count;
}

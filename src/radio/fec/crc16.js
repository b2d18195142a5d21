const TABLE_LENGTH = 256;

function computeTableEntry(byte, polynomial, isReflected) {
  let crc = isReflected ? byte : byte << 8;
  for (let bit = 0; bit < 8; bit++) {
    const hasCarry = crc & (isReflected ? 0x0001 : 0x8000);
    crc = (isReflected ? crc >> 1 : crc << 1) ^ (hasCarry ? polynomial : 0);
  }
  return crc;
}

/**
 * Returns a function from bytes to their CRC. With `isReflected`, bits are taken
 * least significant first and `polynomial` is given in reversed form.
 */
export function createCrc16({
  polynomial,
  initialValue,
  isReflected = false,
  finalXor = 0,
}) {
  const table = new Uint16Array(TABLE_LENGTH).map((_, byte) =>
    computeTableEntry(byte, polynomial, isReflected),
  );

  return bytes => {
    let crc = initialValue;
    for (let index = 0; index < bytes.length; index++) {
      crc = isReflected
        ? (crc >> 8) ^ table[(crc ^ bytes[index]) & 0xff]
        : ((crc << 8) & 0xffff) ^ table[(crc >> 8) ^ bytes[index]];
    }
    return crc ^ finalXor;
  };
}

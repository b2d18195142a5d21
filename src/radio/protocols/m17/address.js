// An address is a 48-bit base-40 number, first character least significant.

export const ADDRESS_LENGTH = 6;
export const MAX_ADDRESS_CHARACTERS = 9;
export const BROADCAST_ADDRESS = '@ALL';
const ALPHABET = ' ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789-/.';
const RADIX = ALPHABET.length;
const HASH_PREFIX_VALUE = 262144000000000; // 40 to the power of 9
const BROADCAST_VALUE = 0xffffffffffff;

function encodeText(text) {
  const digits = [...text].map(character => ALPHABET.indexOf(character));
  if (digits.length > MAX_ADDRESS_CHARACTERS || digits.includes(-1)) {
    throw new RangeError(`"${text}" is not an M17 address`);
  }
  return digits.reduceRight((value, digit) => value * RADIX + digit, 0);
}

function decodeText(value) {
  let text = '';
  for (let rest = value; rest > 0; rest = Math.floor(rest / RADIX)) {
    text += ALPHABET[rest % RADIX];
  }
  return text;
}

function encodeAddress(text) {
  if (text === BROADCAST_ADDRESS) {
    return BROADCAST_VALUE;
  }
  return text.startsWith('#')
    ? HASH_PREFIX_VALUE + encodeText(text.slice(1))
    : encodeText(text);
}

export function writeAddress(packet, offset, text) {
  packet.writeUIntBE(encodeAddress(text), offset, ADDRESS_LENGTH);
}

export function readAddress(packet, offset) {
  const value = packet.readUIntBE(offset, ADDRESS_LENGTH);
  if (value === BROADCAST_VALUE) {
    return BROADCAST_ADDRESS;
  }
  return value >= HASH_PREFIX_VALUE
    ? `#${decodeText(value - HASH_PREFIX_VALUE)}`
    : decodeText(value);
}

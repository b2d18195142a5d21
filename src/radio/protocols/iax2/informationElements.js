import {Buffer} from 'buffer';

const HEADER_LENGTH = 2;
const MAX_VALUE_LENGTH = 255;

/** An element with a `byteCount` is an unsigned integer; any other is text. */
const ELEMENTS = [
  // RFC 5456 requires the version to come first.
  {name: 'version', id: 11, byteCount: 2},
  {name: 'calledNumber', id: 1},
  {name: 'callingNumber', id: 2},
  {name: 'callingName', id: 4},
  {name: 'username', id: 6},
  {name: 'format', id: 9, byteCount: 4},
  {name: 'capability', id: 8, byteCount: 4},
  {name: 'authMethods', id: 14, byteCount: 2},
  {name: 'challenge', id: 15},
  {name: 'md5Result', id: 16},
  {name: 'cause', id: 22},
  {name: 'causeCode', id: 42, byteCount: 1},
  // Opaque, and returned byte for byte.
  {name: 'callToken', id: 54, encoding: 'latin1'},
];

function encodeValue({name, byteCount, encoding}, value) {
  if (byteCount) {
    const bytes = Buffer.alloc(byteCount);
    bytes.writeUIntBE(value, 0, byteCount);
    return bytes;
  }
  const bytes = Buffer.from(value, encoding);
  if (bytes.length > MAX_VALUE_LENGTH) {
    throw new RangeError(`${name} exceeds ${MAX_VALUE_LENGTH} bytes`);
  }
  return bytes;
}

/** `values` maps element names to values. */
export function buildElements(values) {
  const parts = ELEMENTS.filter(({name}) => name in values).flatMap(element => {
    const bytes = encodeValue(element, values[element.name]);
    return [Buffer.from([element.id, bytes.length]), bytes];
  });
  return Buffer.concat(parts);
}

/** Skips elements that are unknown, truncated or of the wrong length. */
export function parseElements(payload) {
  const values = {};
  let offset = 0;
  while (offset + HEADER_LENGTH <= payload.length) {
    const [id, length] = [payload[offset], payload[offset + 1]];
    const valueOffset = offset + HEADER_LENGTH;
    offset = valueOffset + length;
    const element = ELEMENTS.find(candidate => candidate.id === id);
    if (!element || offset > payload.length) {
      continue;
    }
    if (!element.byteCount) {
      values[element.name] = payload.toString(
        element.encoding,
        valueOffset,
        offset,
      );
    } else if (element.byteCount === length) {
      values[element.name] = payload.readUIntBE(valueOffset, length);
    }
  }
  return values;
}

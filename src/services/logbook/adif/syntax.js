import {Buffer} from 'buffer';

export const MAX_TAG_LENGTH = 128;

/** One character for each byte, so that text offsets are byte offsets. */
export function decodeLatin1(bytes, start, end) {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
    'latin1',
    start,
    end,
  );
}

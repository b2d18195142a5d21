// ADIF allows only ASCII, so loggers disagree on what the length of a UTF-8
// value counts, and one file can mix conventions.

import {decodeLatin1, MAX_TAG_LENGTH} from './syntax';

const CARRIAGE_RETURN = 0x0d;
const TAG_SOURCE = '<(?:eo[rh]|[\\w -]+:\\d+(?::\\w*)?)>';
const BOUNDARY_PATTERN = new RegExp(
  `^[ \\t\\r\\n]*(?:${TAG_SOURCE}|//|$)`,
  'i',
);
const TAG_PATTERN = new RegExp(TAG_SOURCE, 'i');
const WORD_PATTERN = /^(?:\/?[\w\x80-\xff])*/;

const countCodePoints = byte => ((byte & 0xc0) === 0x80 ? 0 : 1);
const countUtf16Units = byte => (byte >= 0xf0 ? 2 : countCodePoints(byte));
// For a file whose line endings became CRLF after it was written.
const countWithoutCarriageReturns = byte =>
  byte === CARRIAGE_RETURN ? 0 : countCodePoints(byte);

const UNIT_COUNTERS = [
  countUtf16Units,
  countCodePoints,
  countWithoutCarriageReturns,
];

function skipUnits(bytes, start, unitCount, countUnits) {
  let position = start;
  let remainingCount = unitCount;
  while (
    position < bytes.length &&
    countUnits(bytes[position]) <= remainingCount
  ) {
    remainingCount -= countUnits(bytes[position]);
    position += 1;
  }
  return position;
}

const isBoundary = (bytes, position) =>
  BOUNDARY_PATTERN.test(
    decodeLatin1(bytes, position, position + MAX_TAG_LENGTH),
  );

/** A wrong length must neither include the following tags nor cut a word in two. */
function correctValueEnd(bytes, start, declaredLength) {
  const text = decodeLatin1(
    bytes,
    start,
    start + declaredLength + MAX_TAG_LENGTH,
  );
  const tagIndex = text.search(TAG_PATTERN);
  if (tagIndex >= 0 && tagIndex < declaredLength) {
    return start + tagIndex;
  }
  const [restOfWord] = WORD_PATTERN.exec(text.slice(declaredLength));
  return start + declaredLength + restOfWord.length;
}

/**
 * Returns the offset at which the value at `start` ends: the first reading of
 * `declaredLength` that is followed by a tag, a comment or the end of the file.
 * The offset is beyond `bytes` if the file ends inside the value.
 */
export function findValueEnd(bytes, start, declaredLength) {
  const byteEnd = start + declaredLength;
  if (byteEnd > bytes.length) {
    return correctValueEnd(bytes, start, declaredLength);
  }
  if (isBoundary(bytes, byteEnd)) {
    return byteEnd;
  }
  const ends = UNIT_COUNTERS.map(countUnits =>
    skipUnits(bytes, start, declaredLength, countUnits),
  );
  return (
    ends.find(end => isBoundary(bytes, end)) ??
    correctValueEnd(bytes, start, declaredLength)
  );
}

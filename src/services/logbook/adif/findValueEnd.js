// ADIF allows only ASCII, so loggers disagree on what the length of a UTF-8
// value counts, and one file can mix conventions.

import {decodeLatin1, MAX_TAG_LENGTH} from './syntax';

const CARRIAGE_RETURN = 0x0d;
const TAG_SOURCE = '<(?:eo[rh]|[\\w -]+:\\d+(?::\\w*)?)>';
const BOUNDARY_PATTERN = new RegExp(
  `^[ \\t\\r\\n]*(?:${TAG_SOURCE}|//|$)`,
  'i',
);
const LEADING_TAG_PATTERN = new RegExp(`^${TAG_SOURCE}`, 'i');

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

const matchesAt = (pattern, bytes, position) =>
  pattern.test(decodeLatin1(bytes, position, position + MAX_TAG_LENGTH));

/** A length that is too large must not swallow the start of the next tag. */
function excludePartialTag(bytes, start, end) {
  const searchStart = Math.max(start, end - MAX_TAG_LENGTH);
  const text = decodeLatin1(bytes, searchStart, end);
  const index = text.lastIndexOf('<');
  const isInsideTag =
    index > text.lastIndexOf('>') &&
    matchesAt(LEADING_TAG_PATTERN, bytes, searchStart + index);
  return isInsideTag ? searchStart + index : end;
}

/**
 * Returns the offset at which the value at `start` ends: the first reading of
 * `declaredLength` that is followed by a tag, a comment or the end of the file.
 */
export function findValueEnd(bytes, start, declaredLength) {
  const byteEnd = start + declaredLength;
  if (matchesAt(BOUNDARY_PATTERN, bytes, byteEnd)) {
    return byteEnd;
  }
  const ends = UNIT_COUNTERS.map(countUnits =>
    skipUnits(bytes, start, declaredLength, countUnits),
  );
  return (
    ends.find(end => matchesAt(BOUNDARY_PATTERN, bytes, end)) ??
    excludePartialTag(bytes, start, byteEnd)
  );
}

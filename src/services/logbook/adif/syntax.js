export const MAX_TAG_LENGTH = 128;

const TAG_PATTERN =
  /^\s*([^\s:<>,{}][^:<>,{}]*?)\s*(?::\s*(\d{1,7})\s*(?::\s*\w*\s*)?)?$/;

/** One character for each byte, so that text offsets are byte offsets. */
export function decodeLatin1(bytes, start, end) {
  return String.fromCharCode.apply(null, bytes.subarray(start, end));
}

/**
 * Parses the text between < and >. `length` is undefined for a marker such as
 * EOR. Returns null if the text is not a tag.
 */
export function parseTag(text) {
  const match = text.length <= MAX_TAG_LENGTH - 2 && TAG_PATTERN.exec(text);
  return match
    ? {name: match[1].toUpperCase(), length: match[2] && Number(match[2])}
    : null;
}

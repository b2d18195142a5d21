import {decodeLatin1, MAX_TAG_LENGTH} from './syntax';

const TAG_PATTERN =
  /^\s*([^\s:,{}][^:,{}]*?)\s*(?::\s*(\d{1,7})\s*(?::\s*\w*\s*)?)?$/;
const MAX_NODE_COUNT = 4096;
const BITS_PER_BYTE = 8;
// Not shared with the reader: an imported constant costs a property read for each byte.
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;

function parseTag(text) {
  const match = TAG_PATTERN.exec(text);
  return (
    match && {
      name: match[1].toUpperCase(),
      valueLength: match[2] && Number(match[2]),
      tagLength: text.length + 2,
    }
  );
}

/**
 * Returns `scanTag(offset)`, which gives the tag whose < is at `offset` in
 * `bytes`, or null if that is free text. A marker such as EOR has no
 * `valueLength`. A log repeats a few hundred distinct tags, so each is parsed
 * once and then recognized by a trie over its bytes, without allocating.
 */
export function createTagScanner(bytes) {
  const childNodes = new Uint16Array(MAX_NODE_COUNT << BITS_PER_BYTE);
  const tagsByNode = [undefined];

  return function scanTag(offset) {
    if (tagsByNode.length > MAX_NODE_COUNT - MAX_TAG_LENGTH) {
      childNodes.fill(0);
      tagsByNode.length = 1;
    }
    const limit = offset + MAX_TAG_LENGTH;
    let node = 0;
    for (let index = offset + 1; index < limit; index++) {
      const byte = bytes[index];
      if (byte === GREATER_THAN) {
        return (tagsByNode[node] ??= parseTag(
          decodeLatin1(bytes, offset + 1, index),
        ));
      }
      if (byte === LESS_THAN || byte === undefined) {
        return null;
      }
      node = childNodes[(node << BITS_PER_BYTE) | byte] ||=
        tagsByNode.push(undefined) - 1;
    }
    return null;
  };
}

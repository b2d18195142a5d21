import {Buffer} from 'buffer';
import {findValueEnd} from './findValueEnd';
import {decodeLatin1, MAX_TAG_LENGTH, parseTag} from './syntax';

const CHUNK_LENGTH = 8192;
const MAX_VALUE_LENGTH = 30_000;
const MAX_CACHED_TAG_COUNT = 5000;
const SPACE = 0x20;
const LESS_THAN = 0x3c;
const NON_ASCII_PATTERN = /[\x80-\xff]/g;

function findNonAscii(text, startIndex) {
  NON_ASCII_PATTERN.lastIndex = startIndex;
  return NON_ASCII_PATTERN.exec(text)?.index ?? text.length;
}

const createRecord = () => ({
  fields: {},
  isComplete: false,
  hasUnreadableText: false,
  hasOversizedValue: false,
});

/**
 * Reads ADI `bytes` one chunk at a time and calls `onRecord` for each record.
 * Its `fields` maps upper-case names to non-empty values, and `isComplete` is
 * false if its EOR is missing.
 */
export function createAdifReader(bytes, onRecord) {
  // A log repeats a few hundred distinct tags.
  const tagsByText = new Map();
  let position = 0;
  let record = createRecord();
  let hasAdifSyntax = false;

  function getTag(text) {
    let tag = tagsByText.get(text);
    if (!tag) {
      tag = parseTag(text);
      if (tag && tagsByText.size < MAX_CACHED_TAG_COUNT) {
        tagsByText.set(text, tag);
      }
    }
    return tag;
  }

  function endRecord(isComplete) {
    record.isComplete = isComplete;
    onRecord(record);
    record = createRecord();
  }

  function handleMarker(name) {
    if (name === 'EOR') {
      endRecord(true);
    } else if (name === 'EOH') {
      hasAdifSyntax = true;
      record = createRecord();
    }
  }

  function addField(name, value) {
    hasAdifSyntax = true;
    // A second callsign means a lost EOR; merging would mix two contacts.
    if (name === 'CALL' && record.fields.CALL && record.fields.CALL !== value) {
      endRecord(false);
    }
    if (value !== '') {
      record.fields[name] = value;
    }
  }

  /** Reads a value that is not ASCII, has a wrong length or crosses chunks. Returns its end offset. */
  function readIrregularField({name, length}, start) {
    if (length > MAX_VALUE_LENGTH || start + length > bytes.length) {
      record.hasOversizedValue = true;
      return start;
    }
    const end = findValueEnd(bytes, start, length);
    const value = Buffer.from(bytes.subarray(start, end)).toString('utf8');
    record.hasUnreadableText ||= value.includes('\ufffd');
    addField(name, value);
    return end;
  }

  /** Returns the index in `text` after the last whole tag or value. */
  function readTags(text) {
    let index = 0;
    let asciiEnd = -1;
    for (;;) {
      const tagStart = text.indexOf('<', index);
      const tagEnd = tagStart < 0 ? -1 : text.indexOf('>', tagStart);
      if (tagEnd < 0) {
        return index;
      }
      const tag = getTag(text.slice(tagStart + 1, tagEnd));
      index = tagEnd + 1;
      if (!tag) {
        // Free text can hold a < of its own before the next tag.
        index = Math.max(text.lastIndexOf('<', tagEnd), tagStart + 1);
      } else if (tag.length === undefined) {
        handleMarker(tag.name);
      } else {
        if (asciiEnd < index) {
          asciiEnd = findNonAscii(text, index);
        }
        const valueEnd = index + tag.length;
        const nextCode = valueEnd < asciiEnd ? text.charCodeAt(valueEnd) : NaN;
        if (nextCode <= SPACE || nextCode === LESS_THAN) {
          addField(tag.name, text.slice(index, valueEnd));
          index = valueEnd;
        } else {
          index = readIrregularField(tag, position + index) - position;
        }
      }
    }
  }

  return {
    hasAdifSyntax: () => hasAdifSyntax,
    isDone: () => position >= bytes.length,
    getProgress: () => position / bytes.length,

    readChunk() {
      const isLastChunk = position + CHUNK_LENGTH >= bytes.length;
      const readLength = readTags(
        decodeLatin1(bytes, position, position + CHUNK_LENGTH),
      );
      // The overlap lets the next chunk see a tag that this one cut.
      position = isLastChunk
        ? bytes.length
        : position + Math.max(readLength, CHUNK_LENGTH - MAX_TAG_LENGTH);
      if (
        position >= bytes.length &&
        (record.fields.CALL || record.fields.QSO_DATE)
      ) {
        endRecord(false);
      }
    },
  };
}

import {Buffer} from 'buffer';
import {createTagScanner} from './createTagScanner';
import {findValueEnd} from './findValueEnd';
import {decodeLatin1} from './syntax';

const CHUNK_LENGTH = 8192;
const MAX_VALUE_LENGTH = 30_000;
const SPACE = 0x20;
const LESS_THAN = 0x3c;
const NON_ASCII_PATTERN = /[\x80-\xff]/g;

function findNonAscii(text, startIndex) {
  NON_ASCII_PATTERN.lastIndex = startIndex;
  return NON_ASCII_PATTERN.exec(text)?.index ?? text.length;
}

const isSeparator = byte => byte <= SPACE || byte === LESS_THAN;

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
  const scanTag = createTagScanner(bytes);
  let position = 0;
  let record = createRecord();
  let hasAdifSyntax = false;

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
  function readIrregularField({name, valueLength}, start) {
    if (valueLength > MAX_VALUE_LENGTH || start + valueLength > bytes.length) {
      record.hasOversizedValue = true;
      return start;
    }
    const end = findValueEnd(bytes, start, valueLength);
    const value = Buffer.from(bytes.subarray(start, end)).toString('utf8');
    record.hasUnreadableText ||= value.includes('\ufffd');
    addField(name, value);
    return end;
  }

  /** Reads the tags that start in `text`, the chunk at `chunkStart`. Returns the offset after them. */
  function readTags(text, chunkStart) {
    let index = 0;
    let asciiEnd = -1;
    while (index < text.length) {
      const tag =
        bytes[chunkStart + index] === LESS_THAN
          ? scanTag(chunkStart + index)
          : null;
      if (tag === null) {
        index += 1;
        continue;
      }
      index += tag.tagLength;
      if (tag.valueLength === undefined) {
        handleMarker(tag.name);
        continue;
      }
      if (asciiEnd < index) {
        asciiEnd = findNonAscii(text, index);
      }
      const valueEnd = index + tag.valueLength;
      if (valueEnd < asciiEnd && isSeparator(bytes[chunkStart + valueEnd])) {
        addField(tag.name, text.slice(index, valueEnd));
        index = valueEnd;
      } else {
        index = readIrregularField(tag, chunkStart + index) - chunkStart;
      }
    }
    return chunkStart + index;
  }

  return {
    hasAdifSyntax: () => hasAdifSyntax,
    isDone: () => position >= bytes.length,
    getProgress: () => position / bytes.length,

    readChunk() {
      position = readTags(
        decodeLatin1(bytes, position, position + CHUNK_LENGTH),
        position,
      );
      if (
        position >= bytes.length &&
        (record.fields.CALL || record.fields.QSO_DATE)
      ) {
        endRecord(false);
      }
    },
  };
}

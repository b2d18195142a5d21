import {Buffer} from 'buffer';
import {createTagScanner} from './createTagScanner';
import {findValueEnd} from './findValueEnd';
import {decodeLatin1, MAX_TAG_LENGTH} from './syntax';

const CHUNK_LENGTH = 8192;
const MAX_VALUE_LENGTH = 30_000;
const SPACE = 0x20;
const LESS_THAN = 0x3c;
const NON_ASCII_PATTERN = /[\x80-\xff]/g;
// The file ends inside a tag, or a wrong length made its last EOR part of a value.
const DAMAGED_END_PATTERN = /<[^>]*$|<eor>\s*$/i;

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
 * false if a part of it may be missing.
 */
export function createAdifReader(bytes, onRecord) {
  const scanTag = createTagScanner(bytes);
  let position = 0;
  let record = createRecord();
  let hasAdifSyntax = false;
  let endsInsideValue = false;

  function endRecord(isComplete) {
    record.isComplete = isComplete;
    onRecord(record);
    record = createRecord();
  }

  /** The last record may lack its EOR if it ends after a whole field and identifies a contact. */
  function endFile() {
    const {CALL, QSO_DATE, TIME_ON, MODE} = record.fields;
    if (CALL || QSO_DATE) {
      const tail = decodeLatin1(
        bytes,
        Math.max(0, bytes.length - MAX_TAG_LENGTH),
      );
      const isTruncated = endsInsideValue || DAMAGED_END_PATTERN.test(tail);
      endRecord(!isTruncated && Boolean(CALL && QSO_DATE && TIME_ON && MODE));
    }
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
    if (valueLength > MAX_VALUE_LENGTH) {
      record.hasOversizedValue = true;
      return start;
    }
    const end = findValueEnd(bytes, start, valueLength);
    endsInsideValue = end > bytes.length;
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
      if (position >= bytes.length) {
        endFile();
      }
    },
  };
}

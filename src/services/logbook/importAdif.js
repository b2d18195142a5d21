import {CodedError} from '../../utils/CodedError';
import {createScheduler} from '../../utils/createScheduler';
import {forEachBatch} from '../../utils/forEachBatch';
import {formatCallsign} from '../../utils/schemas';
import {ErrorCode} from '../constants';
import {convertRecordToContact} from './adif/convertRecordToContact';
import {createAdifReader} from './adif/createAdifReader';
import {completeContact} from './completeContact';
import {createDuplicateIndex} from './createDuplicateIndex';

const MAX_FILE_SIZE = 50 * 1024 * 1024;
const INDEX_BATCH_SIZE = 500;
const UTF16_BYTE_ORDER_MARKS = [0xfffe, 0xfeff];

export function assertImportableSize(size) {
  if (size > MAX_FILE_SIZE) {
    throw new CodedError(
      ErrorCode.FILE_TOO_LARGE,
      `The file has ${size} bytes; the limit is ${MAX_FILE_SIZE}`,
    );
  }
}

export function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw new CodedError(ErrorCode.CANCELLED, 'The import was cancelled');
  }
}

function createFormatError(bytes) {
  return UTF16_BYTE_ORDER_MARKS.includes((bytes[0] << 8) | bytes[1])
    ? new CodedError(
        ErrorCode.UTF16_FILE,
        'The file is UTF-16; ADIF must be saved as UTF-8',
      )
    : new CodedError(
        ErrorCode.NOT_ADIF,
        'The file has no ADIF field and no ADIF header',
      );
}

/** `qsoStart` may be epoch milliseconds, a Date or ISO 8601 text. */
function getIdentifyingFields({callsign, qsoStart, mode}) {
  return {
    callsign: formatCallsign(callsign),
    qsoStart: new Date(qsoStart).getTime(),
    mode,
  };
}

/**
 * Reads the ADI file `bytes` into new contacts, without saving them.
 * `onProgress` receives a fraction, `signal` cancels, and `homeGrid` gives the
 * distance of records without MY_GRIDSQUARE. `skipReasons` counts the skipped
 * records by SkipReason, and `unreadableCount` the contacts with text that is
 * not UTF-8.
 */
export async function importAdif({
  bytes,
  existingContacts = [],
  onProgress,
  signal,
  homeGrid,
  scheduler = createScheduler(),
}) {
  assertImportableSize(bytes.length);
  const result = {
    contacts: [],
    skippedCount: 0,
    duplicateCount: 0,
    skipReasons: {},
    unreadableCount: 0,
  };
  const duplicateIndex = createDuplicateIndex();
  await forEachBatch(
    existingContacts,
    {batchSize: INDEX_BATCH_SIZE, scheduler},
    batch =>
      batch
        .filter(contact => !contact.deleted)
        .map(getIdentifyingFields)
        .forEach(duplicateIndex.add),
  );

  function handleRecord(record) {
    const {contactFields, skipReason} = convertRecordToContact(record);
    if (skipReason) {
      result.skippedCount += 1;
      result.skipReasons[skipReason] =
        (result.skipReasons[skipReason] ?? 0) + 1;
    } else if (duplicateIndex.hasDuplicate(contactFields)) {
      result.duplicateCount += 1;
    } else {
      const contact = completeContact(contactFields, homeGrid);
      duplicateIndex.add(contact);
      result.contacts.push(contact);
      result.unreadableCount += Number(record.hasUnreadableText);
    }
  }

  const reader = createAdifReader(bytes, handleRecord);
  while (!reader.isDone()) {
    assertNotCancelled(signal);
    reader.readChunk();
    if (!reader.isDone() && scheduler.shouldYield()) {
      onProgress?.(reader.getProgress());
      await scheduler.yieldThread();
    }
  }
  if (!reader.hasAdifSyntax()) {
    throw createFormatError(bytes);
  }
  onProgress?.(1);
  return result;
}

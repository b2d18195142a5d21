import moment from 'moment';
import {forEachBatch} from '../../utils/forEachBatch';
import {getUserPath, throwStorageError} from '../storage/userStorage';
import {formatAdifHeader, formatAdifRecord} from './adif/formatAdif';
import {
  assertImportableSize,
  assertNotCancelled,
  importAdif,
} from './importAdif';

// File bytes cross to and from native code as Base64, which is converted in one step.
const READ_LENGTH = 64 * 1024;
const EXPORT_BATCH_SIZE = 25;
// The share of the progress bar at which each phase of an import ends.
const READ_PROGRESS = 0.1;
const PARSE_PROGRESS = 0.7;

/** Moves the logbook to and from ADIF files through the system's picker and share sheet. */
export function createAdifService({
  files,
  scheduler,
  userId,
  logbook,
  getProfile,
}) {
  async function readFile(file, onProgress, signal) {
    const bytes = new Uint8Array(file.size);
    for (let position = 0; position < file.size; position += READ_LENGTH) {
      assertNotCancelled(signal);
      onProgress(position / file.size);
      const length = Math.min(READ_LENGTH, file.size - position);
      bytes.set(
        await file.readBytes(position, length).catch(throwStorageError),
        position,
      );
    }
    return bytes;
  }

  return {
    /** Resolves to null if no file is picked. `signal` has no effect once saving has begun. */
    async importFile({onProgress, signal} = {}) {
      const scaleProgress = (from, to) => fraction =>
        onProgress?.(from + fraction * (to - from));
      const file = await files.pickFile().catch(throwStorageError);
      if (!file) {
        return null;
      }
      assertImportableSize(file.size);
      const {contacts, ...summary} = await importAdif({
        bytes: await readFile(file, scaleProgress(0, READ_PROGRESS), signal),
        existingContacts: await logbook.loadContacts(),
        homeGrid: getProfile().gridSquare,
        onProgress: scaleProgress(READ_PROGRESS, PARSE_PROGRESS),
        signal,
        scheduler,
      });
      assertNotCancelled(signal);
      await logbook.addContacts(contacts, scaleProgress(PARSE_PROGRESS, 1));
      return {fileName: file.name, importedCount: contacts.length, ...summary};
    },

    async exportFile({onProgress} = {}) {
      const contacts = await logbook.loadContacts();
      // Native on the phone, where Buffer encodes in JavaScript.
      const encoder = new TextEncoder();
      const path = getUserPath(userId, 'export.adi');
      await files
        .writeText(path, formatAdifHeader(Date.now()))
        .catch(throwStorageError);
      await forEachBatch(
        contacts,
        {batchSize: EXPORT_BATCH_SIZE, scheduler},
        async (batch, doneCount) => {
          await files
            .appendBytes(
              path,
              encoder.encode(batch.map(formatAdifRecord).join('')),
            )
            .catch(throwStorageError);
          onProgress?.(doneCount / contacts.length);
        },
      );
      await files.shareFile(path, {
        fileName: `overlink-${moment().format('YYYY-MM-DD')}.adi`,
        mimeType: 'application/octet-stream',
      });
      return {contactCount: contacts.length};
    },
  };
}

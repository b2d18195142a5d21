import {CodedError} from '../../utils/CodedError';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {MAX_UPLOAD_BATCH_SIZE} from '../../utils/schemas';
import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {ErrorCode, SecretName, UploadState} from '../constants';
import {formatAdifRecord, getExtraFields} from './adif/formatAdif';

// QRZ derives the band from an imported frequency, which a default would contradict.
const needsDefaultBand = contact =>
  !contact.band && !getExtraFields(contact).FREQ;

/** Uploads contacts to QRZ Logbook through a Cloud Function. */
export function createUploadService({
  collection,
  credentials,
  settings,
  getProfile,
  callFunction,
}) {
  function getUploadOptions(contacts) {
    const apiKey = credentials.getSecret(SecretName.QRZ_KEY);
    const {defaultBand} = settings.values.getValue();
    const {callsign} = getProfile();
    if (!apiKey) {
      throw new CodedError(
        ErrorCode.UPLOAD_KEY_MISSING,
        'No QRZ Logbook key is stored',
      );
    }
    if (!callsign && contacts.some(contact => !contact.stationCallsign)) {
      throw new CodedError(
        ErrorCode.CALLSIGN_MISSING,
        'A contact has no stationCallsign and the profile has no callsign',
      );
    }
    if (!defaultBand && contacts.some(needsDefaultBand)) {
      throw new CodedError(
        ErrorCode.DEFAULT_BAND_MISSING,
        'A contact has no band and defaultBand is not set',
      );
    }
    const formatRecord = contact =>
      formatAdifRecord({
        ...contact,
        band: needsDefaultBand(contact) ? defaultBand : contact.band,
        stationCallsign: contact.stationCallsign ?? callsign,
      });
    return {apiKey, formatRecord};
  }

  /** Resolves to one `{errorMessage, isFatal}` for each contact. */
  async function uploadBatch(contacts, {apiKey, formatRecord}) {
    const records = contacts.map(formatRecord);
    const results = await callFunction('uploadContacts', {apiKey, records});
    const edits = results.flatMap(({errorMessage}, index) => {
      const current = collection.get(contacts[index].id);
      // The result says nothing about a contact that was edited meanwhile.
      if (!current || formatRecord(current) !== records[index]) {
        return [];
      }
      const uploadState = errorMessage
        ? UploadState.FAILED
        : UploadState.UPLOADED;
      return [
        omitEmptyFields({...current, uploadState, uploadError: errorMessage}),
      ];
    });
    await collection.rewriteMany(edits);
    return results;
  }

  const getContacts = ids => ids.map(collection.get).filter(Boolean);

  return {
    /** A cancellation, a refused key or an unreachable QRZ ends the upload after the current batch. */
    async uploadContacts(ids, {onProgress, signal} = {}) {
      await collection.load();
      const options = getUploadOptions(getContacts(ids));
      const summary = {uploadedCount: 0, failedCount: 0, errorMessage: null};
      for (const batchIds of splitIntoBatches(ids, MAX_UPLOAD_BATCH_SIZE)) {
        const contacts = getContacts(batchIds);
        const results =
          contacts.length > 0 ? await uploadBatch(contacts, options) : [];
        for (const {errorMessage} of results) {
          summary[errorMessage ? 'failedCount' : 'uploadedCount'] += 1;
          summary.errorMessage ??= errorMessage;
        }
        onProgress?.({
          doneCount: summary.uploadedCount + summary.failedCount,
          totalCount: ids.length,
        });
        if (signal?.aborted || results.some(result => result.isFatal)) {
          break;
        }
      }
      return summary;
    },
  };
}

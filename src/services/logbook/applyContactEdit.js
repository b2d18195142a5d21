import {MINUTE_MS} from '../../utils/durations';
import {contactSchema} from '../../utils/schemas';
import {UploadState} from '../constants';
import {parseInput} from '../validation/parseInput';
import {getExtraFields} from './adif/formatAdif';
import {completeContact} from './completeContact';

// What identifies a contact in QRZ Logbook.
const IDENTIFYING_FIELDS = ['callsign', 'qsoStart', 'mode', 'band'];

export function createContact(input, {callsign, gridSquare}) {
  return completeContact({
    ...parseInput(contactSchema, input),
    stationCallsign: callsign,
    stationGrid: gridSquare,
    uploadState: UploadState.LOCAL,
  });
}

/** Returns `previous` with the fields of `input`, and with what follows from them brought up to date. */
export function applyContactEdit(previous, input, {gridSquare}) {
  const fields = {
    ...previous,
    ...parseInput(contactSchema, {...previous, ...input}),
  };
  const hasChanged = name =>
    (fields[name] ?? null) !== (previous[name] ?? null);

  // The form shows whole minutes; saving it must not drop the seconds.
  if (
    fields.qsoStart ===
    Math.floor(previous.qsoStart / MINUTE_MS) * MINUTE_MS
  ) {
    fields.qsoStart = previous.qsoStart;
  }
  if (fields.qsoEnd !== null && !hasChanged('qsoEnd')) {
    fields.qsoEnd += fields.qsoStart - previous.qsoStart;
  }
  if (hasChanged('callsign')) {
    fields.dxccCode = null;
    fields.country = hasChanged('country') ? fields.country : null;
  }
  if (hasChanged('grid')) {
    fields.distanceKm = null;
  }
  if (hasChanged('mode') && previous.extraAdif) {
    fields.extraAdif = JSON.stringify({
      ...getExtraFields(previous),
      SUBMODE: undefined,
    });
  }
  if (IDENTIFYING_FIELDS.some(hasChanged)) {
    fields.uploadState = UploadState.LOCAL;
    fields.uploadError = null;
  }
  return completeContact(fields, gridSquare);
}

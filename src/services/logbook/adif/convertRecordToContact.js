import {DAY_MS} from '../../../utils/durations';
import {
  formatCallsign,
  formatGrid,
  GRID_PATTERN,
  MAX_CONTACT_LENGTHS,
  NETWORK_IDS,
} from '../../../utils/schemas';
import {SkipReason, UploadState} from '../../constants';
import {convertFromAdifMode, getPropagationMode, P25} from './modes';
import {parseAdifDate, parseAdifTime} from './times';

const DXCC_CODE_PATTERN = /^[1-9]\d{0,2}$/;

// Each takeX function returns a value that the contact can model and clears its
// field. Whatever is left in `fields` becomes the contact's `extraAdif`.

function takeIf(fields, name, isAccepted) {
  const value = fields[name]?.trim();
  if (value === undefined || !isAccepted(value)) {
    return undefined;
  }
  fields[name] = undefined;
  return value;
}

const takeText = (fields, name, maxLength) =>
  takeIf(fields, name, value => value.length <= maxLength);

function takeGrid(fields, name) {
  const grid = takeIf(fields, name, value => GRID_PATTERN.test(value));
  return grid && formatGrid(grid);
}

function takeMode(fields) {
  const {mode, submode} = convertFromAdifMode(
    takeText(fields, 'MODE', MAX_CONTACT_LENGTHS.mode),
    takeText(fields, 'SUBMODE', MAX_CONTACT_LENGTHS.mode),
  );
  const ownMode = takeText(
    fields,
    'APP_OVERLINK_MODE',
    MAX_CONTACT_LENGTHS.mode,
  );
  if (submode && !ownMode) {
    fields.SUBMODE = submode;
  }
  return ownMode ?? mode;
}

function takeNotes(fields, mode) {
  if (mode === P25) {
    takeIf(fields, 'COMMENT', value => value === P25);
  }
  if (fields.COMMENT) {
    return takeText(fields, 'COMMENT', MAX_CONTACT_LENGTHS.notes);
  }
  const notes = takeText(fields, 'NOTES', MAX_CONTACT_LENGTHS.notes);
  if (notes && !notes.includes('\n')) {
    // Export writes one line to COMMENT, unless it finds this empty NOTES.
    fields.NOTES = '';
  }
  return notes;
}

function takeEnd(fields, dayStart, qsoStart) {
  if (!fields.TIME_OFF) {
    return undefined;
  }
  const timeOff = parseAdifTime(fields.TIME_OFF.trim());
  const impliedDayStart =
    dayStart + timeOff < qsoStart ? dayStart + DAY_MS : dayStart;
  const qsoEnd =
    (fields.QSO_DATE_OFF
      ? parseAdifDate(fields.QSO_DATE_OFF.trim())
      : impliedDayStart) + timeOff;
  // A TIME_OFF just before TIME_ON is rounding, not a contact that lasted a day.
  if (
    Number.isNaN(qsoEnd) ||
    (!fields.QSO_DATE_OFF && qsoEnd - qsoStart > DAY_MS / 2)
  ) {
    return undefined;
  }
  fields.TIME_OFF = undefined;
  fields.QSO_DATE_OFF &&= undefined;
  return qsoEnd;
}

function takeOptionalFields(fields) {
  const mode = takeMode(fields);
  const network = takeIf(fields, 'APP_OVERLINK_NETWORK', value =>
    NETWORK_IDS.includes(value),
  );
  takeIf(fields, 'PROP_MODE', value => value === getPropagationMode(network));
  const dxccCode = takeIf(fields, 'DXCC', value =>
    DXCC_CODE_PATTERN.test(value),
  );
  const isUploaded = takeIf(
    fields,
    'QRZCOM_QSO_UPLOAD_STATUS',
    value => value.toUpperCase() === 'Y',
  );
  return {
    mode,
    network,
    targetId: takeText(
      fields,
      'APP_OVERLINK_TARGET',
      MAX_CONTACT_LENGTHS.targetId,
    ),
    band: takeText(fields, 'BAND', MAX_CONTACT_LENGTHS.band)?.toLowerCase(),
    rstSent: takeText(fields, 'RST_SENT', MAX_CONTACT_LENGTHS.rstSent),
    rstRcvd: takeText(fields, 'RST_RCVD', MAX_CONTACT_LENGTHS.rstRcvd),
    name: takeText(fields, 'NAME', MAX_CONTACT_LENGTHS.name),
    grid: takeGrid(fields, 'GRIDSQUARE'),
    country: takeText(fields, 'COUNTRY', MAX_CONTACT_LENGTHS.country),
    dxccCode: dxccCode && Number(dxccCode),
    notes: takeNotes(fields, mode),
    stationCallsign: takeText(
      fields,
      'STATION_CALLSIGN',
      MAX_CONTACT_LENGTHS.callsign,
    )?.toUpperCase(),
    stationGrid: takeGrid(fields, 'MY_GRIDSQUARE'),
    uploadState: isUploaded ? UploadState.UPLOADED : UploadState.LOCAL,
  };
}

/**
 * Converts a record of createAdifReader, consuming its `fields`. Returns either
 * `{contactFields}` or `{skipReason}`.
 */
export function convertRecordToContact({
  fields,
  isComplete,
  hasOversizedValue,
}) {
  if (!isComplete || hasOversizedValue) {
    return {
      skipReason: isComplete ? SkipReason.TOO_LARGE : SkipReason.INCOMPLETE,
    };
  }
  const callsign = takeText(fields, 'CALL', MAX_CONTACT_LENGTHS.callsign);
  if (!callsign) {
    return {
      skipReason: fields.CALL
        ? SkipReason.INVALID_CALL
        : SkipReason.MISSING_CALL,
    };
  }
  const dateText = takeText(fields, 'QSO_DATE', Infinity) ?? '';
  const dayStart = parseAdifDate(dateText);
  if (Number.isNaN(dayStart)) {
    return {
      skipReason: dateText ? SkipReason.INVALID_DATE : SkipReason.MISSING_DATE,
    };
  }
  const timeText =
    takeText(fields, 'TIME_ON', Infinity) || fields.TIME_OFF?.trim() || '0000';
  const qsoStart = dayStart + parseAdifTime(timeText);
  if (Number.isNaN(qsoStart)) {
    return {skipReason: SkipReason.INVALID_TIME};
  }

  const contactFields = takeOptionalFields(fields);
  contactFields.callsign = formatCallsign(callsign);
  contactFields.qsoStart = qsoStart;
  contactFields.qsoEnd = takeEnd(fields, dayStart, qsoStart);
  // One JSON string, which loading the logbook does not have to parse.
  const extraAdif = JSON.stringify(fields);
  contactFields.extraAdif = extraAdif === '{}' ? undefined : extraAdif;
  return extraAdif.length > MAX_CONTACT_LENGTHS.extraAdif
    ? {skipReason: SkipReason.TOO_LARGE}
    : {contactFields};
}

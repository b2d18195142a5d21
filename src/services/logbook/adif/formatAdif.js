import {Buffer} from 'buffer';
import {omitEmptyFields} from '../../../utils/omitEmptyFields';
import {UploadState} from '../../constants';
import {
  convertFromAdifMode,
  convertToAdifMode,
  getPropagationMode,
  P25,
} from './modes';
import {formatAdifDateTime} from './times';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * The length counts UTF-8 bytes. The padding keeps a logger that counts
 * characters from reading into the next tag.
 */
function formatField(name, value) {
  const byteLength = NON_ASCII_PATTERN.test(value)
    ? Buffer.byteLength(value)
    : value.length;
  return `<${name}:${byteLength}>${value.padEnd(byteLength)} `;
}

function formatFields(fields) {
  return Object.keys(fields)
    .map(name => formatField(name, String(fields[name])))
    .join('');
}

/** The imported fields that the contact does not model, by ADIF name. */
export function getExtraFields(contact) {
  return JSON.parse(contact.extraAdif ?? '{}');
}

function getModeFields(contactMode) {
  const {mode, submode} = convertToAdifMode(contactMode);
  const isExpressed = convertFromAdifMode(mode, submode).mode === contactMode;
  return {
    MODE: mode,
    SUBMODE: submode,
    APP_OVERLINK_MODE: isExpressed ? undefined : contactMode,
  };
}

/** COMMENT is the field that loggers show, but only NOTES may hold line breaks. */
function getNoteFields({notes, mode}, extraFields) {
  const usesNotes =
    extraFields.NOTES === '' || (!extraFields.NOTES && notes?.includes('\n'));
  const modeComment = mode === P25 ? P25 : undefined;
  return usesNotes
    ? {COMMENT: modeComment, NOTES: notes}
    : {COMMENT: notes ?? modeComment};
}

export function formatAdifHeader(createdAt) {
  const {date, time} = formatAdifDateTime(createdAt);
  const fields = {
    ADIF_VER: '3.1.8',
    PROGRAMID: 'Overlink',
    CREATED_TIMESTAMP: `${date} ${time}`,
  };
  return `Overlink logbook\n${formatFields(fields)}<EOH>\n`;
}

export function formatAdifRecord(contact) {
  const extraFields = getExtraFields(contact);
  const start = formatAdifDateTime(contact.qsoStart);
  const end =
    contact.qsoEnd === undefined ? {} : formatAdifDateTime(contact.qsoEnd);
  const fields = omitEmptyFields({
    CALL: contact.callsign,
    QSO_DATE: start.date,
    TIME_ON: start.time,
    QSO_DATE_OFF: end.date,
    TIME_OFF: end.time,
    ...getModeFields(contact.mode),
    BAND: contact.band,
    PROP_MODE: getPropagationMode(contact.network),
    RST_SENT: contact.rstSent,
    RST_RCVD: contact.rstRcvd,
    NAME: contact.name,
    GRIDSQUARE: contact.grid,
    COUNTRY: contact.country,
    DXCC: contact.dxccCode,
    ...getNoteFields(contact, extraFields),
    STATION_CALLSIGN: contact.stationCallsign,
    MY_GRIDSQUARE: contact.stationGrid,
    QRZCOM_QSO_UPLOAD_STATUS:
      contact.uploadState === UploadState.UPLOADED ? 'Y' : undefined,
    APP_OVERLINK_NETWORK: contact.network,
    APP_OVERLINK_TARGET: contact.targetId,
  });
  for (const name in omitEmptyFields(extraFields)) {
    fields[name] ??= extraFields[name];
  }
  return `${formatFields(fields)}<EOR>\n`;
}

import {AdifParser} from 'adif-parser-ts';
import {getKeyCallsign} from './qrzKeys';

const REQUIRED_FIELDS = [
  'station_callsign',
  'call',
  'qso_date',
  'time_on',
  'mode',
];
const INTERNAL_ERROR = 'QRZ Internal Error: Unable to add QSO to database.';

const formatFailure = (reason, extended = '') =>
  `STATUS=FAIL&RESULT=FAIL&REASON=${reason}&EXTENDED=${extended}`;

/** A route that refuses what QRZ Logbook refuses. It reads ADIF with a parser other than the app's. */
export function createFakeQrzLogbook() {
  const contactKeys = new Set();

  return function answerRequest({form}) {
    const apiKey = form.get('KEY');
    const bookCallsign = getKeyCallsign(apiKey);
    if (!bookCallsign) {
      return `STATUS=AUTH&RESULT=AUTH&REASON=invalid api key ${apiKey}\n&EXTENDED=`;
    }
    const {records = []} = AdifParser.parseAdi(form.get('ADIF') ?? '');
    if (form.get('ACTION') !== 'INSERT' || records.length !== 1) {
      return formatFailure('INSERT takes exactly one ADIF record');
    }
    const [record] = records;
    const missingField = REQUIRED_FIELDS.find(name => !record[name]);
    if (missingField) {
      return formatFailure(
        INTERNAL_ERROR,
        `qso_hash: required field missing ${missingField},`,
      );
    }
    if (record.station_callsign !== bookCallsign) {
      return formatFailure(
        `wrong station_callsign for this logbook ${record.station_callsign} doesnt match book callsign ${bookCallsign}`,
      );
    }
    if (!record.band && !record.freq) {
      return formatFailure(
        INTERNAL_ERROR,
        'freq_to_band: cannot determine band from , qso_hash: required field missing band1,',
      );
    }
    const contactKey = [
      apiKey,
      record.call,
      record.qso_date,
      record.time_on.slice(0, 4),
      record.band,
      record.mode,
    ].join('|');
    if (contactKeys.has(contactKey)) {
      return formatFailure('Unable to add QSO to database: duplicate');
    }
    contactKeys.add(contactKey);
    return `RESULT=OK&LOGID=${contactKeys.size}&COUNT=1`;
  };
}

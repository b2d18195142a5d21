import {parseCallsign} from '@ham2k/lib-callsigns';
import {removeStationSuffix} from '../../utils/callsign';

const PLAIN_CALLSIGN_PATTERN = /^[A-Z0-9]+$/;
// Maritime and aeronautical mobile stations are in no DXCC entity.
const NO_ENTITY_PATTERN = /\/[MA]M$/;

let countryFiles = null;

/** The country file is large, so it is not evaluated at start-up. */
export function loadCountryFiles() {
  if (!countryFiles) {
    countryFiles = require('@ham2k/lib-country-files');
    countryFiles.setCountryFileData(countryFiles.BIGCTY);
  }
  return countryFiles;
}

function parseCompoundCallsign(text) {
  const callsign = removeStationSuffix(text);
  return NO_ENTITY_PATTERN.test(callsign) ? {} : parseCallsign(callsign);
}

/** Returns the `{country, dxccCode}` of `callsign`; both are undefined if it has none. */
export function findCountry(callsign) {
  const parts = PLAIN_CALLSIGN_PATTERN.test(callsign)
    ? {call: callsign}
    : parseCompoundCallsign(callsign);
  const {entityName, dxccCode} =
    loadCountryFiles().analyzeFromCountryFile(parts);
  return {country: entityName, dxccCode};
}

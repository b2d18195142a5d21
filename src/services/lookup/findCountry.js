import {parseCallsign} from '@ham2k/lib-callsigns';
import {removeStationSuffix} from '../../utils/callsign';
import {memoize} from '../../utils/memoize';

// Names such as PARROT and bare DMR IDs start like a prefix, but are not callsigns.
const LETTER_AND_DIGIT_PATTERN = /[A-Z]\d|\d[A-Z]/;
const PLAIN_CALLSIGN_PATTERN = /^[A-Z0-9]+$/;
const CALL_AREA_PATTERN = /\/\d(\/|$)/;
// Maritime and aeronautical mobile stations are in no DXCC entity.
const NO_ENTITY_PATTERN = /\/[MA]M$/;
// The country file's formal names that operators do not use.
const COMMON_NAMES = {
  'Dem. Rep. of the Congo': 'DR Congo',
  'DPR of Korea': 'North Korea',
  'Fed. Rep. of Germany': 'Germany',
  'Kingdom of Eswatini': 'Eswatini',
  'Republic of Korea': 'South Korea',
  'Republic of Kosovo': 'Kosovo',
  'Republic of South Sudan': 'South Sudan',
  'Slovak Republic': 'Slovakia',
};

let countryFiles = null;

/** The country file is large, so it is not evaluated at start-up. */
export function loadCountryFiles() {
  if (!countryFiles) {
    countryFiles = require('@ham2k/lib-country-files');
    countryFiles.setCountryFileData(countryFiles.BIGCTY);
  }
  return countryFiles;
}

function parseCompoundCallsign(callsign) {
  const parts = parseCallsign(callsign);
  // The country file lists some home callsigns exactly, and the library lets
  // that entry outrank a prefix. A digit, as in W1AW/7, only names a call area.
  const isAbroad = parts.prefixOverride && !CALL_AREA_PATTERN.test(callsign);
  return isAbroad ? {...parts, baseCall: undefined} : parts;
}

/** Returns the `{country, dxccCode}` of the callsign `text`; both are undefined if it has none. */
export const findCountry = memoize(text => {
  const isPlain = PLAIN_CALLSIGN_PATTERN.test(text);
  const callsign = isPlain ? text : removeStationSuffix(text);
  if (
    !LETTER_AND_DIGIT_PATTERN.test(callsign) ||
    NO_ENTITY_PATTERN.test(callsign)
  ) {
    return {};
  }
  const {entityName, dxccCode} = loadCountryFiles().analyzeFromCountryFile(
    isPlain ? {call: callsign} : parseCompoundCallsign(callsign),
  );
  return {country: COMMON_NAMES[entityName] ?? entityName, dxccCode};
});

import {parseCallook, parseHamDb, parseRadioId} from './lookupParsers.js';
import {requestParsed} from './requestText.js';

const TIMEOUT_MS = 5000;
const US_CALLSIGN_PATTERN = /^([KNW]|A[A-L])/;

const queryService = (urlName, path, parse) =>
  requestParsed({urlName, path, timeoutMs: TIMEOUT_MS}, parse);

/** Resolves to null only if every service answers that it does not list `callsign`. */
export async function findStationByCallsign(callsign) {
  const encodedCallsign = encodeURIComponent(callsign);
  const queries = [
    ...(US_CALLSIGN_PATTERN.test(callsign)
      ? [['CALLOOK_URL', `/${encodedCallsign}/json`, parseCallook]]
      : []),
    ['HAMDB_URL', `/${encodedCallsign}/json/overlink`, parseHamDb],
    ['RADIOID_URL', `?callsign=${encodedCallsign}`, parseRadioId],
  ];
  let lastError = null;
  for (const query of queries) {
    try {
      const station = await queryService(...query);
      if (station) {
        return station;
      }
    } catch (error) {
      lastError = error;
    }
  }
  if (lastError) {
    throw lastError;
  }
  return null;
}

export function findStationByDmrId(dmrId) {
  return queryService('RADIOID_URL', `?id=${dmrId}`, parseRadioId);
}

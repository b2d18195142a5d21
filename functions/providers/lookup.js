import {gridSchema} from '../schemas/index.js';
import {requestParsed} from './requestText.js';
import {cleanText, joinText} from './text.js';

const TIMEOUT_MS = 5000;
const US_CALLSIGN_PATTERN = /^([KNW]|A[A-L])/;

/** Licence databases hold names and towns in capitals. */
function convertToTitleCase(text) {
  const cleanedText = cleanText(text);
  return cleanedText === cleanedText.toUpperCase()
    ? cleanedText.replace(/(?<=\p{L})\p{L}+/gu, letters =>
        letters.toLowerCase(),
      )
    : cleanedText;
}

function createStation({source, names, grid, city, region, country}) {
  return {
    source,
    name: joinText(names.map(convertToTitleCase), ' ') || null,
    grid: gridSchema.safeParse(grid).data ?? null,
    location: joinText([convertToTitleCase(city), region], ', ') || null,
    country: cleanText(country) || null,
  };
}

// Each parser returns null for a station that the service does not list.

export function parseCallook(json) {
  const {status, name, address, location} = JSON.parse(json);
  if (status === 'INVALID') {
    return null;
  }
  if (status !== 'VALID') {
    throw new Error(`status is ${status}`);
  }
  const [, city, region] = /^(.*), (\w+)/.exec(address.line2) ?? [];
  return createStation({
    source: 'callook',
    names: [name],
    grid: location.gridsquare,
    city,
    region,
    country: 'United States',
  });
}

export function parseHamDb(json) {
  const {call, fname, name, grid, addr2, state, country} =
    JSON.parse(json).hamdb.callsign;
  return call === 'NOT_FOUND'
    ? null
    : createStation({
        source: 'HamDB',
        names: [fname, name],
        grid,
        city: addr2,
        region: state,
        country,
      });
}

export function parseRadioId(json) {
  const [user] = JSON.parse(json).results;
  if (!user) {
    return null;
  }
  const {callsign, fname, surname, city, state, country} = user;
  return {
    ...createStation({
      source: 'RadioID',
      names: [fname, surname],
      city,
      region: state,
      country,
    }),
    callsign: cleanText(callsign),
  };
}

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

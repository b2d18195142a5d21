import {gridSchema} from '../schemas/index.js';
import {cleanText, joinText} from './text.js';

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

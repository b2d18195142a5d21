import {STATIONS} from '../reflectors/stations';

// Stations with a grid are in HamDB; the others are only in RadioID.
const ADDRESSES_BY_CALLSIGN = {
  G0XYZ: {city: 'Bristol', country: 'United Kingdom', grid: 'IO81qk'},
  VK2XYZ: {city: 'Sydney', country: 'Australia', grid: 'QF56od'},
  DL0XYZ: {city: 'München', country: 'Germany', grid: 'JN58sd'},
  JA1XYZ: {city: 'Tokyo', country: 'Japan'},
  VE3XYZ: {city: 'Toronto', state: 'ON', country: 'Canada', grid: 'FN03hp'},
  PY2XYZ: {city: 'São Paulo', country: 'Brazil'},
  ZS6XYZ: {city: 'Johannesburg', country: 'South Africa', grid: 'KG43at'},
};
const US_STATION = {
  callsign: 'W1XYZ',
  name: 'PAT EXAMPLE',
  dmrId: 3109001,
  city: 'HARTFORD',
  state: 'CT',
  country: 'United States',
  grid: 'FN31ps',
};
const KNOWN_STATIONS = [
  US_STATION,
  ...STATIONS.map(station => ({
    ...station,
    ...ADDRESSES_BY_CALLSIGN[station.callsign],
  })),
];

function answerCallook({segments: [callsign]}) {
  const {name, city, state, grid} = US_STATION;
  return callsign === US_STATION.callsign
    ? {
        status: 'VALID',
        name,
        address: {line2: `${city}, ${state} 06101`},
        location: {gridsquare: grid},
      }
    : {status: 'INVALID'};
}

function answerHamDb({segments: [callsign]}) {
  const station = KNOWN_STATIONS.find(
    other => other.callsign === callsign && other.grid,
  );
  const {name, grid, city, state = '', country} = station ?? {};
  const fields = {
    call: callsign,
    fname: name,
    name: '',
    grid,
    addr2: city,
    state,
    country,
  };
  const missingFields = Object.fromEntries(
    Object.keys(fields).map(key => [key, 'NOT_FOUND']),
  );
  return {hamdb: {callsign: station ? fields : missingFields}};
}

function answerRadioId({searchParams}) {
  const results = KNOWN_STATIONS.filter(
    ({callsign, dmrId}) =>
      callsign === searchParams.get('callsign') ||
      String(dmrId) === searchParams.get('id'),
  ).map(({dmrId, callsign, name, city, state = '', country}) => ({
    id: dmrId,
    callsign,
    fname: name,
    surname: '',
    city,
    state,
    country,
  }));
  return {count: results.length, results};
}

export const LOOKUP_ROUTES = {
  CALLOOK_URL: answerCallook,
  HAMDB_URL: answerHamDb,
  RADIOID_URL: answerRadioId,
};

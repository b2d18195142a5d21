import {getSetting} from '../../config.js';
import {cleanText, joinText} from '../text.js';
import {hasHostAndPort} from './addresses.js';
import {getCountryName} from './countryName.js';
import {createServerRows} from './dmr.js';

// An M17 address holds 9 characters, of which the module takes 2.
const M17_DESIGNATOR_PATTERN = /^(M17-|URF|VEX)[A-Z0-9]{3}$/;
const M17_MODULE_MODES = ['M17', 'All'];

export function getDvrefHeaders() {
  const token = getSetting('DVREF_TOKEN');
  return token
    ? {Authorization: `Token ${token}`}
    : {
        'X-DVRef-Callsign': getSetting('CONTACT_CALLSIGN'),
        'X-DVRef-Contact': getSetting('CONTACT_URL'),
      };
}

const getAddress = ({dns, ipv4, port}) => ({host: dns || ipv4, port});

function createReflectorRow(reflector) {
  const {designator, name, description, sponsor, country} = reflector;
  return {
    targetId: String(designator),
    name: cleanText(name || sponsor),
    description: joinText([
      description || (name && sponsor),
      getCountryName(country),
    ]),
    ...getAddress(reflector),
  };
}

/** A module is a letter, or an object that also names the module's mode. */
function getM17Modules(modules) {
  return (modules ?? [])
    .filter(
      module =>
        !module.mode ||
        module.transcode ||
        M17_MODULE_MODES.includes(module.mode),
    )
    .map(module => module.module ?? module)
    .filter(letter => /^[A-Z]$/.test(letter))
    .sort()
    .join('');
}

/** The YSF and P25 lists. */
export function parseDvrefReflectors(json) {
  return JSON.parse(json)
    .data.reflectors.map(createReflectorRow)
    .filter(hasHostAndPort);
}

export function parseM17Hosts(json) {
  return JSON.parse(json)
    .reflectors.filter(({designator}) =>
      M17_DESIGNATOR_PATTERN.test(designator),
    )
    .map(reflector => ({
      ...createReflectorRow(reflector),
      modules: getM17Modules(reflector.modules),
    }))
    .filter(hasHostAndPort);
}

export function parseDvrefDmrServers(json) {
  return createServerRows(
    JSON.parse(json).data.networks.flatMap(({network, servers}) =>
      (servers ?? []).map(server => ({
        name: server.server || network,
        description: joinText([network, getCountryName(server.country)]),
        ...getAddress(server),
      })),
    ),
  );
}

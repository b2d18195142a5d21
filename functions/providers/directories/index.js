import {parseAllStarNodes} from './allStarLink.js';
import {
  parseBrandMeisterMasters,
  parseBrandMeisterTalkgroups,
  parseDmrHosts,
  parseFreeDmrTalkgroups,
  parseTgifTalkgroups,
} from './dmr.js';
import {
  getDvrefHeaders,
  parseDvrefDmrServers,
  parseDvrefReflectors,
  parseM17Hosts,
} from './dvref.js';
import {parseEchoLinkLogins} from './echoLink.js';
import {
  parseDstarHosts,
  parseFcsRooms,
  parseP25Hosts,
  parseYsfHosts,
} from './hostFiles.js';
import {parseXlxReflectors} from './xlx.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// AllStarLink allows one download in 15 minutes.
const DAILY = {maxAgeMs: 24 * HOUR_MS, retryDelayMs: 15 * MINUTE_MS};
// Without a token, DVRef allows one request for each list in 6 hours.
const DVREF_SCHEDULE = {maxAgeMs: 12 * HOUR_MS, retryDelayMs: 6 * HOUR_MS};

const DVREF_CREDIT =
  'Reflector data provided by DVRef — https://dvref.com/ (CC BY 4.0), reformatted by Overlink';
const DVREF_AND_PISTAR_CREDIT = `${DVREF_CREDIT}, and by Pi-Star`;

const createPiStarSource = (fileName, parse) => ({
  urlName: 'PISTAR_URL',
  path: `/${fileName}`,
  parse,
});
const createDvrefSource = (path, parse, fallback) => ({
  urlName: 'DVREF_URL',
  path,
  getHeaders: getDvrefHeaders,
  parse,
  fallback,
});

/**
 * The directories by id. A source's `parse(text)` returns rows of `{targetId,
 * name, description?, activeCount?, modules?, host?, port?}`. Cached rows name
 * their source by index, so a new source goes at the end of `sources`.
 */
export const DIRECTORIES = {
  ASL: {
    ...DAILY,
    maxAgeMs: 6 * HOUR_MS,
    credit: 'Node list from AllStarLink',
    sources: [{urlName: 'ALLSTAR_NODES_URL', parse: parseAllStarNodes}],
  },
  ECHOLINK: {
    maxAgeMs: 5 * MINUTE_MS,
    retryDelayMs: 5 * MINUTE_MS,
    credit: 'Station list from EchoLink',
    sources: [{urlName: 'ECHOLINK_LOGINS_URL', parse: parseEchoLinkLogins}],
  },
  DMR_BM: {
    ...DAILY,
    credit: 'Talkgroups from BrandMeister',
    sources: [
      {
        urlName: 'BRANDMEISTER_TALKGROUPS_URL',
        parse: parseBrandMeisterTalkgroups,
      },
    ],
  },
  BM_MASTERS: {
    ...DAILY,
    credit: 'Servers from BrandMeister',
    sources: [
      {urlName: 'BRANDMEISTER_MASTERS_URL', parse: parseBrandMeisterMasters},
    ],
  },
  DMR_TGIF: {
    ...DAILY,
    credit: 'Talkgroups from TGIF Network',
    sources: [{urlName: 'TGIF_TALKGROUPS_URL', parse: parseTgifTalkgroups}],
  },
  DMR_OTHER: {
    ...DAILY,
    credit: 'Talkgroups from FreeDMR',
    sources: [
      {urlName: 'FREEDMR_TALKGROUPS_URL', parse: parseFreeDmrTalkgroups},
    ],
  },
  DMR_SERVERS: {
    ...DVREF_SCHEDULE,
    credit: DVREF_AND_PISTAR_CREDIT,
    sources: [
      createPiStarSource('DMR_Hosts.txt', parseDmrHosts),
      createDvrefSource('/dmr/networks/', parseDvrefDmrServers),
    ],
  },
  YSF: {
    ...DVREF_SCHEDULE,
    credit: DVREF_AND_PISTAR_CREDIT,
    sources: [
      createDvrefSource(
        '/ysf/reflectors/',
        parseDvrefReflectors,
        createPiStarSource('YSF_Hosts.txt', parseYsfHosts),
      ),
    ],
  },
  P25: {
    ...DVREF_SCHEDULE,
    credit: DVREF_AND_PISTAR_CREDIT,
    sources: [
      createDvrefSource(
        '/p25/reflectors/',
        parseDvrefReflectors,
        createPiStarSource('P25_Hosts.txt', parseP25Hosts),
      ),
    ],
  },
  M17: {
    ...DAILY,
    maxAgeMs: 4 * HOUR_MS,
    credit: DVREF_CREDIT,
    sources: [{urlName: 'M17_HOSTS_URL', parse: parseM17Hosts}],
  },
  FCS: {
    ...DAILY,
    credit: 'Rooms from Pi-Star',
    sources: [createPiStarSource('FCS_Hosts.txt', parseFcsRooms)],
  },
  DSTAR: {
    ...DAILY,
    credit: 'Reflectors from Pi-Star and the XLX registry',
    sources: [
      createPiStarSource('DPlus_Hosts.txt', text =>
        parseDstarHosts(text, 'REF'),
      ),
      createPiStarSource('DExtra_Hosts.txt', text =>
        parseDstarHosts(text, 'XRF'),
      ),
      createPiStarSource('DCS_Hosts.txt', text => parseDstarHosts(text, 'DCS')),
      {urlName: 'XLX_REFLECTORS_URL', parse: parseXlxReflectors},
    ],
  },
};

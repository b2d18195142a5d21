import {LISTED_STATIONS} from '../reflectors/echolink/listedStations';
import {createSampleSites} from './sampleSites';

const ECHO_NAME = 'Echo Test';
const QUIET_NAME = 'Quiet Room';

const padNumber = (number, length) => String(number).padStart(length, '0');
const formatLines = (count, formatLine) =>
  `${createSampleSites(count).map(formatLine).join('\n')}\n`;

function formatAllStarNodes() {
  const namedNodes =
    '1999|W0XYZ|Valley Hub|Minnesota\n1998|W0XYZ|Echo Test|Minnesota\n1997|W0XYZ|Quiet Node|Minnesota\n';
  const otherNodes = formatLines(6000, ({index, callsign, name, city}) => {
    const description =
      index % 30 === 0
        ? name
        : `${index % 2 ? 146 : 443}.${padNumber((index * 25) % 1000, 3)}`;
    return [2000 + index * 7, callsign, description, city].join('|');
  });
  return `${namedNodes}${otherNodes}\n;Generated for local development\n`;
}

function formatEchoLinkLogins() {
  const tableRows = LISTED_STATIONS.map(
    ({callsign, location, nodeNumber, isBusy}, index) => {
      const count = /[*-]/.test(callsign) ? ` [${(index * 7) % 16}/50]` : '';
      const cells = [
        callsign,
        location + count,
        isBusy ? 'BUSY' : 'ON',
        '12:00',
        nodeNumber,
      ];
      return `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`;
    },
  );
  return `<html><body><table>${tableRows.join('\n')}</table></body></html>`;
}

function formatFcsRooms() {
  return formatLines(100, ({index, name}) => {
    const roomName = {98: QUIET_NAME, 99: ECHO_NAME}[index] ?? name;
    return `FCS002${padNumber(index, 2)};${roomName};FCS002 - ${roomName};;;`;
  });
}

function listTalkgroups(namedTalkgroups, firstId) {
  return [
    ...Object.entries({98: 'Quiet Test', ...namedTalkgroups}),
    ...createSampleSites(150).map(({index, name}) => [
      String(firstId + index * 3),
      name,
    ]),
  ];
}

/** The routes of every directory source. Each row's address is the local reflector of its network. */
export function createDirectoryRoutes({host, getReflector}) {
  function listReflectors(network, namesById, getGeneratedId) {
    const namedIds = Object.keys(namesById);
    return createSampleSites(90).map(({index, name, callsign, countryCode}) => {
      const id = namedIds[index] ?? getGeneratedId(index - namedIds.length);
      return {
        designator: network === 'P25' ? Number(id) : id,
        name: namesById[id] ?? name,
        sponsor: callsign,
        country: countryCode,
        dns: null,
        ipv4: host,
        port: getReflector(network, id).port,
      };
    });
  }

  const formatDstarHosts = prefix =>
    formatLines(
      60,
      ({index}) => `${prefix}${padNumber(index + 1, 3)}\t${host}`,
    );

  const piStarFiles = {
    'DPlus_Hosts.txt': () => formatDstarHosts('REF'),
    'DExtra_Hosts.txt': () => formatDstarHosts('XRF'),
    'DCS_Hosts.txt': () => formatDstarHosts('DCS'),
    'FCS_Hosts.txt': formatFcsRooms,
    'DMR_Hosts.txt': () =>
      `FreeDMR_Local\t0000\t${host}\tpassw0rd\t${getReflector('DMR_OTHER').port}\n`,
  };
  const dvrefLists = {
    ysf: () => ({
      reflectors: listReflectors(
        'YSF',
        {12345: 'Minneapolis Hub', 99998: QUIET_NAME, 99999: ECHO_NAME},
        index => String(20000 + index * 101),
      ),
    }),
    p25: () => ({
      reflectors: listReflectors(
        'P25',
        {10: ECHO_NAME, 11: QUIET_NAME},
        index => String(10200 + index * 10),
      ),
    }),
    dmr: () => ({
      networks: [
        {
          network: 'FreeDMR',
          servers: [
            {
              server: 'FreeDMR Local',
              dns: null,
              ipv4: host,
              port: getReflector('DMR_OTHER').port,
              country: 'US',
            },
          ],
        },
      ],
    }),
  };

  return {
    ALLSTAR_NODES_URL: formatAllStarNodes,
    ECHOLINK_LOGINS_URL: formatEchoLinkLogins,
    PISTAR_URL: ({segments}) => piStarFiles[segments[0]]?.(),
    DVREF_URL: ({segments}) => ({
      status: 'success',
      data: dvrefLists[segments[0]](),
    }),

    BRANDMEISTER_TALKGROUPS_URL: () =>
      Object.fromEntries(
        listTalkgroups(
          {91: 'Worldwide', 92: 'Europe', 93: 'North America', 9990: 'Parrot'},
          3100,
        ),
      ),
    BRANDMEISTER_MASTERS_URL: () =>
      Object.entries({
        2341: 'GB',
        2621: 'DE',
        3021: 'CA',
        3102: 'US',
        5051: 'AU',
      }).map(([id, country]) => ({id: Number(id), country, address: host})),
    TGIF_TALKGROUPS_URL: () =>
      listTalkgroups({9990: 'Parrot', 31665: 'TGIF Main'}, 101).map(
        ([id, name]) => ({id, name, website: ' ', description: ''}),
      ),
    FREEDMR_TALKGROUPS_URL: () =>
      listTalkgroups({91: 'Worldwide', 9990: 'Echo'}, 2350)
        .map(
          ([id, name]) =>
            `<li class="talkgroup-entry"><strong>TG ${id}</strong><bdi>${name}</bdi></li>`,
        )
        .join('\n'),

    M17_HOSTS_URL() {
      const reflectors = listReflectors(
        'M17',
        {'M17-M17': 'M17 Project'},
        index => `M17-${padNumber(index * 11 + 1, 3)}`,
      );
      return {
        reflectors: reflectors.map(reflector => ({
          ...reflector,
          modules: [...'ABCDEQ'],
        })),
      };
    },

    XLX_REFLECTORS_URL: () =>
      formatLines(
        60,
        ({index, name, city}) =>
          `<reflector><name>XLX${101 + index}</name><lastip>${host}</lastip><country>${city}</country><comment>${name}</comment></reflector>`,
      ),
  };
}

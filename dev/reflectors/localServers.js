// What the local reflectors offer. This file also runs in the browser and on
// the phone, so it imports nothing from Node.

export const LOCAL_PASSWORD = 'overlink-dev';
const PASSWORD_LOGIN = {username: null, secret: LOCAL_PASSWORD};

/** Each local service listens on `portBase` plus its offset. */
export const PORT_OFFSETS = {
  m17: 0,
  allStar: 1,
  iaxDirect: 2,
  // EchoLink's control port is the one after its audio port.
  echoLink: 4,
  echoLinkDirectory: 6,
  echoLinkProxy: 7,
  http: 8,
  dplus: 9,
  dextra: 10,
  dcs: 11,
  brandMeister: 12,
  tgif: 13,
  otherDmr: 14,
  fcs: 15,
  // YSF and P25 take three ports each.
  ysf: 16,
  p25: 19,
};

const createDstarRow = (prefixes, portOffset) => ({
  network: 'DSTAR',
  prefixes,
  portOffset,
  credential: null,
  activeTargetId: `${prefixes[0]}001 C`,
  echoTargetId: `${prefixes[0]}001 E`,
  quietTargetId: `${prefixes[0]}001 Q`,
});

/**
 * One row per server. `echoTargetId` repeats each transmission to its sender
 * and `quietTargetId` only relays between clients. Scripted stations talk on
 * every other target, such as `activeTargetId`. Any callsign may log in.
 * A row with `prefixes` serves only the targets that start with one.
 */
export const LOCAL_SERVERS = [
  {
    network: 'M17',
    portOffset: PORT_OFFSETS.m17,
    credential: null,
    activeTargetId: 'M17-M17 C',
    echoTargetId: 'M17-M17 E',
    quietTargetId: 'M17-M17 Q',
  },
  {
    network: 'ASL',
    portOffset: PORT_OFFSETS.allStar,
    credential: PASSWORD_LOGIN,
    activeTargetId: '1999',
    echoTargetId: '1998',
    quietTargetId: '1997',
  },
  {
    network: 'IAX',
    portOffset: PORT_OFFSETS.iaxDirect,
    credential: {username: 'iaxrpt', secret: LOCAL_PASSWORD},
    activeTargetId: '1999',
    echoTargetId: '1998',
    quietTargetId: '1997',
  },
  {
    network: 'ECHOLINK',
    portOffset: PORT_OFFSETS.echoLink,
    credential: PASSWORD_LOGIN,
    activeTargetId: '*OVERLINK*',
    echoTargetId: '*ECHOTEST*',
    quietTargetId: '*QUIET*',
  },
  createDstarRow(['REF'], PORT_OFFSETS.dplus),
  createDstarRow(['XRF'], PORT_OFFSETS.dextra),
  createDstarRow(['DCS', 'XLX'], PORT_OFFSETS.dcs),
  {
    network: 'DMR_BM',
    portOffset: PORT_OFFSETS.brandMeister,
    credential: PASSWORD_LOGIN,
    activeTargetId: '91',
    echoTargetId: '9990',
    quietTargetId: '98',
  },
  {
    network: 'DMR_TGIF',
    portOffset: PORT_OFFSETS.tgif,
    credential: PASSWORD_LOGIN,
    activeTargetId: '31665',
    echoTargetId: '9990',
    quietTargetId: '98',
  },
  {
    network: 'DMR_OTHER',
    portOffset: PORT_OFFSETS.otherDmr,
    credential: PASSWORD_LOGIN,
    activeTargetId: '91',
    echoTargetId: '9990',
    quietTargetId: '98',
  },
  {
    network: 'YSF',
    portOffset: PORT_OFFSETS.ysf,
    hasPortPerTarget: true,
    credential: null,
    activeTargetId: '12345',
    echoTargetId: '99999',
    quietTargetId: '99998',
  },
  {
    network: 'FCS',
    portOffset: PORT_OFFSETS.fcs,
    credential: null,
    activeTargetId: 'FCS00290',
    echoTargetId: 'FCS00299',
    quietTargetId: 'FCS00298',
  },
  {
    network: 'P25',
    portOffset: PORT_OFFSETS.p25,
    hasPortPerTarget: true,
    credential: null,
    activeTargetId: '10200',
    echoTargetId: '10',
    quietTargetId: '11',
  },
];

export const APP_AUTH_PATH = '/v1/appauth/request';
export const PROXY_FINDER_PATH = '/proxyFind.jsp';

/** Returns the row that serves a target, or undefined. */
export function findLocalServer({network, targetId}) {
  const servers = LOCAL_SERVERS.filter(server => server.network === network);
  const matchesPrefix = ({prefixes}) =>
    prefixes?.some(prefix => targetId?.startsWith(prefix));
  return servers.find(matchesPrefix) ?? servers[0];
}

/**
 * Returns the `{portOffset, targetId}` of each port of a row. `hasPortPerTarget`
 * marks a protocol whose login does not name the target.
 */
export function listServerPorts(server) {
  const {activeTargetId, echoTargetId, quietTargetId} = server;
  const targetIds = server.hasPortPerTarget
    ? [activeTargetId, echoTargetId, quietTargetId]
    : [activeTargetId];
  return targetIds.map((targetId, index) => ({
    portOffset: server.portOffset + index,
    targetId,
  }));
}

export function getLocalEndpoint(target, {host, portBase}) {
  const ports = listServerPorts(findLocalServer(target));
  const [idWithoutDgId] = (target.targetId ?? '').split('/');
  const {portOffset} =
    ports.find(({targetId}) => targetId === idWithoutDgId) ?? ports[0];
  return {host, port: portBase + portOffset};
}

/** The `networkConfig` that points the radio engine at the local services. */
export function getLocalNetworkConfig({host, portBase}) {
  const httpOrigin = `http://${host}:${portBase + PORT_OFFSETS.http}`;
  return {
    allStarAuthUrl: httpOrigin + APP_AUTH_PATH,
    echoLinkProxyFinderUrl: httpOrigin + PROXY_FINDER_PATH,
    echoLinkDirectoryServers: [
      `${host}:${portBase + PORT_OFFSETS.echoLinkDirectory}`,
    ],
    echoLinkStationPort: portBase + PORT_OFFSETS.echoLink,
    // Several clients share one address, so each takes any free ports.
    echoLinkLocalPort: 0,
  };
}

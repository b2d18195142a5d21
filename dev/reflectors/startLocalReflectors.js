import {PUBLIC_PROXY_PASSWORD} from '../../src/radio/protocols/echolink/constants';
import {createRooms} from './createRooms';
import {startHomebrewMaster} from './dmr/startHomebrewMaster';
import {startTerminalMaster} from './dmr/startTerminalMaster';
import {startDplusReflector} from './dstar/startDplusReflector';
import {
  startDcsReflector,
  startDextraReflector,
} from './dstar/startDstarReflectors';
import {LISTED_STATIONS} from './echolink/listedStations';
import {startEchoLinkDirectory} from './echolink/startEchoLinkDirectory';
import {
  formatProxyList,
  startEchoLinkProxy,
} from './echolink/startEchoLinkProxy';
import {startEchoLinkStations} from './echolink/startEchoLinkStations';
import {createAppAuthService} from './iax2/createAppAuthService';
import {startAllStarNode, startIaxDirectNode} from './iax2/startIax2Node';
import {
  APP_AUTH_PATH,
  LOCAL_PASSWORD,
  LOCAL_SERVERS,
  PORT_OFFSETS,
  PROXY_FINDER_PATH,
  listServerPorts,
} from './localServers';
import {startM17Reflector} from './m17/startM17Reflector';
import {nodeTransport} from './nodeTransport';
import {startP25Reflector} from './p25/startP25Reflector';
import {startServers} from './startServers';
import {STATIONS} from './stations';
import {startFcsServer} from './ysf/startFcsServer';
import {startYsfReflector} from './ysf/startYsfReflector';

/** Each takes `{transport, host, port, rooms, targetId, credential, appAuth}`. */
const VOICE_SERVER_STARTERS = {
  [PORT_OFFSETS.m17]: startM17Reflector,
  [PORT_OFFSETS.allStar]: startAllStarNode,
  [PORT_OFFSETS.iaxDirect]: startIaxDirectNode,
  [PORT_OFFSETS.echoLink]: startEchoLinkStations,
  [PORT_OFFSETS.dplus]: startDplusReflector,
  [PORT_OFFSETS.dextra]: startDextraReflector,
  [PORT_OFFSETS.dcs]: startDcsReflector,
  [PORT_OFFSETS.brandMeister]: startTerminalMaster,
  [PORT_OFFSETS.tgif]: startHomebrewMaster,
  [PORT_OFFSETS.otherDmr]: startHomebrewMaster,
  [PORT_OFFSETS.fcs]: startFcsServer,
  [PORT_OFFSETS.ysf]: startYsfReflector,
  [PORT_OFFSETS.p25]: startP25Reflector,
};

function createHttpHandler(routes) {
  return ({path, body}) =>
    routes.has(path)
      ? {status: 200, body: routes.get(path)(body)}
      : {status: 404, body: ''};
}

/**
 * Starts every server in LOCAL_SERVERS, and the login services that they need,
 * on the IP address `host`. Resolves to `{close}`.
 */
export function startLocalReflectors({
  host = '127.0.0.1',
  portBase,
  transport = nodeTransport,
  scriptedStations = STATIONS,
}) {
  const getAddress = offset => ({transport, host, port: portBase + offset});
  const appAuth = createAppAuthService(LOCAL_PASSWORD);
  const proxyAddress = getAddress(PORT_OFFSETS.echoLinkProxy);

  const listStarters = server =>
    listServerPorts(server).map(
      ({portOffset, targetId}) =>
        () =>
          VOICE_SERVER_STARTERS[server.portOffset]({
            ...getAddress(portOffset),
            rooms: createRooms(server, scriptedStations),
            targetId,
            credential: server.credential,
            appAuth,
          }),
    );

  return startServers([
    ...LOCAL_SERVERS.flatMap(listStarters),
    () =>
      startEchoLinkDirectory({
        ...getAddress(PORT_OFFSETS.echoLinkDirectory),
        password: LOCAL_PASSWORD,
        stations: LISTED_STATIONS.map(station => ({...station, address: host})),
      }),
    () =>
      startEchoLinkProxy({
        ...proxyAddress,
        passwords: [PUBLIC_PROXY_PASSWORD, LOCAL_PASSWORD],
        directoryPort: portBase + PORT_OFFSETS.echoLinkDirectory,
        stationPort: portBase + PORT_OFFSETS.echoLink,
      }),
    () =>
      transport.listenHttp({
        ...getAddress(PORT_OFFSETS.http),
        handleRequest: createHttpHandler(
          new Map([
            [APP_AUTH_PATH, appAuth.handleRequest],
            [PROXY_FINDER_PATH, () => formatProxyList(proxyAddress)],
          ]),
        ),
      }),
  ]);
}

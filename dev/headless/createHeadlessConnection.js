import {randomUUID} from 'node:crypto';
import {nodeDns, nodeHttp, nodeSockets} from '../../desktop/host/nodeSockets';
import {createConnection} from '../../src/radio/connection/createConnection';
import {getDefaultPort} from '../../src/radio/networks';
import {AUDIO_PORT} from '../../src/radio/protocols/echolink/constants';
import {parseServerAddress} from '../../src/utils/serverAddress';
import {createFakeAudioOutput} from '../fakes/createFakeAudioOutput';
import {createFakeConnectivity} from '../fakes/createFakeConnectivity';

export const TX_TIMEOUT_SEC = 600;

/**
 * Both ends of an EchoLink call use the same ports, so a client on the server's
 * machine must bind a loopback address other than the server's.
 */
function chooseLocalAddress({server, directoryServer, network}) {
  const {host, port} = parseServerAddress(
    server ?? directoryServer,
    AUDIO_PORT,
  );
  if (!host.startsWith('127.')) {
    return undefined;
  }
  const isTaken =
    network === 'ECHOLINK' &&
    server &&
    host === '127.0.0.1' &&
    port === AUDIO_PORT;
  return isTaken ? '127.0.0.2' : '127.0.0.1';
}

/** The app's radio engine on Node. It contacts only the servers in `options`. */
export function createHeadlessConnection(options, audioInput) {
  const {callsign = null, username = null, password, proxy} = options;
  const station = {
    callsign,
    licensed: callsign !== null,
    dmrId: options.dmrId ?? null,
    dmrIdSuffix: options.dmrIdSuffix ?? null,
    gridSquare: null,
    credential: password ? {username, secret: password} : null,
  };
  const settings = {
    txTimeoutSec: TX_TIMEOUT_SEC,
    // There is no loudspeaker to feed back into the microphone.
    isFullDuplex: true,
    microphoneGainDb: 0,
    receiveGainDb: 0,
    appAuthClientId: randomUUID(),
    echoLinkProxy: proxy
      ? {server: proxy, password: options.proxyPassword}
      : null,
  };

  return createConnection({
    platform: {
      sockets: nodeSockets,
      dns: nodeDns,
      http: nodeHttp,
      connectivity: createFakeConnectivity(),
      audioInput,
      audioOutput: createFakeAudioOutput(),
      crashReporting: {captureError: error => console.error(error)},
    },
    networkConfig: {
      localAddress: options.localAddress ?? chooseLocalAddress(options),
      allStarAuthUrl: options.authUrl,
      echoLinkDirectoryServers: [options.directoryServer].filter(Boolean),
      echoLinkLocalPort: options.localPort ?? AUDIO_PORT,
    },
    resolveEndpoint: async target =>
      parseServerAddress(target.server, getDefaultPort(target)),
    getStation: () => station,
    getSettings: () => settings,
  });
}

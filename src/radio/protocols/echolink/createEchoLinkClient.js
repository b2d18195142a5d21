import {CodedError} from '../../../utils/CodedError';
import {parseServerAddress} from '../../../utils/serverAddress';
import {ErrorCode, SOFTWARE_NAME} from '../../constants';
import {removeCallsignSuffix} from '../packetFields';
import {AUDIO_PORT} from './constants';
import {createDirectorySession} from './createDirectorySession';
import {createProxyConnection} from './createProxyConnection';
import {createStationLink} from './createStationLink';
import {listProxies} from './listProxies';

const DIRECT_MIN_BUFFER_MS = 60;
/** A proxy's TCP connection delivers audio in bursts. */
const PROXY_MIN_BUFFER_MS = 280;
const PROXY_ERROR_CODES = [
  ErrorCode.PROXY_UNAVAILABLE,
  ErrorCode.PROXY_LOGIN_REFUSED,
  ErrorCode.PROXY_ACCESS_DENIED,
];

/** The busy flag can be minutes old, so it only explains a call that failed. */
function explainCallFailure(error, route, record) {
  const {code, message, details} = error;
  const isUnanswered = code === ErrorCode.NO_ANSWER;
  if (record?.isBusy && (isUnanswered || code === ErrorCode.LINK_REFUSED)) {
    return new CodedError(ErrorCode.STATION_BUSY, message, details);
  }
  return isUnanswered ? new CodedError(route.noAnswerCode, message) : error;
}

/**
 * Connects in three steps: to the proxy if one is set, to the directory, then to
 * the station. `endpoint` is null unless the target names its own server.
 */
export function createEchoLinkClient({
  platform,
  target: {targetId},
  endpoint,
  station,
  settings: {echoLinkProxy: proxySetting},
  networkConfig,
  listener,
}) {
  const callsign = removeCallsignSuffix(station.callsign);
  let proxyConnection = null;
  let directory = null;
  let stationLink = null;
  let isDisconnected = false;

  function assertNotDisconnected() {
    if (isDisconnected) {
      throw new CodedError(ErrorCode.CONNECTION_LOST, 'Disconnected');
    }
  }

  async function logInDirectly() {
    const route = {
      sockets: platform.sockets,
      isTrusted: true,
      localPort: networkConfig.echoLinkLocalPort,
      stationPort: endpoint?.port ?? networkConfig.echoLinkStationPort,
      // Replies go to fixed ports, which a mobile network's NAT does not forward.
      noAnswerCode: ErrorCode.NO_DIRECT_ANSWER,
    };
    return {route, record: await logInAndFindStation(route)};
  }

  async function logInThroughProxy(proxy) {
    let reportFailure;
    const failure = new Promise((resolve, reject) => {
      reportFailure = reject;
    });
    proxyConnection = createProxyConnection({
      platform,
      proxy,
      callsign,
      onFailure: error => reportFailure(error),
    });
    const route = {
      sockets: proxyConnection.sockets,
      isTrusted: !proxy.isPublic,
      localPort: AUDIO_PORT,
      stationPort: AUDIO_PORT,
      noAnswerCode: ErrorCode.NO_ANSWER,
    };
    // A proxy's refusal arrives while the directory login is in progress.
    const record = await Promise.race([
      proxyConnection.open().then(() => logInAndFindStation(route)),
      failure,
    ]);
    reportFailure = listener.onClose;
    return {route, record};
  }

  async function logInThroughAnyProxy() {
    const proxies = await listProxies({
      setting: proxySetting,
      http: platform.http,
      finderUrl: networkConfig.echoLinkProxyFinderUrl,
    });
    const failures = [];
    for (const proxy of proxies) {
      assertNotDisconnected();
      try {
        return await logInThroughProxy(proxy);
      } catch (error) {
        if (!proxySetting.isPublic || !PROXY_ERROR_CODES.includes(error.code)) {
          throw error;
        }
        failures.push(error.message);
        await directory?.close();
      }
    }
    throw new CodedError(
      proxySetting.isPublic
        ? ErrorCode.NO_PUBLIC_PROXY
        : ErrorCode.PROXY_UNAVAILABLE,
      `None of ${proxies.length} proxies answered. ${failures.join('; ')}`,
    );
  }

  /** Resolves to the target's directory record, or null if it has none. */
  async function logInAndFindStation(route) {
    assertNotDisconnected();
    const servers = networkConfig.echoLinkDirectoryServers;
    if (servers.length === 0) {
      return null;
    }
    directory = createDirectorySession({
      sockets: route.sockets,
      dns: platform.dns,
      servers,
      account: {
        callsign,
        password: station.credential.secret,
        location: station.gridSquare || SOFTWARE_NAME,
      },
      isTransportTrusted: route.isTrusted,
      onRefused: listener.onClose,
    });
    await directory.logIn();
    return directory.findStation(targetId);
  }

  async function callStation(route, record) {
    assertNotDisconnected();
    const address =
      endpoint?.address ??
      parseServerAddress(record?.address ?? '', AUDIO_PORT)?.host;
    if (!address) {
      throw new CodedError(
        ErrorCode.STATION_OFFLINE,
        `${targetId} is not listed`,
      );
    }
    stationLink = createStationLink({
      sockets: route.sockets,
      endpoint: {address, port: route.stationPort},
      localAddress: networkConfig.localAddress,
      localPort: route.localPort,
      identity: {callsign, name: station.name ?? ''},
      targetId,
      listener,
    });
    try {
      await stationLink.connect();
    } catch (error) {
      throw explainCallFailure(error, route, record);
    }
  }

  return {
    packetIntervalMs: 80,
    minBufferMs: proxySetting ? PROXY_MIN_BUFFER_MS : DIRECT_MIN_BUFFER_MS,

    async connect() {
      const {route, record} = await (proxySetting
        ? logInThroughAnyProxy()
        : logInDirectly());
      await callStation(route, record);
    },

    async disconnect() {
      isDisconnected = true;
      await Promise.all([stationLink?.disconnect(), directory?.close()]);
      proxyConnection?.close();
    },

    // Nothing signals PTT: audio starts and stops.
    startTransmit() {},
    sendVoiceFrame: frame => stationLink.sendVoiceFrame(frame),
    stopTransmit: () => stationLink.stopTransmit(),
  };
}

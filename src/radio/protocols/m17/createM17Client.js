import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';
import {getTransmitGateReason} from '../../connection/gateReasons';
import {createUdpClient} from '../createUdpClient';
import {createRandomId, removeCallsignSuffix} from '../packetFields';
import {MAX_ADDRESS_CHARACTERS} from './address';
import {
  ControlType,
  buildControlPacket,
  parseControlPacket,
} from './controlPackets';
import {createStreamReader, createStreamWriter} from './streams';

const {ACCEPT, CONNECT, DISCONNECT, LISTEN, PING, PONG, REFUSE} = ControlType;
/** A reflector pings every 3 s. */
const SILENCE_TIMEOUT_MS = 20000;
const MAX_LISTENER_NUMBER = 999999;

/** A listener without a callsign gets an identifier that is nobody's callsign. */
function getOwnAddress({callsign}) {
  if (!callsign) {
    return `SWL${createRandomId(MAX_LISTENER_NUMBER)}`;
  }
  return callsign.length > MAX_ADDRESS_CHARACTERS
    ? removeCallsignSuffix(callsign)
    : callsign;
}

const hasType = (packet, type) => parseControlPacket(packet)?.type === type;

function parseLinkReply(packet) {
  if (hasType(packet, REFUSE)) {
    throw new CodedError(ErrorCode.LINK_REFUSED, 'The reflector sent NACK');
  }
  return hasType(packet, ACCEPT);
}

export function createM17Client(options) {
  const {target, station, listener} = options;
  const [reflector, module] = target.targetId.split(' ');
  const destination = reflector.padEnd(MAX_ADDRESS_CHARACTERS - 1) + module;
  const source = getOwnAddress(station);
  const linkAddress = removeCallsignSuffix(source);
  const linkType = getTransmitGateReason(target, station) ? LISTEN : CONNECT;

  return createUdpClient(options, {
    packetIntervalMs: 40,
    silenceTimeoutMs: SILENCE_TIMEOUT_MS,
    logIn: link =>
      link.request(
        buildControlPacket(linkType, linkAddress, module),
        parseLinkReply,
      ),
    buildKeepAlive: () => buildControlPacket(PONG, linkAddress),
    buildLogout: () => buildControlPacket(DISCONNECT, linkAddress),
    isKeepAliveRequest: packet => hasType(packet, PING),
    isDropNotice: packet => hasType(packet, DISCONNECT),
    reader: createStreamReader(listener),
    createWriter: send => createStreamWriter({source, destination, send}),
  });
}

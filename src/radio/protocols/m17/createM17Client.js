import {CodedError} from '../../../utils/CodedError';
import {ErrorCode, getTransmitGateReason} from '../../constants';
import {createUdpLink} from '../createUdpLink';
import {createRandomId, removeCallsignSuffix} from '../packetFields';
import {MAX_ADDRESS_CHARACTERS} from './address';
import {
  ControlType,
  buildControlPacket,
  parseControlPacket,
} from './controlPackets';
import {createStreamReader, createStreamWriter} from './streams';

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

function parseLinkReply(packet) {
  const type = parseControlPacket(packet)?.type;
  if (type === ControlType.REFUSE) {
    throw new CodedError(ErrorCode.LINK_REFUSED, 'The reflector sent NACK');
  }
  return type === ControlType.ACCEPT;
}

export function createM17Client({
  platform,
  target,
  endpoint,
  station,
  networkConfig,
  listener,
}) {
  const [reflector, module] = target.targetId.split(' ');
  const destination = reflector.padEnd(MAX_ADDRESS_CHARACTERS - 1) + module;
  const source = getOwnAddress(station);
  const linkAddress = removeCallsignSuffix(source);
  const reader = createStreamReader(listener);
  const link = createUdpLink({
    sockets: platform.sockets,
    endpoint,
    localAddress: networkConfig.localAddress,
    onPacket: handlePacket,
    onFailure: listener.onClose,
  });
  let writer = null;

  function handlePacket(packet) {
    const type = parseControlPacket(packet)?.type;
    if (type === ControlType.PING) {
      link.send(buildControlPacket(ControlType.PONG, linkAddress));
    } else if (type === ControlType.DISCONNECT) {
      // Sent on a time-out or a restart, so reconnecting may succeed.
      listener.onClose(
        new CodedError(ErrorCode.CONNECTION_LOST, 'The reflector sent DISC'),
      );
    } else {
      reader.handlePacket(packet);
    }
  }

  return {
    packetIntervalMs: 40,
    minBufferMs: 60,

    async connect() {
      const isListener = getTransmitGateReason(target, station) !== null;
      const type = isListener ? ControlType.LISTEN : ControlType.CONNECT;
      await link.open();
      await link.request(
        buildControlPacket(type, linkAddress, module),
        parseLinkReply,
      );
      link.startSilenceTimeout(SILENCE_TIMEOUT_MS);
    },

    disconnect() {
      reader.close();
      link.send(buildControlPacket(ControlType.DISCONNECT, linkAddress));
      return link.close();
    },

    startTransmit() {
      writer = createStreamWriter({source, destination, send: link.send});
    },
    sendVoiceFrame: frame => writer.addFrame(frame),
    stopTransmit: () => writer.finish(),
  };
}

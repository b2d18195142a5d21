import {createUdpClient} from '../createUdpClient';
import {removeCallsignSuffix} from '../packetFields';
import {PacketType, buildControlPacket} from './packets';
import {createStreamReader, createStreamWriter} from './streams';

/** A repeater sends the nine records of an LDU at once. */
const LDU_DURATION_MS = 180;

export function createP25Client(options) {
  const {target, station, listener} = options;
  const callsign = removeCallsignSuffix(station.callsign);
  const poll = buildControlPacket(PacketType.POLL, callsign);

  return createUdpClient(options, {
    packetIntervalMs: 20,
    minBufferMs: LDU_DURATION_MS,
    keepAliveIntervalMs: 5000,
    logIn: link => link.request(poll, reply => reply[0] === PacketType.POLL),
    buildKeepAlive: () => poll,
    buildLogout: () => buildControlPacket(PacketType.UNLINK, callsign),
    reader: createStreamReader(listener),
    createWriter: send =>
      createStreamWriter({
        talker: station,
        talkgroup: Number(target.targetId),
        send,
      }),
  });
}

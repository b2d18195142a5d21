import {createUdpClient} from '../createUdpClient';
import {removeCallsignSuffix} from '../packetFields';
import {createStreamReader} from './createStreamReader';
import {createStreamWriter} from './createStreamWriter';
import {
  buildClose,
  buildPing,
  buildStationInfo,
  buildVoicePacket,
  isPingReply,
  parseVoicePacket,
} from './fcsPackets';

export function createFcsClient(options) {
  const {target, station, listener} = options;
  const room = target.targetId;
  const gateway = removeCallsignSuffix(station.callsign);
  const ping = buildPing(gateway, room);

  async function logIn(link) {
    await link.request(ping, isPingReply);
    link.send(buildStationInfo(station.dmrId));
  }

  return createUdpClient(options, {
    packetIntervalMs: 100,
    keepAliveIntervalMs: 800,
    logIn,
    buildKeepAlive: () => ping,
    buildLogout: buildClose,
    reader: createStreamReader({listener, parsePacket: parseVoicePacket}),
    createWriter: send =>
      createStreamWriter({
        callsign: station.callsign,
        gateway,
        sendFrame: ({radioFrame}) => send(buildVoicePacket(radioFrame, room)),
      }),
  });
}

import {NoticeCode} from '../../constants';
import {createUdpClient} from '../createUdpClient';
import {hasTag, removeCallsignSuffix} from '../packetFields';
import {createStreamReader} from './createStreamReader';
import {createStreamWriter} from './createStreamWriter';
import {
  YsfTag,
  buildControlPacket,
  buildDataPacket,
  parseDataPacket,
} from './ysfPackets';

export function createYsfClient(options) {
  const {target, station, listener} = options;
  const {callsign} = station;
  const gateway = removeCallsignSuffix(callsign);
  const dgId = Number(target.targetId.split('/')[1] ?? 0);
  const poll = buildControlPacket(YsfTag.POLL, gateway);

  async function logIn(link) {
    await link.request(poll, reply => hasTag(reply, YsfTag.POLL));
    // A reflector learns a client's DG-ID only from its transmissions.
    if (dgId !== 0) {
      listener.onNotice({code: NoticeCode.KEY_UP_TO_JOIN, details: {}});
    }
  }

  return createUdpClient(options, {
    packetIntervalMs: 100,
    keepAliveIntervalMs: 5000,
    logIn,
    buildKeepAlive: () => poll,
    buildLogout: () => buildControlPacket(YsfTag.UNLINK, gateway),
    reader: createStreamReader({listener, parsePacket: parseDataPacket, dgId}),
    createWriter: send =>
      createStreamWriter({
        callsign,
        gateway,
        dgId,
        sendFrame: fields =>
          send(buildDataPacket({gateway, callsign, ...fields})),
      }),
  });
}

import {NoticeCode} from '../../../constants';
import {createUdpClient} from '../../createUdpClient';
import {hasTag} from '../../packetFields';
import {createCall, isCallAudible} from '../linkControl';
import {HomebrewTag, buildControlPacket} from './controlPackets';
import {authenticateStation, requestTalkgroup} from './login';
import {createStreamReader, createStreamWriter} from './streams';

const {LOGOUT, PING, REFUSE, SHUTDOWN} = HomebrewTag;

const getLoginId = ({dmrId, dmrIdSuffix}) =>
  dmrIdSuffix ? dmrId * 100 + dmrIdSuffix : dmrId;

function createHomebrewClient(options, {honorsOptions}) {
  const {target, station, listener} = options;
  const loginId = getLoginId(station);
  const call = createCall(station.dmrId, target.targetId);

  async function logIn(link) {
    await authenticateStation(link, loginId, station);
    const canReceive =
      call.isPrivate ||
      ((await requestTalkgroup(link, loginId, call.destinationId)) &&
        honorsOptions);
    if (!canReceive) {
      listener.onNotice({code: NoticeCode.KEY_UP_TO_JOIN, details: {}});
    }
  }

  return createUdpClient(options, {
    packetIntervalMs: 60,
    keepAliveIntervalMs: 5000,
    logIn,
    buildKeepAlive: () => buildControlPacket(PING, loginId),
    buildLogout: () => buildControlPacket(LOGOUT, loginId),
    isDropNotice: packet => hasTag(packet, REFUSE) || hasTag(packet, SHUTDOWN),
    reader: createStreamReader({
      listener,
      acceptCall: receivedCall => isCallAudible(receivedCall, call),
    }),
    createWriter: send =>
      createStreamWriter({call, loginId, alias: station.callsign, send}),
  });
}

/** TGIF is not known to act on the options that it acknowledges. */
export const createTgifClient = options =>
  createHomebrewClient(options, {honorsOptions: false});

export const createOtherDmrClient = options =>
  createHomebrewClient(options, {honorsOptions: true});

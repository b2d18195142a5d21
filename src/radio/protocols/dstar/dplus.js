import {CodedError} from '../../../utils/CodedError';
import {getSilenceFrame} from '../../codecs';
import {ErrorCode, NoticeCode, SOFTWARE_NAME} from '../../constants';
import {concatFields, hasTag, padText, readPaddedText} from '../packetFields';
import {buildDsvtFrame, buildDsvtHeaders, parseDsvtPacket} from './dsvtPackets';
import {appendModule} from './header';
import {LOCAL_MODULE} from './linkPackets';
import {END_PATTERN} from './voiceRecord';

export const DplusTag = {
  LINK: '\x05\x00\x18\x00\x01',
  UNLINK: '\x05\x00\x18\x00\x00',
  KEEP_ALIVE: '\x03\x60\x00',
  LOGIN: '\x1c\xc0\x04\x00',
  LOGIN_REPLY: '\x08\xc0\x04\x00',
};
export const LoginResult = {READ_WRITE: 'OKRW', READ_ONLY: 'OKRO'};

const LOGIN_CALLSIGN_LENGTH = 16;
const SERIAL_LENGTH = 8;
const RESULT_LENGTH = 4;
const VOICE_PACKET_TYPE = 0x80;
const PREFIX_LENGTH = 2;

const addLengthPrefix = packet =>
  concatFields([PREFIX_LENGTH + packet.length, VOICE_PACKET_TYPE], packet);

/** The software's name stands where a dongle sends its serial number. */
function buildLogin(callsign) {
  return concatFields(
    DplusTag.LOGIN,
    padText(callsign, LOGIN_CALLSIGN_LENGTH, '\0'),
    padText(SOFTWARE_NAME, SERIAL_LENGTH),
  );
}

function parseLoginReply(packet) {
  return (
    hasTag(packet, DplusTag.LOGIN_REPLY) &&
    readPaddedText(packet, DplusTag.LOGIN_REPLY.length, RESULT_LENGTH)
  );
}

async function logIn(link, {callsign}, listener) {
  await link.request(concatFields(DplusTag.LINK), reply =>
    hasTag(reply, DplusTag.LINK),
  );
  const result = await link.request(buildLogin(callsign), parseLoginReply);
  if (result === LoginResult.READ_ONLY) {
    listener.onNotice({code: NoticeCode.RECEIVE_ONLY, details: {}});
  } else if (result !== LoginResult.READ_WRITE) {
    throw new CodedError(
      ErrorCode.LINK_REFUSED,
      `The reflector sent ${result}`,
    );
  }
}

/** The protocol of REF reflectors. */
export const DPLUS = {
  reflectorPrefix: 'REF',
  keepAliveIntervalMs: 1000,
  sendsEveryModule: true,

  logIn,
  buildKeepAlive: () => concatFields(DplusTag.KEEP_ALIVE),
  buildUnlink: () => concatFields(DplusTag.UNLINK),
  isUnlinkPacket: packet => hasTag(packet, DplusTag.UNLINK),

  getRpt1: ({callsign}) => appendModule(callsign, LOCAL_MODULE),
  terminator: {frame: getSilenceFrame('ambe-dstar'), slowData: END_PATTERN},
  buildHeaderPackets: stream => buildDsvtHeaders(stream).map(addLengthPrefix),
  buildFramePacket: fields => addLengthPrefix(buildDsvtFrame(fields)),
  parseVoicePacket: packet => parseDsvtPacket(packet.slice(PREFIX_LENGTH)),
};

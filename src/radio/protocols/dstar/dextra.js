import {concatFields, padText} from '../packetFields';
import {buildDsvtFrame, buildDsvtHeaders, parseDsvtPacket} from './dsvtPackets';
import {CALLSIGN_LENGTH, GATEWAY_MODULE, appendModule} from './header';
import {
  UNLINK_MODULE,
  buildLinkRequest,
  isUnlinkPacket,
  parseLinkReply,
} from './linkPackets';
import {END_PATTERN} from './voiceRecord';

/** The protocol of XRF reflectors. */
export const DEXTRA = {
  reflectorPrefix: 'XRF',
  keepAliveIntervalMs: 3000,
  sendsEveryModule: false,

  logIn: (link, {callsign, module}) =>
    link.request(buildLinkRequest(callsign, module), parseLinkReply),
  buildKeepAlive: ({callsign}) =>
    concatFields(padText(callsign, CALLSIGN_LENGTH), [0]),
  buildUnlink: ({callsign}) => buildLinkRequest(callsign, UNLINK_MODULE),
  isUnlinkPacket,

  getRpt1: ({reflector}) => appendModule(reflector, GATEWAY_MODULE),
  terminator: {frame: [...END_PATTERN, 0, 0, 0], slowData: [0, 0, 0]},
  buildHeaderPackets: buildDsvtHeaders,
  buildFramePacket: buildDsvtFrame,
  parseVoicePacket: parseDsvtPacket,
};

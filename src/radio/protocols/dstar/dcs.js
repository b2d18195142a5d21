import {Buffer} from 'buffer';
import {SOFTWARE_NAME} from '../../constants';
import {concatFields, hasTag, padText} from '../packetFields';
import {CALLSIGN_LENGTH, HEADER_CRC_OFFSET, appendModule} from './header';
import {
  LOCAL_MODULE,
  UNLINK_MODULE,
  buildLinkRequest,
  isUnlinkPacket,
  parseLinkReply,
} from './linkPackets';
import {END_PATTERN, buildVoiceRecord, parseVoiceRecord} from './voiceRecord';

const DESCRIPTION_LENGTH = 500;
const VOICE_TAG = '0001';
const VOICE_PACKET_LENGTH = 100;
const HEADER_OFFSET = 4;
const RECORD_OFFSET = 43;
const COUNTER_OFFSET = 58;
const COUNTER_LENGTH = 3;
const TRAILER_OFFSET = 61;
const TRAILER = [0x01, 0x00, 0x21];

function buildModuleRequest({callsign, reflector}, remoteModule) {
  return concatFields(
    buildLinkRequest(callsign, remoteModule),
    padText(reflector, CALLSIGN_LENGTH),
  );
}

function logIn(link, route) {
  const request = concatFields(
    buildModuleRequest(route, route.module),
    padText(SOFTWARE_NAME, DESCRIPTION_LENGTH, '\0'),
  );
  return link.request(request, parseLinkReply);
}

function buildFramePacket(fields) {
  const packet = Buffer.alloc(VOICE_PACKET_LENGTH);
  packet.write(VOICE_TAG, 'latin1');
  fields.header.copy(packet, HEADER_OFFSET, 0, HEADER_CRC_OFFSET);
  packet.set(buildVoiceRecord(fields), RECORD_OFFSET);
  packet.writeUIntLE(fields.frameIndex, COUNTER_OFFSET, COUNTER_LENGTH);
  packet.set(TRAILER, TRAILER_OFFSET);
  return packet;
}

function parseVoicePacket(packet) {
  if (packet.length !== VOICE_PACKET_LENGTH || !hasTag(packet, VOICE_TAG)) {
    return null;
  }
  const record = parseVoiceRecord(packet.slice(RECORD_OFFSET));
  return (
    record && {...record, header: packet.slice(HEADER_OFFSET, RECORD_OFFSET)}
  );
}

/** The protocol of DCS and XLX reflectors. Every voice packet holds the header. */
export const DCS = {
  reflectorPrefix: 'DCS',
  keepAliveIntervalMs: 2000,
  sendsEveryModule: false,

  logIn,
  buildKeepAlive: ({callsign, reflector, module}) =>
    concatFields(
      appendModule(callsign, LOCAL_MODULE),
      [0],
      appendModule(reflector, module),
    ),
  buildUnlink: route => buildModuleRequest(route, UNLINK_MODULE),
  isUnlinkPacket,

  getRpt1: ({callsign}) => appendModule(callsign, LOCAL_MODULE),
  terminator: {frame: [...END_PATTERN, 0, 0, 0], slowData: [0x55, 0x55, 0x55]},
  buildHeaderPackets: () => [],
  buildFramePacket,
  parseVoicePacket,
};

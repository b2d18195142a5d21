import {
  concatFields,
  hasTag,
  padText,
  readCallsign,
  readPaddedText,
} from '../packetFields';
import {CALLSIGN_LENGTH, RADIO_FRAME_LENGTH} from './radioFrames';

export const YsfTag = {POLL: 'YSFP', UNLINK: 'YSFU', DATA: 'YSFD'};
export const COUNTER_MODULUS = 128;

const GATEWAY_OFFSET = 4;
const SOURCE_OFFSET = 14;
const COUNTER_OFFSET = 34;
const RADIO_FRAME_OFFSET = 35;
const LAST_PACKET_FLAG = 1;

const formatCallsigns = (...callsigns) =>
  callsigns.map(text => padText(text, CALLSIGN_LENGTH)).join('');

export function buildControlPacket(tag, callsign) {
  return concatFields(tag, formatCallsigns(callsign));
}

export function buildDataPacket({
  gateway,
  callsign,
  radioFrame,
  frameIndex,
  isLast,
}) {
  return concatFields(
    YsfTag.DATA + formatCallsigns(gateway, callsign, 'ALL'),
    [((frameIndex % COUNTER_MODULUS) << 1) | (isLast ? LAST_PACKET_FLAG : 0)],
    radioFrame,
  );
}

/** Returns null if `packet` is not a YSFD packet. */
export function parseDataPacket(packet) {
  if (
    packet.length !== RADIO_FRAME_OFFSET + RADIO_FRAME_LENGTH ||
    !hasTag(packet, YsfTag.DATA)
  ) {
    return null;
  }
  return {
    gateway: readPaddedText(packet, GATEWAY_OFFSET, CALLSIGN_LENGTH),
    callsign: readCallsign(packet, SOURCE_OFFSET, CALLSIGN_LENGTH),
    counter: packet[COUNTER_OFFSET] >> 1,
    isLast: (packet[COUNTER_OFFSET] & LAST_PACKET_FLAG) !== 0,
    radioFrame: packet.slice(RADIO_FRAME_OFFSET),
  };
}

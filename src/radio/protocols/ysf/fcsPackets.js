import {SOFTWARE_NAME} from '../../constants';
import {concatFields, padText} from '../packetFields';
import {RADIO_FRAME_LENGTH} from './radioFrames';

export const FcsTag = {PING: 'PING', CLOSE: 'CLOSE'};
export const PING_ROOM_OFFSET = 10;
export const ROOM_LENGTH = 8;

const PING_LENGTH = 25;
const PING_REPLY_LENGTHS = [7, 10];
const CLOSE_LENGTH = 11;
const STATION_INFO_LENGTH = 100;
const VOICE_PACKET_LENGTH = 130;

/** Only six characters of `callsign` fit. Voice frames carry it whole. */
export function buildPing(callsign, room) {
  const text = padText(FcsTag.PING + callsign, PING_ROOM_OFFSET) + room;
  return concatFields(padText(text, PING_LENGTH, '\0'));
}

export function isPingReply(packet) {
  return PING_REPLY_LENGTHS.includes(packet.length);
}

export function buildClose() {
  return concatFields(padText(FcsTag.CLOSE, CLOSE_LENGTH));
}

/** Describes a station without a transmitter or a published position. */
export function buildStationInfo(dmrId) {
  const fields = {
    receiveHz: '000000000',
    transmitHz: '000000000',
    locator: 'AA00AA',
    software: padText(SOFTWARE_NAME, 12),
    id: String(dmrId ?? 0).padStart(7),
  };
  return concatFields(
    padText(Object.values(fields).join(''), STATION_INFO_LENGTH),
  );
}

/** The counter byte before the room stays 0, as receivers count for themselves. */
export function buildVoicePacket(radioFrame, room) {
  return concatFields(radioFrame, `\0${room}\0`);
}

/** Returns null if `packet` is not a voice packet. A room relays one talker at a time. */
export function parseVoicePacket(packet) {
  return packet.length === VOICE_PACKET_LENGTH
    ? {gateway: 'room', radioFrame: packet.slice(0, RADIO_FRAME_LENGTH)}
    : null;
}

import {Buffer} from 'buffer';
import {SOFTWARE_NAME} from '../../constants';
import {RTP_VERSION_BITS} from './constants';
import {formatLocalTime, parseStationName, sanitizeField} from './text';

// A control packet is an empty RTCP receiver report, then SDES or BYE.

export const ControlType = {SDES: 0xca, BYE: 0xcb};
const RECEIVER_REPORT_TYPE = 0xc9;
const SdesItem = {END: 0, CNAME: 1, NAME: 2, EMAIL: 3, PHONE: 4, TOOL: 6};

const WORD_LENGTH = 4;
const TYPE_OFFSET = 1;
const WORD_COUNT_OFFSET = 2;
/** The header includes the SSRC, which stays zero. */
const HEADER_LENGTH = 8;
const CALLSIGN_COLUMN_WIDTH = 15;
const MAX_NAME_LENGTH = 30;
/** What EchoLink software sends for an ordinary disconnect. */
const NORMAL_BYE_REASON = 'jan2002';

const encodeText = text => [text.length, ...Buffer.from(text, 'latin1')];

const readText = (body, offset) =>
  body.toString('latin1', offset + 1, offset + 1 + (body[offset] ?? 0));

function buildRtcpPacket(type, sourceCount, body) {
  const wordCount = Math.ceil((HEADER_LENGTH + body.length) / WORD_LENGTH);
  const packet = Buffer.alloc(wordCount * WORD_LENGTH);
  packet[0] = RTP_VERSION_BITS | sourceCount;
  packet[TYPE_OFFSET] = type;
  packet.writeUInt16BE(wordCount - 1, WORD_COUNT_OFFSET);
  packet.set(body, HEADER_LENGTH);
  return packet;
}

function buildControlPacket(type, body) {
  return Buffer.concat([
    buildRtcpPacket(RECEIVER_REPORT_TYPE, 0, []),
    buildRtcpPacket(type, 1, body),
  ]);
}

/** SDES both opens a connection and keeps it alive. */
export function buildSdesPacket({callsign, name}) {
  const stationName =
    callsign.padEnd(CALLSIGN_COLUMN_WIDTH) +
    sanitizeField(name, MAX_NAME_LENGTH);
  const items = [
    [SdesItem.CNAME, 'CALLSIGN'],
    [SdesItem.NAME, stationName],
    [SdesItem.EMAIL, 'CALLSIGN'],
    [SdesItem.PHONE, formatLocalTime()],
    [SdesItem.TOOL, SOFTWARE_NAME],
  ].flatMap(([type, text]) => [type, ...encodeText(text)]);
  return buildControlPacket(ControlType.SDES, [...items, SdesItem.END, 0]);
}

export function buildByePacket(reason = NORMAL_BYE_REASON) {
  return buildControlPacket(ControlType.BYE, encodeText(reason));
}

function findStationName(body) {
  let offset = 0;
  while (offset + 1 < body.length && body[offset] !== SdesItem.END) {
    if (body[offset] === SdesItem.NAME) {
      return readText(body, offset + 1);
    }
    offset += 2 + body[offset + 1];
  }
  return '';
}

/**
 * Returns `{type, station}` for SDES, `{type, reason}` for BYE, or else null.
 * `reason` is null for an ordinary disconnect.
 */
export function parseControlPacket(packet) {
  let offset = 0;
  while (
    offset + HEADER_LENGTH <= packet.length &&
    (packet[offset] & RTP_VERSION_BITS) === RTP_VERSION_BITS
  ) {
    const type = packet[offset + TYPE_OFFSET];
    const wordCount = packet.readUInt16BE(offset + WORD_COUNT_OFFSET) + 1;
    const endOffset = offset + wordCount * WORD_LENGTH;
    const body = packet.slice(offset + HEADER_LENGTH, endOffset);
    if (type === ControlType.SDES) {
      return {type, station: parseStationName(findStationName(body))};
    }
    if (type === ControlType.BYE) {
      const text = readText(body, 0);
      return {type, reason: text && text !== NORMAL_BYE_REASON ? text : null};
    }
    offset = endOffset;
  }
  return null;
}

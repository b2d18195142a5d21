import {Buffer} from 'buffer';
import {FrameType, MAX_CALL_NUMBER, MINI_TIMESTAMP_MODULUS} from './constants';

const FULL_FRAME_FLAG = 0x8000;
const RETRANSMISSION_FLAG = 0x8000;
const DESTINATION_CALL_OFFSET = 2;
const TIMESTAMP_OFFSET = 4;
const OUTBOUND_SEQUENCE_OFFSET = 8;
const INBOUND_SEQUENCE_OFFSET = 9;
const TYPE_OFFSET = 10;
const SUBCLASS_OFFSET = 11;
const FULL_HEADER_LENGTH = 12;
const MINI_TIMESTAMP_OFFSET = 2;
const MINI_HEADER_LENGTH = 4;

export function buildFullFrame({
  sourceCall,
  destinationCall,
  isRetransmission = false,
  timestamp,
  outboundSequence,
  inboundSequence,
  type,
  subclass,
  payload = [],
}) {
  const packet = Buffer.alloc(FULL_HEADER_LENGTH + payload.length);
  packet.writeUInt16BE(FULL_FRAME_FLAG | sourceCall, 0);
  packet.writeUInt16BE(
    destinationCall | (isRetransmission ? RETRANSMISSION_FLAG : 0),
    DESTINATION_CALL_OFFSET,
  );
  packet.writeUInt32BE(timestamp >>> 0, TIMESTAMP_OFFSET);
  packet[OUTBOUND_SEQUENCE_OFFSET] = outboundSequence;
  packet[INBOUND_SEQUENCE_OFFSET] = inboundSequence;
  packet[TYPE_OFFSET] = type;
  packet[SUBCLASS_OFFSET] = subclass;
  packet.set(payload, FULL_HEADER_LENGTH);
  return packet;
}

export function buildMiniFrame({sourceCall, timestamp, payload}) {
  const packet = Buffer.alloc(MINI_HEADER_LENGTH + payload.length);
  packet.writeUInt16BE(sourceCall, 0);
  packet.writeUInt16BE(
    timestamp % MINI_TIMESTAMP_MODULUS,
    MINI_TIMESTAMP_OFFSET,
  );
  packet.set(payload, MINI_HEADER_LENGTH);
  return packet;
}

/** Returns null if `packet` is shorter than its header. */
export function parseFrame(packet) {
  if (packet.length < MINI_HEADER_LENGTH) {
    return null;
  }
  const sourceField = packet.readUInt16BE(0);
  const sourceCall = sourceField & MAX_CALL_NUMBER;
  if (!(sourceField & FULL_FRAME_FLAG)) {
    return {
      isFullFrame: false,
      sourceCall,
      timestamp: packet.readUInt16BE(MINI_TIMESTAMP_OFFSET),
      type: FrameType.VOICE,
      payload: packet.slice(MINI_HEADER_LENGTH),
    };
  }
  if (packet.length < FULL_HEADER_LENGTH) {
    return null;
  }
  const destinationField = packet.readUInt16BE(DESTINATION_CALL_OFFSET);
  return {
    isFullFrame: true,
    sourceCall,
    destinationCall: destinationField & MAX_CALL_NUMBER,
    isRetransmission: (destinationField & RETRANSMISSION_FLAG) !== 0,
    timestamp: packet.readUInt32BE(TIMESTAMP_OFFSET),
    outboundSequence: packet[OUTBOUND_SEQUENCE_OFFSET],
    inboundSequence: packet[INBOUND_SEQUENCE_OFFSET],
    type: packet[TYPE_OFFSET],
    subclass: packet[SUBCLASS_OFFSET],
    payload: packet.slice(FULL_HEADER_LENGTH),
  };
}

export function isIaxFrame(frame, subclass) {
  return frame.type === FrameType.IAX && frame.subclass === subclass;
}

export function isControlFrame(frame, subclass) {
  return frame.type === FrameType.CONTROL && frame.subclass === subclass;
}

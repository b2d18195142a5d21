// Stream ID, sequence number, AMBE frame and slow data, as all three protocols lay them out.
import {Buffer} from 'buffer';
import {FRAMES_PER_SUPERFRAME, SLOW_DATA_LENGTH} from './slowData';

export const MAX_STREAM_ID = 0xffff;
export const END_PATTERN = [0x55, 0x55, 0x55, 0x55, 0xc8, 0x7a];

const SEQUENCE_OFFSET = 2;
const FRAME_OFFSET = 3;
const SLOW_DATA_OFFSET = 12;
const SEQUENCE_MASK = 0x1f;
const LAST_FRAME_FLAG = 0x40;

export function buildVoiceRecord({
  streamId,
  frameIndex,
  isLast,
  frame,
  slowData,
}) {
  const record = Buffer.alloc(SLOW_DATA_OFFSET + slowData.length);
  record.writeUInt16BE(streamId, 0);
  record[SEQUENCE_OFFSET] =
    (frameIndex % FRAMES_PER_SUPERFRAME) | (isLast ? LAST_FRAME_FLAG : 0);
  record.set(frame, FRAME_OFFSET);
  record.set(slowData, SLOW_DATA_OFFSET);
  return record;
}

/** Returns null for an invalid sequence number. The last record holds no speech. */
export function parseVoiceRecord(record) {
  const streamId = record.readUInt16BE(0);
  const sequenceNumber = record[SEQUENCE_OFFSET] & SEQUENCE_MASK;
  if (record[SEQUENCE_OFFSET] & LAST_FRAME_FLAG) {
    return {streamId, isLast: true};
  }
  if (sequenceNumber >= FRAMES_PER_SUPERFRAME) {
    return null;
  }
  return {
    streamId,
    sequenceNumber,
    frame: record.slice(FRAME_OFFSET, SLOW_DATA_OFFSET),
    slowData: record.slice(
      SLOW_DATA_OFFSET,
      SLOW_DATA_OFFSET + SLOW_DATA_LENGTH,
    ),
  };
}

// Each voice frame carries 3 bytes of slow data. The first frame of a superframe
// holds the sync pattern, and the other 20 form ten scrambled 6-byte blocks.
import {Buffer} from 'buffer';
import {padText, readPaddedText} from '../packetFields';
import {HEADER_LENGTH, hasValidCrc, parseHeader} from './header';

export const FRAMES_PER_SUPERFRAME = 21;
export const SLOW_DATA_LENGTH = 3;

const SYNC = [0x55, 0x2d, 0x16];
const SCRAMBLER = [0x70, 0x4f, 0x93];
const FILLER = 0x66;
const BLOCK_COUNT = 10;
const BLOCK_LENGTH = 6;
const BLOCK_DATA_LENGTH = 5;
const BLOCK_TYPE_MASK = 0xf0;
const MESSAGE_TYPE = 0x40;
const HEADER_TYPE = 0x50;
const MESSAGE_LENGTH = 20;
const MESSAGE_BLOCK_COUNT = MESSAGE_LENGTH / BLOCK_DATA_LENGTH;
/** Halves that arrive more packets apart may belong to different superframes. */
const MAX_ARRIVAL_DISTANCE = 6;

/** The operation is its own inverse. */
const applyScrambler = bytes =>
  Buffer.from(
    bytes.map((byte, index) => byte ^ SCRAMBLER[index % SLOW_DATA_LENGTH]),
  );

/** `getTypeByte(blockIndex, dataLength)` returns the first byte of a block. */
function buildSuperframe(content, getTypeByte) {
  const blocks = new Uint8Array(BLOCK_COUNT * BLOCK_LENGTH).fill(FILLER);
  for (let index = 0; index * BLOCK_DATA_LENGTH < content.length; index++) {
    const offset = index * BLOCK_DATA_LENGTH;
    const data = content.slice(offset, offset + BLOCK_DATA_LENGTH);
    blocks.set(
      [getTypeByte(index, data.length), ...data],
      index * BLOCK_LENGTH,
    );
  }
  return Uint8Array.of(...SYNC, ...applyScrambler(blocks));
}

/**
 * Returns a function from a frame's index to its slow data: `message` in the
 * first superframe, and a copy of `header` in each later one.
 */
export function createSlowDataEncoder({header, message}) {
  const messageSuperframe = buildSuperframe(
    Buffer.from(padText(message, MESSAGE_LENGTH), 'latin1'),
    blockIndex => MESSAGE_TYPE | blockIndex,
  );
  const headerSuperframe = buildSuperframe(
    header,
    (blockIndex, dataLength) => HEADER_TYPE | dataLength,
  );

  return frameIndex => {
    const superframe =
      frameIndex < FRAMES_PER_SUPERFRAME ? messageSuperframe : headerSuperframe;
    const offset = (frameIndex % FRAMES_PER_SUPERFRAME) * SLOW_DATA_LENGTH;
    return superframe.subarray(offset, offset + SLOW_DATA_LENGTH);
  };
}

/** Returns `addSlowData(sequenceNumber, bytes)` for the frames of one stream. */
export function createSlowDataDecoder({onMessage, onHeader}) {
  const halves = [];
  const message = Buffer.alloc(MESSAGE_LENGTH);
  const messageBlockIndices = new Set();
  const header = Buffer.alloc(HEADER_LENGTH);
  let arrivalCount = 0;

  function addMessageBlock(block, messageBlockIndex) {
    block.copy(message, messageBlockIndex * BLOCK_DATA_LENGTH, 1);
    messageBlockIndices.add(messageBlockIndex);
    if (messageBlockIndices.size === MESSAGE_BLOCK_COUNT) {
      messageBlockIndices.clear();
      onMessage(readPaddedText(message, 0, MESSAGE_LENGTH) || null);
    }
  }

  function addBlock(block, blockIndex) {
    const type = block[0] & BLOCK_TYPE_MASK;
    const parameter = block[0] & ~BLOCK_TYPE_MASK;
    if (type === MESSAGE_TYPE && parameter < MESSAGE_BLOCK_COUNT) {
      addMessageBlock(block, parameter);
    } else if (type === HEADER_TYPE) {
      block.copy(header, blockIndex * BLOCK_DATA_LENGTH, 1);
      if (hasValidCrc(header)) {
        onHeader(parseHeader(header));
      }
    }
  }

  return (sequenceNumber, bytes) => {
    if (sequenceNumber === 0) {
      return;
    }
    halves[sequenceNumber - 1] = {bytes, arrivalIndex: arrivalCount++};
    const blockIndex = Math.floor((sequenceNumber - 1) / 2);
    const first = halves[2 * blockIndex];
    const second = halves[2 * blockIndex + 1];
    if (
      first &&
      second &&
      Math.abs(first.arrivalIndex - second.arrivalIndex) <= MAX_ARRIVAL_DISTANCE
    ) {
      addBlock(applyScrambler([...first.bytes, ...second.bytes]), blockIndex);
    }
  };
}

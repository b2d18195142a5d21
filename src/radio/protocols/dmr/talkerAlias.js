// A talker alias spans up to four link control messages of 7 data bytes each.
// The first data byte holds the text's format (2 bits) and length (5 bits).
import {parseCallsign} from '@ham2k/lib-callsigns';
import {Buffer} from 'buffer';
import {readBits} from '../../fec/bits';
import {concatFields} from '../packetFields';
import {LINK_CONTROL_LENGTH} from './linkControl';

const FIRST_OPCODE = 4;
const MAX_BLOCK_COUNT = 4;
const DATA_OFFSET = 2;
const BLOCK_LENGTH = LINK_CONTROL_LENGTH - DATA_OFFSET;
const Format = {SEVEN_BIT: 0, LATIN_1: 1, UTF_8: 2, UTF_16: 3};
const BITS_PER_CHARACTER = [7, 8, 8, 16];

/** Returns the link control messages that carry `text`. */
export function buildTalkerAlias(text) {
  const data = Buffer.alloc(MAX_BLOCK_COUNT * BLOCK_LENGTH);
  const textLength = data.write(text, 1);
  data[0] = (Format.UTF_8 << 6) | (textLength << 1);
  return Array.from(
    {length: Math.ceil((1 + textLength) / BLOCK_LENGTH)},
    (_, index) =>
      concatFields(
        [FIRST_OPCODE + index, 0],
        data.slice(index * BLOCK_LENGTH, (index + 1) * BLOCK_LENGTH),
      ),
  );
}

/** Returns null while `data` is shorter than the text that it announces. */
function decodeText(data) {
  const format = readBits(data, 0, 2);
  const width = BITS_PER_CHARACTER[format];
  const firstBit = format === Format.SEVEN_BIT ? 7 : 8;
  const getCapacity = byteCount =>
    Math.floor((8 * byteCount - firstBit) / width);
  const length = Math.min(
    readBits(data, 2, 5),
    getCapacity(MAX_BLOCK_COUNT * BLOCK_LENGTH),
  );
  if (getCapacity(data.length) < length) {
    return null;
  }
  const codes = Array.from({length}, (_, index) =>
    readBits(data, firstBit + index * width, width),
  );
  const printableCodes = codes.map(code => Math.max(code, 0x20));
  return format === Format.UTF_8
    ? Buffer.from(printableCodes).toString()
    : String.fromCharCode(...printableCodes);
}

function describeTalker(alias) {
  const [firstWord] = alias.toUpperCase().split(' ');
  return parseCallsign(firstWord).baseCall
    ? {name: alias, callsign: firstWord}
    : {name: alias};
}

/**
 * Returns a function that takes each embedded link control of one stream, and
 * calls `onTalker(fields)` once the alias is complete.
 */
export function createTalkerAliasDecoder(onTalker) {
  const blocks = Array(MAX_BLOCK_COUNT).fill(null);
  let alias = null;

  return linkControl => {
    const blockIndex = linkControl[0] - FIRST_OPCODE;
    if (
      alias ||
      !(blockIndex in blocks) ||
      linkControl.length < LINK_CONTROL_LENGTH
    ) {
      return;
    }
    blocks[blockIndex] = linkControl.slice(DATA_OFFSET, LINK_CONTROL_LENGTH);
    const leadingBlocks = blocks.includes(null)
      ? blocks.slice(0, blocks.indexOf(null))
      : blocks;
    alias = decodeText(concatFields(...leadingBlocks))?.trim();
    if (alias) {
      onTalker(describeTalker(alias));
    }
  };
}

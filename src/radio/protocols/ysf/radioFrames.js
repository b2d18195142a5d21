// The 120-byte frame of the air interface: sync, FICH and five 18-byte blocks.
// A data channel is spread over the same bytes of every block.
import {Buffer} from 'buffer';
import {getSilenceFrame} from '../../codecs';
import {readBits, writeBits} from '../../fec/bits';
import {
  decodeDataChannel,
  decodeFich,
  encodeDataChannel,
  encodeFich,
} from '../../fec/ysfDataChannel';
import {
  decodeDnVoiceChannel,
  decodeVwVoiceChannel,
  encodeDnVoiceChannel,
} from '../../fec/ysfVoiceChannel';
import {concatFields, readCallsign, sliceFrames} from '../packetFields';

export const RADIO_FRAME_LENGTH = 120;
export const BLOCK_COUNT = 5;
export const CALLSIGN_LENGTH = 10;
export const FrameType = {HEADER: 0, VOICE: 1, TERMINATOR: 2};
export const DataType = {VD_MODE_1: 0, DATA: 1, VD_MODE_2: 2, VOICE_WIDE: 3};

const SYNC = [0xd4, 0x71, 0xc9, 0x63, 0x4d];
const BLOCKS_OFFSET = 30;
const BLOCK_LENGTH = 18;

const FICH_LENGTH = 4;
/** The first bit and the width of FI, CS, FN, FT, DT and the DG-ID. */
const FICH_FIELDS = [
  {name: 'frameType', bitOffset: 0, bitCount: 2},
  {name: 'callsignMode', bitOffset: 2, bitCount: 2},
  {name: 'frameNumber', bitOffset: 10, bitCount: 3},
  {name: 'lastFrameNumber', bitOffset: 13, bitCount: 3},
  {name: 'dataType', bitOffset: 22, bitCount: 2},
  {name: 'dgId', bitOffset: 25, bitCount: 7},
];
const TRANSMIT_FICH = {callsignMode: 2, dataType: DataType.VD_MODE_2};

// `dataLength` is the data channel's share of a block. The source callsign is at
// `sourceOffset` in the data channel of frame `sourceFrameNumber`.
const FULL_DATA_CHANNEL = {
  dataLength: 9,
  sourceFrameNumber: 0,
  sourceOffset: CALLSIGN_LENGTH,
};
const HALF_DATA_CHANNEL = {
  dataLength: 5,
  sourceFrameNumber: 1,
  sourceOffset: 0,
};
const VOICE_MODES = {
  [DataType.VD_MODE_1]: {
    ...FULL_DATA_CHANNEL,
    codecId: 'ambe-dmr',
    decodeVoice: frame => frame,
  },
  [DataType.VD_MODE_2]: {
    ...HALF_DATA_CHANNEL,
    codecId: 'ambe-ysf',
    decodeVoice: decodeDnVoiceChannel,
  },
  [DataType.VOICE_WIDE]: {
    dataLength: 0,
    codecId: 'imbe',
    decodeVoice: decodeVwVoiceChannel,
  },
};
/** A VW transmission starts with a frame whose first blocks hold data. */
const VW_SUBHEADER_BLOCK_COUNT = 3;

const sliceBlocks = radioFrame =>
  sliceFrames(radioFrame, BLOCKS_OFFSET, BLOCK_LENGTH, BLOCK_COUNT);

/** Returns the five parts of the data channel that carries the Latin-1 `text`. */
export function buildDataChannel(text) {
  const encoded = encodeDataChannel(Buffer.from(text, 'latin1'));
  return sliceFrames(encoded, 0, encoded.length / BLOCK_COUNT, BLOCK_COUNT);
}

export function buildVoiceChannel(frames) {
  return frames.map(encodeDnVoiceChannel);
}

/** Builds a V/D mode 2 frame. Each block takes one part of each channel. */
export function buildRadioFrame(fichFields, firstChannel, secondChannel) {
  const values = {...TRANSMIT_FICH, ...fichFields};
  const fich = new Uint8Array(FICH_LENGTH);
  FICH_FIELDS.forEach(({name, bitOffset, bitCount}) =>
    writeBits(fich, bitOffset, bitCount, values[name]),
  );

  const radioFrame = new Uint8Array(RADIO_FRAME_LENGTH);
  radioFrame.set(SYNC);
  radioFrame.set(encodeFich(fich), SYNC.length);
  sliceBlocks(radioFrame).forEach((block, index) => {
    block.set(firstChannel[index]);
    block.set(secondChannel[index], firstChannel[index].length);
  });
  return radioFrame;
}

/** Returns the fields in FICH_FIELDS, or null if the FICH is uncorrectable. */
export function readFich(radioFrame) {
  const fich = decodeFich(radioFrame.slice(SYNC.length, BLOCKS_OFFSET));
  return (
    fich &&
    Object.fromEntries(
      FICH_FIELDS.map(({name, bitOffset, bitCount}) => [
        name,
        readBits(fich, bitOffset, bitCount),
      ]),
    )
  );
}

/** Returns undefined for a transmission that carries only data. */
export function getCodecId({dataType}) {
  return VOICE_MODES[dataType]?.codecId;
}

export function readVoiceFrames(radioFrame, fich) {
  const {dataLength, codecId, decodeVoice} = VOICE_MODES[fich.dataType];
  const hasSubheader =
    fich.dataType === DataType.VOICE_WIDE &&
    fich.frameNumber === 0 &&
    fich.lastFrameNumber === 1;
  return sliceBlocks(radioFrame).map((block, index) =>
    hasSubheader && index < VW_SUBHEADER_BLOCK_COUNT
      ? getSilenceFrame(codecId)
      : decodeVoice(block.subarray(dataLength)),
  );
}

/** Returns null unless the data channel of this frame holds the source. */
export function readSourceCallsign(radioFrame, fich) {
  const {dataLength, sourceFrameNumber, sourceOffset} =
    fich.frameType === FrameType.VOICE
      ? VOICE_MODES[fich.dataType]
      : FULL_DATA_CHANNEL;
  if (fich.frameNumber !== sourceFrameNumber) {
    return null;
  }
  const parts = sliceBlocks(radioFrame).map(block =>
    block.subarray(0, dataLength),
  );
  const data = decodeDataChannel(concatFields(...parts));
  return data && readCallsign(Buffer.from(data), sourceOffset, CALLSIGN_LENGTH);
}

// The 33-byte bursts of the DMR air interface: two 108-bit halves around 48
// centre bits. Six voice bursts, A to F, form a superframe.
import {Buffer} from 'buffer';
import {copyBits, writeBits} from '../../fec/bits';
import {encodeBptc196, encodeEmbeddedBptc} from '../../fec/bptc';
import {appendEvenParity, encodeCyclic} from '../../fec/cyclicCode';
import {encodeGolay24} from '../../fec/golay';
import {computeReedSolomonParity} from '../../fec/reedSolomon';
import {sliceFrames, writeFrames} from '../packetFields';

export const BURST_LENGTH = 33;
export const BURSTS_PER_SUPERFRAME = 6;
export const FRAGMENT_COUNT = 4;
export const VOICE_LENGTH = 27;
export const VOICE_FORMAT = {codecId: 'ambe-dmr', framesPerPacket: 3};
export const DataType = {HEADER: 1, TERMINATOR: 2};

const COLOR_CODE = 1;
const BYTES_PER_FRAME = 9;
const HALF_BIT_COUNT = 108;
const CENTER_BIT_COUNT = 48;
const SECOND_HALF_BIT = HALF_BIT_COUNT + CENTER_BIT_COUNT;
const VOICE_SYNC = Buffer.from('755fd7df75f7', 'hex');
const DATA_SYNC = Buffer.from('dff57d75df5d', 'hex');

const PARITY_MASKS = {[DataType.HEADER]: 0x96, [DataType.TERMINATOR]: 0x99};
const BPTC_HALF_BIT_COUNT = 98;
const SLOT_TYPE_HALF_BIT_COUNT = HALF_BIT_COUNT - BPTC_HALF_BIT_COUNT;

const FRAGMENT_LENGTH = 4;
const FRAGMENT_BIT = HALF_BIT_COUNT + 8;
const EMB_GENERATOR = 0x139;
/** LCSS in bursts B to F: first fragment, two continuations, last, none. */
const FRAGMENT_MARKERS = [1, 3, 3, 2, 0];

/** Builds the header or terminator burst that carries `linkControl`. */
export function buildDataBurst(dataType, linkControl) {
  const parity = computeReedSolomonParity(linkControl).map(
    byte => byte ^ PARITY_MASKS[dataType],
  );
  const payload = encodeBptc196([...linkControl, ...parity]);
  const slotType = encodeGolay24((COLOR_CODE << 4) | dataType);

  const burst = new Uint8Array(BURST_LENGTH);
  copyBits(payload, 0, burst, 0, BPTC_HALF_BIT_COUNT);
  writeBits(
    burst,
    BPTC_HALF_BIT_COUNT,
    SLOT_TYPE_HALF_BIT_COUNT,
    slotType >> SLOT_TYPE_HALF_BIT_COUNT,
  );
  copyBits(DATA_SYNC, 0, burst, HALF_BIT_COUNT, CENTER_BIT_COUNT);
  writeBits(burst, SECOND_HALF_BIT, SLOT_TYPE_HALF_BIT_COUNT, slotType);
  copyBits(
    payload,
    BPTC_HALF_BIT_COUNT,
    burst,
    SECOND_HALF_BIT + SLOT_TYPE_HALF_BIT_COUNT,
    BPTC_HALF_BIT_COUNT,
  );
  return burst;
}

/** Returns the centre bits of bursts A to F, with `linkControl` embedded. */
export function buildSuperframeCenters(linkControl) {
  const fragments = new Uint8Array(FRAGMENT_MARKERS.length * FRAGMENT_LENGTH);
  fragments.set(encodeEmbeddedBptc(linkControl));
  const embeddedCenters = FRAGMENT_MARKERS.map((marker, index) => {
    const emb = appendEvenParity(
      encodeCyclic((COLOR_CODE << 3) | marker, EMB_GENERATOR),
    );
    const fragment = fragments.subarray(
      index * FRAGMENT_LENGTH,
      (index + 1) * FRAGMENT_LENGTH,
    );
    return Uint8Array.of(emb >> 8, ...fragment, emb);
  });
  return [VOICE_SYNC, ...embeddedCenters];
}

export function buildVoiceBurst(frames, center) {
  const voice = new Uint8Array(VOICE_LENGTH);
  writeFrames(voice, 0, frames);
  const burst = new Uint8Array(BURST_LENGTH);
  copyBits(voice, 0, burst, 0, HALF_BIT_COUNT);
  copyBits(center, 0, burst, HALF_BIT_COUNT, CENTER_BIT_COUNT);
  copyBits(voice, HALF_BIT_COUNT, burst, SECOND_HALF_BIT, HALF_BIT_COUNT);
  return burst;
}

export function splitVoiceFrames(voice) {
  return sliceFrames(voice, 0, BYTES_PER_FRAME, VOICE_FORMAT.framesPerPacket);
}

export function readVoiceFrames(burst) {
  const voice = new Uint8Array(VOICE_LENGTH);
  copyBits(burst, 0, voice, 0, HALF_BIT_COUNT);
  copyBits(burst, SECOND_HALF_BIT, voice, HALF_BIT_COUNT, HALF_BIT_COUNT);
  return splitVoiceFrames(voice);
}

/** Returns the part of an embedded link control in one of the bursts B to E. */
export function readFragment(burst) {
  const fragment = new Uint8Array(FRAGMENT_LENGTH);
  copyBits(burst, FRAGMENT_BIT, fragment, 0, 8 * FRAGMENT_LENGTH);
  return fragment;
}

import {packFields, unpackFields} from '../../fec/bits';
import {createRange} from '../dsp/math';

// Each 20 ms segment has these fields. The LSP indices follow the last segment.
export const MIDDLE_VOICING_FIELD = 0;
export const END_VOICING_FIELD = 1;
export const PITCH_FIELD = 2;
export const ENERGY_FIELD = 3;
const SEGMENT_WIDTHS = [1, 1, 7, 5];

const encodeGray = value => value ^ (value >> 1);

function decodeGray(code) {
  let value = 0;
  for (let remainder = code; remainder > 0; remainder >>= 1) {
    value ^= remainder;
  }
  return value;
}

/** Holds one frame's quantizer indices, as views of `segments` and `lspIndices`. */
export function createFrameFields({segmentCount, lspQuantizer}) {
  const segmentOffsets = createRange(0, segmentCount, SEGMENT_WIDTHS.length);
  const widths = [
    ...segmentOffsets.flatMap(() => SEGMENT_WIDTHS),
    ...lspQuantizer.widths,
  ];
  const values = new Uint8Array(widths.length);
  return {
    segments: segmentOffsets.map(offset =>
      values.subarray(offset, offset + SEGMENT_WIDTHS.length),
    ),
    lspIndices: values.subarray(segmentCount * SEGMENT_WIDTHS.length),
    packFrame: () => packFields(values.map(encodeGray), widths),
    unpackFrame(frame) {
      unpackFields(frame, widths, values);
      values.set(values.map(decodeGray));
    },
  };
}

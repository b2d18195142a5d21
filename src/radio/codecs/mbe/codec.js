import {createMbeDecoder} from './decoder';
import {createMbeEncoder} from './encoder';

/**
 * Joins the multi-band excitation (MBE) speech model to one `format`:
 *
 * - Bits: `packData(indices, frameIndex)`, `parseData(data)` returning
 *   `{type, indices, tone}`, and an optional `channelCode` around them.
 * - Tones (optional): `quantizeTone(tone)` and `packTone({toneId, levelIndex})`.
 * - Pitch: `pitches` ({fundamentalRadians, harmonicCount} by pitch index),
 *   `unvoicedPitchIndex` and `decodePitch(indices)`.
 * - Voicing: `encodeVoicing(preferences, model)` and `decodeVoicing(index, model)`.
 * - Magnitudes: `gainLevels`, `gainPrediction`, `getGainOffset(shape, harmonicCount)`,
 *   `getPredictionCoefficient(harmonicCount)`, `getShapeStages(harmonicCount)` and
 *   `getUnvoicedScale(fundamentalRadians)`.
 */
export function createMbeCodec(format) {
  return {
    format,
    createEncoder: () => createMbeEncoder(format),
    createDecoder: () => createMbeDecoder(format),
  };
}

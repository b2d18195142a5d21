import {packFields, unpackFields} from '../../fec/bits';
import {createRange} from '../dsp/math';
import {createPostprocessor, createPreprocessor} from './emphasis';
import {encodeLars} from './logAreaRatios';
import {createLongTermPredictor} from './longTermPredictor';
import {decodePulses, encodePulses} from './regularPulses';
import {createAnalysisFilter, createSynthesisFilter} from './shortTermFilter';
import {
  FRAME_LENGTH,
  LAR_WIDTHS,
  SUBFRAME_COUNT,
  SUBFRAME_LENGTH,
  SUBFRAME_WIDTHS,
} from './tables';

const SIGNATURE = 0xd;
const HEADER_WIDTHS = [4, ...LAR_WIDTHS];
const FIELD_WIDTHS = [
  ...HEADER_WIDTHS,
  ...Array(SUBFRAME_COUNT).fill(SUBFRAME_WIDTHS).flat(),
];

/** Returns a frame's fields, with views of the LAR codes and of each subframe. */
function createFrameFields() {
  const fields = new Uint8Array(FIELD_WIDTHS.length);
  const subframes = createRange(
    HEADER_WIDTHS.length,
    SUBFRAME_COUNT,
    SUBFRAME_WIDTHS.length,
  ).map(offset => fields.subarray(offset, offset + SUBFRAME_WIDTHS.length));
  return {
    fields,
    larCodes: fields.subarray(1, HEADER_WIDTHS.length),
    subframes,
  };
}

function createEncoder() {
  const {fields, larCodes, subframes} = createFrameFields();
  const preprocessFrame = createPreprocessor();
  const filterFrame = createAnalysisFilter();
  const predictor = createLongTermPredictor();
  const signal = new Int16Array(FRAME_LENGTH);
  const excitation = new Int16Array(SUBFRAME_LENGTH);
  fields[0] = SIGNATURE;

  function encodeSubframe(subframe, subframeIndex) {
    const start = subframeIndex * SUBFRAME_LENGTH;
    const residual = signal.subarray(start, start + SUBFRAME_LENGTH);
    predictor.selectParameters(residual, subframe);
    encodePulses(residual, predictor.predictSubframe(subframe), subframe);
    decodePulses(subframe, excitation);
    predictor.addExcitation(excitation);
  }

  function encodeFrame(samples) {
    preprocessFrame(samples, signal);
    encodeLars(signal, larCodes);
    filterFrame(signal, larCodes);
    subframes.forEach(encodeSubframe);
    return packFields(fields, FIELD_WIDTHS);
  }

  return {encodeFrame};
}

function createDecoder() {
  const {fields, larCodes, subframes} = createFrameFields();
  const predictor = createLongTermPredictor();
  const filterFrame = createSynthesisFilter();
  const postprocessFrame = createPostprocessor();
  const excitation = new Int16Array(SUBFRAME_LENGTH);

  function synthesizeFrame() {
    const samples = new Int16Array(FRAME_LENGTH);
    subframes.forEach((subframe, subframeIndex) => {
      predictor.predictSubframe(subframe);
      decodePulses(subframe, excitation);
      samples.set(
        predictor.addExcitation(excitation),
        subframeIndex * SUBFRAME_LENGTH,
      );
    });
    filterFrame(samples, larCodes);
    postprocessFrame(samples);
    return samples;
  }

  function decodeFrame(frame) {
    if (frame[0] >> 4 !== SIGNATURE) {
      return null;
    }
    unpackFields(frame, FIELD_WIDTHS, fields);
    return synthesizeFrame();
  }

  function extrapolateFrame() {
    const hasDecodedFrame = fields[0] === SIGNATURE;
    return hasDecodedFrame ? synthesizeFrame() : new Int16Array(FRAME_LENGTH);
  }

  return {decodeFrame, extrapolateFrame};
}

/** GSM 06.10 full rate (ETSI EN 300 961), in the 33-byte frames of RFC 3551. */
export const gsm = {createEncoder, createDecoder};

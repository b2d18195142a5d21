import {FrameType, VOICING_FIELD} from './frameFields';
import {createMagnitudeQuantizer} from './magnitudeQuantizer';

// Noise decodes with about 6 corrections, and a false tone can be very loud.
const MAX_TONE_ERROR_COUNT = 3;

function parseFrame({channelCode, parseData}, frame) {
  if (!channelCode) {
    return parseData(frame);
  }
  const {data, errorCount, isValid} = channelCode.decode(frame);
  const parsedFrame = parseData(data);
  const isDoubtfulTone =
    parsedFrame.type === FrameType.TONE && errorCount > MAX_TONE_ERROR_COUNT;
  return isValid && !isDoubtfulTone ? parsedFrame : {type: FrameType.ERASURE};
}

/**
 * Returns a function that decodes the next frame of a stream to
 * `{type, tone, indices, log2Magnitudes}`. For voice and silence it also sets `model`.
 */
export function createParameterDecoder(format) {
  const quantizer = createMagnitudeQuantizer(format);

  return function decodeParameters(frame, model) {
    const {type, tone, indices} = parseFrame(format, frame);
    if (type === FrameType.TONE || type === FrameType.ERASURE) {
      return {type, tone};
    }
    const {fundamentalRadians, harmonicCount} = format.decodePitch(indices);
    model.fundamentalRadians = fundamentalRadians;
    model.harmonicCount = harmonicCount;
    format.decodeVoicing(indices[VOICING_FIELD], model);

    const log2Magnitudes = quantizer.dequantizeMagnitudes(
      indices,
      harmonicCount,
    );
    if (type === FrameType.VOICE) {
      quantizer.advancePredictor();
    }
    const {magnitudes, voicing} = model;
    const unvoicedScale = format.getUnvoicedScale(fundamentalRadians);
    for (let index = 0; index < harmonicCount; index++) {
      magnitudes[index] =
        2 ** log2Magnitudes[index] * (voicing[index] ? 1 : unvoicedScale);
    }
    return {type, indices, log2Magnitudes};
  };
}

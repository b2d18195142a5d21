import {
  FRAME_LENGTH,
  SUBFRAME_LENGTH,
  copyHarmonicModel,
  createHarmonicModel,
} from '../dsp/harmonicModel';
import {createHarmonicSynthesizer} from '../dsp/harmonicSynthesizer';
import {enhanceMagnitudes} from './enhanceMagnitudes';
import {FrameType} from './frameFields';
import {interpolateModels} from './interpolateModels';
import {createParameterDecoder} from './parameterDecoder';

export function createMbeDecoder(format) {
  const decodeParameters = createParameterDecoder(format);
  const {synthesizeSubframe, synthesizeTone} = createHarmonicSynthesizer();
  const startModel = createHarmonicModel();
  const middleModel = createHarmonicModel();
  const endModel = createHarmonicModel();
  let activeTone = null;

  function synthesizeFrame() {
    const samples = new Int16Array(FRAME_LENGTH);
    if (activeTone) {
      synthesizeTone(activeTone, samples, 0);
      synthesizeTone(activeTone, samples, SUBFRAME_LENGTH);
    } else {
      interpolateModels(startModel, endModel, middleModel);
      synthesizeSubframe(middleModel, samples, 0);
      synthesizeSubframe(endModel, samples, SUBFRAME_LENGTH);
    }
    copyHarmonicModel(endModel, startModel);
    return samples;
  }

  function decodeFrame(frame) {
    const {type, tone} = decodeParameters(frame, endModel);
    if (type === FrameType.ERASURE) {
      return null;
    }
    activeTone = tone;
    if (type === FrameType.TONE) {
      endModel.magnitudes.fill(0);
    } else {
      enhanceMagnitudes(endModel);
    }
    return synthesizeFrame();
  }

  return {decodeFrame, extrapolateFrame: synthesizeFrame};
}

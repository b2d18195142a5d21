import {SAMPLE_RATE} from '../../constants';
import {
  FRAME_LENGTH,
  RADIANS_PER_HZ,
  SUBFRAME_LENGTH,
  createHarmonicModel,
} from '../dsp/harmonicModel';
import {createHarmonicSynthesizer} from '../dsp/harmonicSynthesizer';
import {sampleEnvelope} from './envelope';
import {
  END_VOICING_FIELD,
  ENERGY_FIELD,
  MIDDLE_VOICING_FIELD,
  PITCH_FIELD,
  createFrameFields,
} from './frameFields';
import {createFlatLsps} from './lpc';
import {ENERGY_LEVELS_DB, PITCH_LEVELS_HZ} from './tables';

const INITIAL_EXCITATION = {
  isVoiced: false,
  pitchHz: PITCH_LEVELS_HZ[0],
  energyDb: ENERGY_LEVELS_DB[0],
};

/** Returns the excitation at the end of a 20 ms segment. */
function readExcitation(segment) {
  return {
    isVoiced: segment[END_VOICING_FIELD] === 1,
    pitchHz: PITCH_LEVELS_HZ[segment[PITCH_FIELD]],
    energyDb: ENERGY_LEVELS_DB[segment[ENERGY_FIELD]],
  };
}

/** Returns the excitation in the middle of a segment, where only voicing is sent. */
function interpolateExcitation(start, end, segment) {
  const startPitchHz = start.isVoiced ? start.pitchHz : end.pitchHz;
  const endPitchHz = end.isVoiced ? end.pitchHz : startPitchHz;
  return {
    isVoiced:
      segment[MIDDLE_VOICING_FIELD] === 1 && (start.isVoiced || end.isVoiced),
    pitchHz: (startPitchHz + endPitchHz) / 2,
    energyDb: (start.energyDb + end.energyDb) / 2,
  };
}

export function createCodec2Decoder(mode) {
  const sampleCount = mode.segmentCount * FRAME_LENGTH;
  const synthesizer = createHarmonicSynthesizer();
  const fields = createFrameFields(mode);
  const model = createHarmonicModel();
  const startLsps = createFlatLsps();
  const endLsps = createFlatLsps();
  const lsps = createFlatLsps();
  let lastExcitation = INITIAL_EXCITATION;

  function decodeSubframe({isVoiced, pitchHz, energyDb}, samples, offset) {
    const endWeight = (offset + SUBFRAME_LENGTH) / sampleCount;
    for (let index = 0; index < lsps.length; index++) {
      lsps[index] =
        (1 - endWeight) * startLsps[index] + endWeight * endLsps[index];
    }
    model.fundamentalRadians = pitchHz * RADIANS_PER_HZ;
    model.harmonicCount = Math.floor(SAMPLE_RATE / 2 / pitchHz);
    model.voicing.fill(Number(isVoiced));
    sampleEnvelope({lsps, energyDb, isVoiced}, model);
    synthesizer.synthesizeSubframe(model, samples, offset);
  }

  function decodeFrame(frame) {
    const samples = new Int16Array(sampleCount);
    fields.unpackFrame(frame);
    startLsps.set(endLsps);
    mode.lspQuantizer.dequantizeLsps(fields.lspIndices, endLsps);
    fields.segments.forEach((segment, index) => {
      const offset = index * FRAME_LENGTH;
      const end = readExcitation(segment);
      const middle = interpolateExcitation(lastExcitation, end, segment);
      decodeSubframe(middle, samples, offset);
      decodeSubframe(end, samples, offset + SUBFRAME_LENGTH);
      lastExcitation = end;
    });
    return samples;
  }

  function extrapolateFrame() {
    const samples = new Int16Array(sampleCount);
    for (let offset = 0; offset < sampleCount; offset += SUBFRAME_LENGTH) {
      synthesizer.synthesizeSubframe(model, samples, offset);
    }
    return samples;
  }

  return {decodeFrame, extrapolateFrame};
}

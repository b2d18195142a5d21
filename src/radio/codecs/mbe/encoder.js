import {MAX_HARMONIC_COUNT, createHarmonicModel} from '../dsp/harmonicModel';
import {findNearestIndex} from '../dsp/math';
import {createSpeechAnalyzer} from '../dsp/speechAnalyzer';
import {PITCH_FIELD, VOICING_FIELD} from './frameFields';
import {createMagnitudeQuantizer} from './magnitudeQuantizer';
import {
  computePerceptualWeights,
  estimateMagnitudes,
  estimateVoicing,
} from './modelAnalysis';

const {PI, log2, max} = Math;

// Noise has no pitch; this period sets the resolution of its spectrum.
const UNVOICED_PERIOD = 80;
const MIN_CODED_MAGNITUDE = 0.05;

export function createMbeEncoder(format) {
  const periods = format.pitches.map(
    pitch => (2 * PI) / pitch.fundamentalRadians,
  );
  const analyzer = createSpeechAnalyzer({maxPeriod: max(...periods)});
  const quantizer = createMagnitudeQuantizer(format);
  const model = createHarmonicModel();
  const indices = new Uint16Array(MAX_HARMONIC_COUNT);
  const voicingPreferences = new Float64Array(MAX_HARMONIC_COUNT);
  const target = new Float64Array(MAX_HARMONIC_COUNT);
  const weights = new Float64Array(MAX_HARMONIC_COUNT);
  let frameIndex = 0;

  function quantizePitch(period) {
    indices[PITCH_FIELD] = findNearestIndex(periods, period);
    Object.assign(model, format.pitches[indices[PITCH_FIELD]]);
  }

  /** Returns whether any harmonic is voiced. */
  function quantizeVoicing(analysis) {
    estimateVoicing(analysis, model, voicingPreferences);
    indices[VOICING_FIELD] = format.encodeVoicing(voicingPreferences, model);
    model.voicing.fill(0);
    format.decodeVoicing(indices[VOICING_FIELD], model);
    return model.voicing.includes(1);
  }

  function quantizeMagnitudes() {
    const {fundamentalRadians, harmonicCount, magnitudes, voicing} = model;
    const unvoicedScale = format.getUnvoicedScale(fundamentalRadians);
    for (let index = 0; index < harmonicCount; index++) {
      const magnitude =
        magnitudes[index] / (voicing[index] ? 1 : unvoicedScale);
      target[index] = log2(magnitude + MIN_CODED_MAGNITUDE);
    }
    computePerceptualWeights(model, weights);
    quantizer.quantizeMagnitudes({target, weights, harmonicCount}, indices);
    quantizer.dequantizeMagnitudes(indices, harmonicCount);
    quantizer.advancePredictor();
  }

  function encodeFrame(samples) {
    const analysis = analyzer.analyzeFrame(samples);
    quantizePitch(analysis.period);
    const isVoiced = quantizeVoicing(analysis);
    if (!isVoiced) {
      quantizePitch(UNVOICED_PERIOD);
    }
    estimateMagnitudes(analysis, isVoiced, model);
    quantizeMagnitudes();
    const data = format.packData(indices, frameIndex++);
    return format.channelCode ? format.channelCode.encode(data) : data;
  }

  return {encodeFrame};
}

import {
  MAX_HARMONIC_COUNT,
  RADIANS_PER_HZ,
  createHarmonicModel,
} from '../dsp/harmonicModel';
import {findNearestIndex} from '../dsp/math';
import {measureMagnitudes} from '../dsp/spectrum';
import {createSpeechAnalyzer} from '../dsp/speechAnalyzer';
import {detectTone} from './detectTone';
import {estimateVoicing} from './estimateVoicing';
import {PITCH_FIELD, VOICING_FIELD} from './frameFields';
import {createMagnitudeQuantizer} from './magnitudeQuantizer';

const {PI, log2, max} = Math;

const MIN_CODED_MAGNITUDE = 0.05;
const MIN_AUDIBLE_MAGNITUDE = 1;
const LOUDNESS_EXPONENT = 0.6;
const CRITICAL_BAND_OFFSET_HZ = 400;

/** An error is more audible in a loud harmonic, and where critical bands are narrow. */
function computePerceptualWeights(model, weights) {
  const {fundamentalRadians, harmonicCount, magnitudes} = model;
  const fundamentalHz = fundamentalRadians / RADIANS_PER_HZ;
  for (let index = 0; index < harmonicCount; index++) {
    weights[index] =
      (magnitudes[index] + MIN_AUDIBLE_MAGNITUDE) ** LOUDNESS_EXPONENT /
      ((index + 1) * fundamentalHz + CRITICAL_BAND_OFFSET_HZ);
  }
}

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

  /** Also measures the magnitudes at the harmonics of the quantized pitch. */
  function selectPitch(pitchIndex, power) {
    indices[PITCH_FIELD] = pitchIndex;
    Object.assign(model, format.pitches[pitchIndex]);
    measureMagnitudes(power, model);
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

  function encodeVoice(analysis) {
    selectPitch(findNearestIndex(periods, analysis.period), analysis.power);
    const isVoiced = quantizeVoicing(analysis);
    if (!isVoiced) {
      selectPitch(format.unvoicedPitchIndex, analysis.power);
    }
    quantizeMagnitudes();
    return format.packData(indices, frameIndex++);
  }

  /** Returns null unless the frame is a signalling tone that `format` can carry. */
  function encodeTone({power}) {
    const tone = format.packTone ? detectTone(power) : null;
    const toneFields = tone && format.quantizeTone(tone);
    return toneFields && format.packTone(toneFields);
  }

  function encodeFrame(samples) {
    const analysis = analyzer.analyzeFrame(samples);
    const data = encodeTone(analysis) ?? encodeVoice(analysis);
    return format.channelCode ? format.channelCode.encode(data) : data;
  }

  return {encodeFrame};
}

import {SAMPLE_RATE} from '../../constants';
import {FRAME_LENGTH} from '../dsp/harmonicModel';
import {correlate, findNearestIndex} from '../dsp/math';
import {createSpeechAnalyzer, measureHarmonicity} from '../dsp/speechAnalyzer';
import {
  END_VOICING_FIELD,
  ENERGY_FIELD,
  MIDDLE_VOICING_FIELD,
  PITCH_FIELD,
  createFrameFields,
} from './frameFields';
import {LPC_ORDER, computeLpc, convertLpcToLsps, expandBandwidth} from './lpc';
import {ENERGY_LEVELS_DB, PITCH_LEVELS_HZ} from './tables';

const MAX_PERIOD = 160;
const VOICING_BAND_END_HZ = 1000;
const VOICING_THRESHOLD = 0.4;
const FRICATIVE_VOICING_THRESHOLD = 0.8;
const BANDWIDTH_EXPANSION = 0.994;
// The lowest pitch gives other decoders the densest noise.
const UNVOICED_PITCH_INDEX = 0;

/** One bit voices the whole band, so a sound with most power above 2 kHz would buzz. */
function isFricative({windowedSamples}) {
  return correlate(windowedSamples, 0, 1, windowedSamples.length - 1) < 0;
}

/** Anything below the lowest energy level is played at that level; voiced, it would whistle. */
function isSilent({windowedSamples}) {
  const energy = correlate(windowedSamples, 0, 0, windowedSamples.length);
  return 10 * Math.log10(energy) < ENERGY_LEVELS_DB[0];
}

function detectVoicing(analysis) {
  if (isSilent(analysis)) {
    return false;
  }
  const harmonicity = measureHarmonicity(analysis, 0, VOICING_BAND_END_HZ);
  const threshold = isFricative(analysis)
    ? FRICATIVE_VOICING_THRESHOLD
    : VOICING_THRESHOLD;
  return (harmonicity + analysis.correlation) / 2 > threshold;
}

export function createCodec2Encoder(mode) {
  const analyzer = createSpeechAnalyzer({maxPeriod: MAX_PERIOD});
  const fields = createFrameFields(mode);
  const coefficients = new Float64Array(LPC_ORDER + 1);
  const lsps = new Float64Array(LPC_ORDER);
  let wasVoiced = false;

  function encodeSegment(samples, segment) {
    const analysis = analyzer.analyzeFrame(samples);
    const energy = computeLpc(analysis.windowedSamples, coefficients);
    const isVoiced = detectVoicing(analysis);
    segment[MIDDLE_VOICING_FIELD] = Number(wasVoiced || isVoiced);
    segment[END_VOICING_FIELD] = Number(isVoiced);
    segment[PITCH_FIELD] = isVoiced
      ? findNearestIndex(PITCH_LEVELS_HZ, SAMPLE_RATE / analysis.period)
      : UNVOICED_PITCH_INDEX;
    segment[ENERGY_FIELD] = findNearestIndex(
      ENERGY_LEVELS_DB,
      10 * Math.log10(energy),
    );
    wasVoiced = isVoiced;
  }

  function encodeFrame(samples) {
    fields.segments.forEach((segment, index) => {
      encodeSegment(samples.subarray(index * FRAME_LENGTH), segment);
    });
    expandBandwidth(coefficients, BANDWIDTH_EXPANSION);
    convertLpcToLsps(coefficients, lsps);
    mode.lspQuantizer.quantizeLsps(lsps, fields.lspIndices);
    return fields.packFrame();
  }

  return {encodeFrame};
}

import {RADIANS_PER_HZ} from '../dsp/harmonicModel';
import {clamp, interpolateAt} from '../dsp/math';
import {
  BIN_COUNT,
  applyWindow,
  computePowerSpectrum,
  createAnalysisWindow,
  measureMagnitudes,
} from '../dsp/spectrum';
import {measureHarmonicity} from '../dsp/speechAnalyzer';
import {memoize} from './memoize';

const {pow, round} = Math;

const VOICING_BAND_COUNT = 8;
const VOICING_BAND_HZ = 500;
const BAND_THRESHOLD = 0.6;
const BAND_THRESHOLD_SLOPE = 0;
const CORRELATION_SHARE = 0.5;
const MIN_VOICED_CORRELATION = 0.3;

const WINDOW_PERIOD_COUNT = 3;
const MIN_WINDOW_LENGTH = 192;
const MAX_WINDOW_LENGTH = 304;
const UNVOICED_WINDOW_LENGTH = 224;
const WINDOW_LENGTH_STEP = 16;

const LOUDNESS_EXPONENT = 0.3;
const CRITICAL_BAND_OFFSET_HZ = 400;
const MIN_AUDIBLE_MAGNITUDE = 1;

const bandScores = new Float64Array(VOICING_BAND_COUNT);
const power = new Float64Array(BIN_COUNT);

const getWindow = memoize(length => ({
  window: createAnalysisWindow(length),
  windowedSamples: new Float64Array(length),
}));

/** Writes to `preferences` how much better each harmonic is voiced than unvoiced. */
export function estimateVoicing(analysis, model, preferences) {
  const {fundamentalRadians, harmonicCount, magnitudes} = model;
  if (analysis.correlation < MIN_VOICED_CORRELATION) {
    preferences.fill(-1);
    return;
  }
  for (let band = 0; band < VOICING_BAND_COUNT; band++) {
    const harmonicity = measureHarmonicity(
      analysis,
      band * VOICING_BAND_HZ,
      (band + 1) * VOICING_BAND_HZ,
    );
    bandScores[band] =
      harmonicity +
      CORRELATION_SHARE * analysis.correlation -
      BAND_THRESHOLD -
      BAND_THRESHOLD_SLOPE * band;
  }
  measureMagnitudes(analysis.power, model);
  const bandsPerHarmonic =
    fundamentalRadians / (VOICING_BAND_HZ * RADIANS_PER_HZ);
  for (let index = 0; index < harmonicCount; index++) {
    preferences[index] =
      magnitudes[index] *
      interpolateAt(
        bandScores,
        VOICING_BAND_COUNT,
        (index + 1) * bandsPerHarmonic - 0.5,
      );
  }
}

/** Sets `model.magnitudes` with the shortest window that spans enough pitch periods. */
export function estimateMagnitudes({history, period}, isVoiced, model) {
  const voicedLength =
    WINDOW_LENGTH_STEP *
    round((WINDOW_PERIOD_COUNT * period) / WINDOW_LENGTH_STEP);
  const {window, windowedSamples} = getWindow(
    isVoiced
      ? clamp(voicedLength, MIN_WINDOW_LENGTH, MAX_WINDOW_LENGTH)
      : UNVOICED_WINDOW_LENGTH,
  );
  applyWindow(history, window, windowedSamples);
  computePowerSpectrum(windowedSamples, power);
  measureMagnitudes(power, model);
}

/** An error is more audible in a loud harmonic, and where critical bands are narrow. */
export function computePerceptualWeights(
  {fundamentalRadians, harmonicCount, magnitudes},
  weights,
) {
  const fundamentalHz = fundamentalRadians / RADIANS_PER_HZ;
  for (let index = 0; index < harmonicCount; index++) {
    weights[index] =
      pow(magnitudes[index] + MIN_AUDIBLE_MAGNITUDE, LOUDNESS_EXPONENT) /
      ((index + 1) * fundamentalHz + CRITICAL_BAND_OFFSET_HZ);
  }
}

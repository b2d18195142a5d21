import {RADIANS_PER_HZ} from '../dsp/harmonicModel';
import {interpolateAt} from '../dsp/math';
import {measureHarmonicity} from '../dsp/speechAnalyzer';

const BAND_COUNT = 8;
const BAND_WIDTH_HZ = 500;
const MIN_VOICED_CORRELATION = 0.4;
// A pitch glide blurs the upper harmonics, so the whole frame's correlation counts too.
const CORRELATION_WEIGHT = 1;
const LOWEST_BAND_THRESHOLD = 1.1;
const THRESHOLD_STEP = -0.04;

const bandScores = new Float64Array(BAND_COUNT);

/** Writes to `preferences` how much better each harmonic of `model` is voiced than unvoiced. */
export function estimateVoicing(analysis, model, preferences) {
  const {fundamentalRadians, harmonicCount, magnitudes} = model;
  if (analysis.correlation < MIN_VOICED_CORRELATION) {
    preferences.fill(-1);
    return;
  }
  for (let band = 0; band < BAND_COUNT; band++) {
    const startHz = band * BAND_WIDTH_HZ;
    bandScores[band] =
      measureHarmonicity(analysis, startHz, startHz + BAND_WIDTH_HZ) +
      CORRELATION_WEIGHT * analysis.correlation -
      (LOWEST_BAND_THRESHOLD + THRESHOLD_STEP * band);
  }
  const bandsPerHarmonic =
    fundamentalRadians / (BAND_WIDTH_HZ * RADIANS_PER_HZ);
  for (let index = 0; index < harmonicCount; index++) {
    const position = (index + 1) * bandsPerHarmonic - 0.5;
    preferences[index] =
      magnitudes[index] * interpolateAt(bandScores, BAND_COUNT, position);
  }
}

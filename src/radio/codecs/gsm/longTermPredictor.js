import {
  findPeak,
  getNormalizationShift,
  multiply,
  multiplyRounded,
  saturate,
} from './fixedPoint';
import {
  GAIN_FIELD,
  GAIN_LEVELS,
  GAIN_THRESHOLDS,
  LAG_FIELD,
  SUBFRAME_LENGTH,
} from './tables';

const MIN_LAG = 40;
const MAX_LAG = 120;
const MAX_SCALING_SHIFT = 6;

const scaledResidual = new Array(SUBFRAME_LENGTH).fill(0);
const correlations = new Array(MAX_LAG - MIN_LAG + 1).fill(0);

/** Takes three lags per pass, because array access dominates on Hermes. */
function correlateAllLags(residual, history) {
  const length = residual.length;
  for (let lag = MIN_LAG; lag < MAX_LAG; lag += 3) {
    const start = MAX_LAG - lag;
    let delayed1 = history[start - 1];
    let delayed2 = history[start - 2];
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    for (let index = 0; index < length; index++) {
      const sample = residual[index];
      const delayed0 = history[start + index];
      sum0 += sample * delayed0;
      sum1 += sample * delayed1;
      sum2 += sample * delayed2;
      delayed2 = delayed1;
      delayed1 = delayed0;
    }
    correlations[lag - MIN_LAG] = sum0;
    correlations[lag - MIN_LAG + 1] = sum1;
    correlations[lag - MIN_LAG + 2] = sum2;
  }
}

function quantizeGain(correlation, power) {
  if (correlation <= 0) {
    return 0;
  }
  if (correlation >= power) {
    return GAIN_THRESHOLDS.length;
  }
  const shift = getNormalizationShift(power);
  const numerator = (correlation << shift) >> 16;
  const denominator = (power << shift) >> 16;
  return GAIN_THRESHOLDS.filter(
    threshold => numerator > multiply(denominator, threshold),
  ).length;
}

/** Predicts each subframe of the short-term residual from the decoded ones before it. */
export function createLongTermPredictor() {
  const length = SUBFRAME_LENGTH;
  const history = new Int16Array(MAX_LAG);
  const olderHistory = history.subarray(length);
  const newestSubframe = history.subarray(MAX_LAG - length);
  const prediction = new Int16Array(length);
  let lastValidLag = MIN_LAG;

  function computePower(lag) {
    let power = 0;
    for (let index = 0; index < length; index++) {
      const sample = history[MAX_LAG - lag + index] >> 3;
      power += 2 * sample * sample;
    }
    return power;
  }

  return {
    /** Writes the lag and gain that best predict `residual` to `subframe`. */
    selectParameters(residual, subframe) {
      const shift = Math.max(
        0,
        MAX_SCALING_SHIFT - getNormalizationShift(findPeak(residual) << 16),
      );
      for (let index = 0; index < length; index++) {
        scaledResidual[index] = residual[index] >> shift;
      }
      correlateAllLags(scaledResidual, history);
      const maxCorrelation = Math.max.apply(null, correlations);
      const lag =
        MIN_LAG +
        (maxCorrelation > 0 ? correlations.indexOf(maxCorrelation) : 0);
      subframe[LAG_FIELD] = lag;
      subframe[GAIN_FIELD] = quantizeGain(
        (2 * maxCorrelation) >> (MAX_SCALING_SHIFT - shift),
        computePower(lag),
      );
    },

    predictSubframe(subframe) {
      const lag = subframe[LAG_FIELD];
      if (lag >= MIN_LAG && lag <= MAX_LAG) {
        lastValidLag = lag;
      }
      const gain = GAIN_LEVELS[subframe[GAIN_FIELD]];
      const start = MAX_LAG - lastValidLag;
      for (let index = 0; index < length; index++) {
        prediction[index] = multiplyRounded(gain, history[start + index]);
      }
      return prediction;
    },

    /** Adds `excitation` to the last prediction, and returns the decoded residual. */
    addExcitation(excitation) {
      history.set(olderHistory);
      for (let index = 0; index < length; index++) {
        newestSubframe[index] = saturate(prediction[index] + excitation[index]);
      }
      return newestSubframe;
    },
  };
}

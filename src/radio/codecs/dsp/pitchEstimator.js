import {correlate} from './math';
import {BIN_COUNT, FFT_SIZE} from './spectrum';

const {PI, abs, cos, floor, log, max, min, sqrt} = Math;

const MIN_PERIOD = 20;
const DECIMATION_FACTOR = 2;
const MIN_LAG = MIN_PERIOD / DECIMATION_FACTOR;
const CORRELATION_LENGTH = 64;
const PRE_EMPHASIS = 0.7;

// A candidate's score is its correlation plus these weighted terms.
const COMB_WEIGHT = 1;
const CONTINUITY_WEIGHT = 0.3;
// The analysis window lowers the comb score of long periods.
const LOG_PERIOD_WEIGHT = 0.08;
const MAX_CONTINUOUS_LOG_RATIO = 0.3;
const MIN_CANDIDATE_RATIO = 0.5;
const COMB_BIN_COUNT = 128;
const TRACK_DECAY = 0.8;

const REFINEMENT_STEP = 0.004;
const REFINEMENT_STEP_COUNT = 8;
const REFINEMENT_BIN_COUNT = 160;

/** Keeps the band below about 1 kHz, with rumble reduced, at half the rate. */
function decimate(samples, output) {
  const end = output.length - 1;
  let previous = 0;
  for (let index = 1; index < end; index++) {
    const center = DECIMATION_FACTOR * index;
    const current =
      3 * samples[center] +
      2 * (samples[center - 1] + samples[center + 1]) +
      (samples[center - 2] + samples[center + 2]);
    output[index] = index > 1 ? current - PRE_EMPHASIS * previous : 0;
    previous = current;
  }
}

/** Returns, from -1 to 1, how much of `spectrum` lies on the harmonics of `period`. */
function computeCombScore(spectrum, period) {
  const radiansPerBin = (2 * PI * period) / FFT_SIZE;
  let alignedSum = 0;
  let totalSum = 0;
  for (let bin = 2; bin < COMB_BIN_COUNT; bin++) {
    alignedSum += spectrum[bin] * cos(radiansPerBin * bin);
    totalSum += spectrum[bin];
  }
  return totalSum > 0 ? alignedSum / totalSum : 0;
}

/** Returns the period near `period` whose harmonics best meet the peaks of `spectrum`. */
function refinePeriod(spectrum, period) {
  const harmonicCount = floor((REFINEMENT_BIN_COUNT * period) / FFT_SIZE);
  let bestPeriod = period;
  let bestSum = 0;
  for (
    let step = -REFINEMENT_STEP_COUNT;
    step <= REFINEMENT_STEP_COUNT;
    step++
  ) {
    const candidate = period * (1 + step * REFINEMENT_STEP);
    const binSpacing = FFT_SIZE / candidate;
    let sum = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      // Parabolic interpolation around the nearest bin.
      const bin = (harmonic * binSpacing + 0.5) | 0;
      const offset = harmonic * binSpacing - bin;
      const lower = spectrum[bin - 1];
      const center = spectrum[bin];
      const upper = spectrum[bin + 1];
      sum +=
        center +
        0.5 * offset * (upper - lower + offset * (upper + lower - 2 * center));
    }
    if (sum > bestSum) {
      bestSum = sum;
      bestPeriod = candidate;
    }
  }
  return bestPeriod;
}

/**
 * Estimates pitch at the middle of `historyLength` samples. Peaks of the
 * normalized cross-correlation are the candidates; the spectrum and the recent
 * pitch choose among them, so no later frame is needed.
 */
export function createPitchEstimator({historyLength, maxPeriod}) {
  const decimatedLength = historyLength / DECIMATION_FACTOR;
  const maxLag = floor(maxPeriod / DECIMATION_FACTOR);
  const decimated = new Float64Array(decimatedLength);
  const cumulativeEnergy = new Float64Array(decimatedLength + 1);
  const correlations = new Float64Array(maxLag + 2);
  const spectrum = new Float64Array(BIN_COUNT);
  let trackedPeriod = maxPeriod / 2;
  let trackConfidence = 0;

  /** Fills `correlations` and returns their maximum. */
  function computeCorrelations() {
    for (let index = 0; index < decimatedLength; index++) {
      const sample = decimated[index];
      cumulativeEnergy[index + 1] = cumulativeEnergy[index] + sample * sample;
    }
    let maxCorrelation = 0;
    for (let lag = MIN_LAG - 1; lag <= maxLag + 1; lag++) {
      const start = (decimatedLength - CORRELATION_LENGTH - lag) >> 1;
      const end = start + CORRELATION_LENGTH;
      const energyProduct =
        (cumulativeEnergy[end] - cumulativeEnergy[start]) *
        (cumulativeEnergy[end + lag] - cumulativeEnergy[start + lag]);
      correlations[lag] =
        correlate(decimated, start, lag, CORRELATION_LENGTH) /
        sqrt(energyProduct + 1);
      maxCorrelation = max(maxCorrelation, correlations[lag]);
    }
    return maxCorrelation;
  }

  function scoreCandidate(period, correlation) {
    const logRatio = abs(log(period / trackedPeriod));
    const continuity = max(0, 1 - logRatio / MAX_CONTINUOUS_LOG_RATIO);
    return (
      correlation +
      COMB_WEIGHT * computeCombScore(spectrum, period) +
      CONTINUITY_WEIGHT * trackConfidence * continuity +
      LOG_PERIOD_WEIGHT * log(period)
    );
  }

  function selectCandidate(minCorrelation) {
    const best = {period: trackedPeriod, correlation: 0};
    let bestScore = -Infinity;
    for (let lag = MIN_LAG; lag <= maxLag; lag++) {
      const lower = correlations[lag - 1];
      const center = correlations[lag];
      const upper = correlations[lag + 1];
      if (center > minCorrelation && center > lower && center >= upper) {
        const offset =
          (0.5 * (upper - lower)) / (center - lower + (center - upper));
        const period = DECIMATION_FACTOR * (lag + offset);
        const correlation = min(1, center + 0.25 * (upper - lower) * offset);
        const score = scoreCandidate(period, correlation);
        if (score > bestScore) {
          bestScore = score;
          best.period = period;
          best.correlation = correlation;
        }
      }
    }
    return best;
  }

  /** Returns the period in samples, and the correlation (0 to 1) at that lag. */
  function estimatePitch(history, power) {
    const binCount = spectrum.length;
    for (let bin = 0; bin < binCount; bin++) {
      spectrum[bin] = sqrt(power[bin]);
    }
    decimate(history, decimated);
    const {period, correlation} = selectCandidate(
      MIN_CANDIDATE_RATIO * computeCorrelations(),
    );
    trackConfidence *= TRACK_DECAY;
    if (correlation * correlation > trackConfidence) {
      trackConfidence = correlation * correlation;
      trackedPeriod = period;
    }
    return {period: refinePeriod(spectrum, period), correlation};
  }

  return {estimatePitch};
}

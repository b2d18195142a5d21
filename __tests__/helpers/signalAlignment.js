// Globals are slow to look up inside Jest's sandbox.
const {abs, max, min, sqrt} = Math;

const DEFAULT_MAX_DELAY_SAMPLES = 1600;
const ENVELOPE_RADIUS = 36;
const ENVELOPE_STRIDE = 8;
const DELAY_STEPS = [64, 8, 1];

/** Returns the Pearson correlation of every `stride`-th pair, or 0 if either has no variance. */
export function computeCorrelation(first, second, stride = 1) {
  let count = 0;
  let firstSum = 0;
  let secondSum = 0;
  for (let index = 0; index < first.length; index += stride) {
    count++;
    firstSum += first[index];
    secondSum += second[index];
  }
  const firstMean = firstSum / count;
  const secondMean = secondSum / count;
  let covariance = 0;
  let firstVariance = 0;
  let secondVariance = 0;
  for (let index = 0; index < first.length; index += stride) {
    const firstDeviation = first[index] - firstMean;
    const secondDeviation = second[index] - secondMean;
    covariance += firstDeviation * secondDeviation;
    firstVariance += firstDeviation * firstDeviation;
    secondVariance += secondDeviation * secondDeviation;
  }
  const denominator = sqrt(firstVariance * secondVariance);
  return denominator > 0 ? covariance / denominator : 0;
}

/** Returns views of the overlap after `degraded` is advanced by `delaySamples`. */
export function alignSignals(reference, degraded, delaySamples) {
  const signals = [
    reference.subarray(max(0, -delaySamples)),
    degraded.subarray(max(0, delaySamples)),
  ];
  const length = min(signals[0].length, signals[1].length);
  return signals.map(samples => samples.subarray(0, length));
}

/** Returns, for each sample, the sum of the magnitudes within ENVELOPE_RADIUS. */
function computeMovingSum(samples) {
  const {length} = samples;
  const totals = new Float64Array(length + 1);
  for (let index = 0; index < length; index++) {
    totals[index + 1] = totals[index] + abs(samples[index]);
  }
  const sums = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    sums[index] =
      totals[min(length, index + ENVELOPE_RADIUS + 1)] -
      totals[max(0, index - ENVELOPE_RADIUS)];
  }
  return sums;
}

/** Two moving sums make a triangular window. The root keeps peaks from dominating. */
const computeEnvelope = samples =>
  computeMovingSum(computeMovingSum(samples)).map(sqrt);

/**
 * Returns the number of samples by which `degraded` lags `reference`. It compares
 * amplitude envelopes, because vocoders do not preserve the waveform.
 */
export function estimateDelay(
  reference,
  degraded,
  maxDelaySamples = DEFAULT_MAX_DELAY_SAMPLES,
) {
  const envelopes = [reference, degraded].map(computeEnvelope);
  let bestDelay = 0;
  let bestCorrelation = 0;

  function searchRange(centerDelay, radius, step) {
    const firstDelay = max(-maxDelaySamples, centerDelay - radius);
    const lastDelay = min(maxDelaySamples, centerDelay + radius);
    for (let delay = firstDelay; delay <= lastDelay; delay += step) {
      const correlation = computeCorrelation(
        ...alignSignals(...envelopes, delay),
        ENVELOPE_STRIDE,
      );
      if (correlation > bestCorrelation) {
        bestCorrelation = correlation;
        bestDelay = delay;
      }
    }
  }

  DELAY_STEPS.forEach((step, index) =>
    searchRange(bestDelay, DELAY_STEPS[index - 1] ?? maxDelaySamples, step),
  );
  return bestDelay;
}

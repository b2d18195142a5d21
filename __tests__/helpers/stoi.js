/**
 * Short-Time Objective Intelligibility (STOI) for 8 kHz speech.
 *
 * Algorithm: Taal, Hendriks, Heusdens and Jensen, "An Algorithm for Intelligibility Prediction of
 * Time-Frequency Weighted Noisy Speech", IEEE TASLP 19(7), 2011.
 */

// Globals are slow to look up inside Jest's sandbox.
const {Math, Float64Array} = globalThis;

const INPUT_SAMPLE_RATE = 8000;
const UPSAMPLE_FACTOR = 5;
const DOWNSAMPLE_FACTOR = 4;
const ANALYSIS_SAMPLE_RATE =
  (INPUT_SAMPLE_RATE * UPSAMPLE_FACTOR) / DOWNSAMPLE_FACTOR;
const RESAMPLER_HALF_LENGTH = 48 * UPSAMPLE_FACTOR;

const FRAME_LENGTH = 256;
const HOP_LENGTH = FRAME_LENGTH / 2;
const FFT_SIZE = 512;
const BAND_COUNT = 15;
const LOWEST_CENTER_FREQUENCY_HZ = 150;
const SEGMENT_FRAME_COUNT = 30;
const DYNAMIC_RANGE_DB = 40;
const MIN_SIGNAL_TO_DISTORTION_DB = -15;
const CLIPPING_FACTOR = 1 + 10 ** (-MIN_SIGNAL_TO_DISTORTION_DB / 20);

const DEFAULT_MAX_DELAY_SAMPLES = 1600;
const ENVELOPE_WINDOW_LENGTH = 161;
const COARSE_DELAY_STEP = 16;
const ENVELOPE_STRIDE = 8;
const REFINEMENT_DELAY_STEPS = [16, 4];
const MAX_REFINEMENT_SAMPLES = 320;

const FRAME_WINDOW = createHannWindow(FRAME_LENGTH);
const ENVELOPE_WINDOW = createHannWindow(ENVELOPE_WINDOW_LENGTH);
const RESAMPLER_KERNEL = createResamplerKernel();
const BAND_EDGE_BINS = createBandEdgeBins();

/** Returns a symmetric Hann window that excludes the zero-valued endpoints. */
function createHannWindow(length) {
  return Float64Array.from(
    {length},
    (_, index) =>
      0.5 - 0.5 * Math.cos((2 * Math.PI * (index + 1)) / (length + 1)),
  );
}

/** Returns a Blackman-windowed sinc low-pass filter with its cutoff at the input Nyquist frequency. */
function createResamplerKernel() {
  return Float64Array.from(
    {length: 2 * RESAMPLER_HALF_LENGTH + 1},
    (_, index) => {
      const offset = index - RESAMPLER_HALF_LENGTH;
      const sincAngle = (Math.PI * offset) / UPSAMPLE_FACTOR;
      const windowAngle = (Math.PI * offset) / RESAMPLER_HALF_LENGTH;
      const sinc = offset === 0 ? 1 : Math.sin(sincAngle) / sincAngle;
      return (
        sinc *
        (0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle))
      );
    },
  );
}

/** Returns BAND_COUNT + 1 FFT bin indices; one-third octave band k spans [edges[k], edges[k + 1]). */
function createBandEdgeBins() {
  return Array.from({length: BAND_COUNT + 1}, (_, bandIndex) => {
    const edgeFrequency =
      LOWEST_CENTER_FREQUENCY_HZ * 2 ** ((2 * bandIndex - 1) / 6);
    return Math.round((edgeFrequency * FFT_SIZE) / ANALYSIS_SAMPLE_RATE);
  });
}

function computeEnergy(values) {
  let energy = 0;
  for (let index = 0; index < values.length; index++)
    energy += values[index] * values[index];
  return energy;
}

function computeMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

/** Returns the Pearson correlation of two equal-length vectors, or 0 if either has zero variance. */
function computeCorrelation(first, second) {
  const firstMean = computeMean(first);
  const secondMean = computeMean(second);
  let covariance = 0;
  let firstVariance = 0;
  let secondVariance = 0;
  for (let index = 0; index < first.length; index++) {
    const firstDeviation = first[index] - firstMean;
    const secondDeviation = second[index] - secondMean;
    covariance += firstDeviation * secondDeviation;
    firstVariance += firstDeviation * firstDeviation;
    secondVariance += secondDeviation * secondDeviation;
  }
  const denominator = Math.sqrt(firstVariance * secondVariance);
  return denominator > 0 ? covariance / denominator : 0;
}

/** Computes an in-place radix-2 FFT. The length of `real` and `imaginary` must be a power of two. */
function computeFft(real, imaginary) {
  const size = real.length;
  for (let index = 1, reversedIndex = 0; index < size; index++) {
    let bit = size >> 1;
    for (; reversedIndex & bit; bit >>= 1) reversedIndex ^= bit;
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      [real[index], real[reversedIndex]] = [real[reversedIndex], real[index]];
      [imaginary[index], imaginary[reversedIndex]] = [
        imaginary[reversedIndex],
        imaginary[index],
      ];
    }
  }
  for (let halfSize = 1; halfSize < size; halfSize *= 2) {
    for (let offset = 0; offset < halfSize; offset++) {
      const twiddleReal = Math.cos((Math.PI * offset) / halfSize);
      const twiddleImaginary = -Math.sin((Math.PI * offset) / halfSize);
      for (
        let evenIndex = offset;
        evenIndex < size;
        evenIndex += 2 * halfSize
      ) {
        const oddIndex = evenIndex + halfSize;
        const productReal =
          real[oddIndex] * twiddleReal - imaginary[oddIndex] * twiddleImaginary;
        const productImaginary =
          real[oddIndex] * twiddleImaginary + imaginary[oddIndex] * twiddleReal;
        real[oddIndex] = real[evenIndex] - productReal;
        imaginary[oddIndex] = imaginary[evenIndex] - productImaginary;
        real[evenIndex] += productReal;
        imaginary[evenIndex] += productImaginary;
      }
    }
  }
}

/** Resamples `samples` from INPUT_SAMPLE_RATE to ANALYSIS_SAMPLE_RATE with zero group delay. */
function resampleSignal(samples) {
  const length = Math.ceil(
    (samples.length * UPSAMPLE_FACTOR) / DOWNSAMPLE_FACTOR,
  );
  return Float64Array.from({length}, (_, outputIndex) => {
    const kernelStart = outputIndex * DOWNSAMPLE_FACTOR - RESAMPLER_HALF_LENGTH;
    const kernelEnd = kernelStart + 2 * RESAMPLER_HALF_LENGTH;
    const firstIndex = Math.max(0, Math.ceil(kernelStart / UPSAMPLE_FACTOR));
    const lastIndex = Math.min(
      samples.length - 1,
      Math.floor(kernelEnd / UPSAMPLE_FACTOR),
    );
    let sum = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      sum +=
        samples[index] *
        RESAMPLER_KERNEL[index * UPSAMPLE_FACTOR - kernelStart];
    }
    return sum;
  });
}

/** Splits `samples` into Hann-windowed frames with 50% overlap. */
function splitFrames(samples) {
  const frames = [];
  for (
    let start = 0;
    start + FRAME_LENGTH < samples.length;
    start += HOP_LENGTH
  ) {
    frames.push(
      FRAME_WINDOW.map((weight, index) => weight * samples[start + index]),
    );
  }
  return frames;
}

function overlapAddFrames(frames) {
  const samples = new Float64Array((frames.length + 1) * HOP_LENGTH);
  frames.forEach((frame, frameIndex) => {
    for (let index = 0; index < FRAME_LENGTH; index++) {
      samples[frameIndex * HOP_LENGTH + index] += frame[index];
    }
  });
  return samples;
}

/** Drops from both signals each frame in which `reference` is DYNAMIC_RANGE_DB below its peak frame. */
function removeSilentFrames(reference, degraded) {
  const referenceFrames = splitFrames(reference);
  const energies = referenceFrames.map(computeEnergy);
  const maxEnergy = energies.reduce(
    (maximum, energy) => Math.max(maximum, energy),
    0,
  );
  const threshold = maxEnergy * 10 ** (-DYNAMIC_RANGE_DB / 10);
  const isActiveFrame = (_, frameIndex) => energies[frameIndex] > threshold;
  return [referenceFrames, splitFrames(degraded)].map(frames =>
    overlapAddFrames(frames.filter(isActiveFrame)),
  );
}

/** Returns one-third octave band magnitudes, indexed as [bandIndex][frameIndex]. */
function computeBandEnvelopes(samples) {
  const frames = splitFrames(samples);
  const envelopes = Array.from(
    {length: BAND_COUNT},
    () => new Float64Array(frames.length),
  );
  frames.forEach((frame, frameIndex) => {
    const real = new Float64Array(FFT_SIZE);
    const imaginary = new Float64Array(FFT_SIZE);
    real.set(frame);
    computeFft(real, imaginary);
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
      let energy = 0;
      for (
        let bin = BAND_EDGE_BINS[bandIndex];
        bin < BAND_EDGE_BINS[bandIndex + 1];
        bin++
      ) {
        energy += real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
      }
      envelopes[bandIndex][frameIndex] = Math.sqrt(energy);
    }
  });
  return envelopes;
}

/** Returns the intermediate intelligibility of one band over one segment (equations 3 to 5). */
function computeSegmentScore(referenceSegment, degradedSegment) {
  const degradedEnergy = computeEnergy(degradedSegment);
  if (degradedEnergy === 0) return 0;
  const gain = Math.sqrt(computeEnergy(referenceSegment) / degradedEnergy);
  const clippedSegment = degradedSegment.map((magnitude, index) =>
    Math.min(gain * magnitude, CLIPPING_FACTOR * referenceSegment[index]),
  );
  return computeCorrelation(referenceSegment, clippedSegment);
}

/** Returns the square-root-compressed, zero-phase amplitude envelope, one value per sample. */
function computeAmplitudeEnvelope(samples) {
  const halfLength = (ENVELOPE_WINDOW_LENGTH - 1) / 2;
  return Float64Array.from(samples, (_, centerIndex) => {
    const windowStart = centerIndex - halfLength;
    const lastIndex = Math.min(samples.length - 1, centerIndex + halfLength);
    let sum = 0;
    for (let index = Math.max(0, windowStart); index <= lastIndex; index++) {
      sum += Math.abs(samples[index]) * ENVELOPE_WINDOW[index - windowStart];
    }
    return Math.sqrt(sum);
  });
}

/** Returns every `stride`-th sample of the overlap after `degraded` is advanced by `delaySamples`. */
function alignSignals(reference, degraded, delaySamples, stride = 1) {
  const referenceStart = Math.max(0, -delaySamples);
  const degradedStart = Math.max(0, delaySamples);
  const overlapLength = Math.min(
    reference.length - referenceStart,
    degraded.length - degradedStart,
  );
  const length = Math.max(0, Math.floor(overlapLength / stride));
  const alignedReference = new Float64Array(length);
  const alignedDegraded = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    alignedReference[index] = reference[referenceStart + index * stride];
    alignedDegraded[index] = degraded[degradedStart + index * stride];
  }
  return [alignedReference, alignedDegraded];
}

/**
 * Estimates the delay of `degraded` relative to `reference` by amplitude envelope correlation.
 * Waveform correlation is unsuitable because parametric vocoders do not preserve phase.
 *
 * @param {ArrayLike<number>} reference 8 kHz samples.
 * @param {ArrayLike<number>} degraded 8 kHz samples.
 * @param {number} [maxDelaySamples] Search limit in both directions.
 * @returns {number} Delay in samples; positive when `degraded` lags `reference`.
 */
export function estimateDelay(
  reference,
  degraded,
  maxDelaySamples = DEFAULT_MAX_DELAY_SAMPLES,
) {
  const envelopes = [reference, degraded].map(computeAmplitudeEnvelope);
  let bestDelay = 0;
  let bestCorrelation = 0;
  const searchRange = (centerDelay, radius, step) => {
    const firstDelay = Math.max(-maxDelaySamples, centerDelay - radius);
    const lastDelay = Math.min(maxDelaySamples, centerDelay + radius);
    for (let delay = firstDelay; delay <= lastDelay; delay += step) {
      const correlation = computeCorrelation(
        ...alignSignals(...envelopes, delay, ENVELOPE_STRIDE),
      );
      if (correlation > bestCorrelation) {
        bestCorrelation = correlation;
        bestDelay = delay;
      }
    }
  };
  searchRange(0, maxDelaySamples, COARSE_DELAY_STEP);
  searchRange(bestDelay, COARSE_DELAY_STEP, 1);
  return bestDelay;
}

/** Computes STOI with `degraded` advanced by exactly `delaySamples`. */
function computeStoiAtDelay(reference, degraded, delaySamples) {
  const resampledSignals = alignSignals(reference, degraded, delaySamples).map(
    resampleSignal,
  );
  const [referenceBands, degradedBands] = removeSilentFrames(
    ...resampledSignals,
  ).map(computeBandEnvelopes);
  const frameCount = referenceBands[0].length;
  if (frameCount < SEGMENT_FRAME_COUNT) {
    throw new RangeError(
      `reference and degraded overlap in ${frameCount} non-silent frames, expected at least ${SEGMENT_FRAME_COUNT}`,
    );
  }
  const segmentCount = frameCount - SEGMENT_FRAME_COUNT + 1;
  let scoreSum = 0;
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    for (let start = 0; start < segmentCount; start++) {
      scoreSum += computeSegmentScore(
        referenceBands[bandIndex].subarray(start, start + SEGMENT_FRAME_COUNT),
        degradedBands[bandIndex].subarray(start, start + SEGMENT_FRAME_COUNT),
      );
    }
  }
  return scoreSum / (BAND_COUNT * segmentCount);
}

/**
 * Returns the local STOI maximum nearest to the estimateDelay result. The refinement removes the
 * bias that envelope correlation has when a codec smears onsets.
 */
function findBestAlignment(reference, degraded) {
  const initialDelay = estimateDelay(reference, degraded);
  let bestAlignment = {
    stoi: computeStoiAtDelay(reference, degraded, initialDelay),
    delaySamples: initialDelay,
  };
  const visitedDelays = new Set([initialDelay]);
  for (const step of REFINEMENT_DELAY_STEPS.flatMap(stepSize => [
    stepSize,
    -stepSize,
  ])) {
    let delaySamples = bestAlignment.delaySamples + step;
    while (
      !visitedDelays.has(delaySamples) &&
      Math.abs(delaySamples - initialDelay) <= MAX_REFINEMENT_SAMPLES
    ) {
      visitedDelays.add(delaySamples);
      const stoi = computeStoiAtDelay(reference, degraded, delaySamples);
      if (stoi <= bestAlignment.stoi) break;
      bestAlignment = {stoi, delaySamples};
      delaySamples += step;
    }
  }
  return bestAlignment;
}

/**
 * Computes STOI after delay compensation. The score is invariant to the gain of either signal.
 *
 * @param {ArrayLike<number>} reference Clean 8 kHz samples.
 * @param {ArrayLike<number>} degraded Processed 8 kHz samples.
 * @param {{delaySamples?: number}} [options] An explicit `delaySamples` disables the delay search.
 * @returns {number} Mean correlation: 1 for identical signals, 0 if `degraded` is all zeros.
 * @throws {RangeError} If the overlap holds fewer than SEGMENT_FRAME_COUNT non-silent frames.
 */
export function computeStoi(reference, degraded, {delaySamples} = {}) {
  if (delaySamples === undefined)
    return findBestAlignment(reference, degraded).stoi;
  if (!Number.isInteger(delaySamples)) {
    throw new RangeError(
      `delaySamples must be an integer, received ${delaySamples}`,
    );
  }
  return computeStoiAtDelay(reference, degraded, delaySamples);
}

/**
 * Returns STOI, the estimated delay, the level of `degraded` relative to `reference` in dB, and
 * `overlapRatio`: the fraction of `reference` that was scored, which exposes truncated output.
 */
export function compareSignals(reference, degraded) {
  const {stoi, delaySamples} = findBestAlignment(reference, degraded);
  const [alignedReference, alignedDegraded] = alignSignals(
    reference,
    degraded,
    delaySamples,
  );
  const levelDb =
    10 *
    Math.log10(
      computeEnergy(alignedDegraded) / computeEnergy(alignedReference),
    );
  return {
    stoi,
    delaySamples,
    levelDb,
    overlapRatio: alignedReference.length / reference.length,
  };
}

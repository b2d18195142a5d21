/**
 * Short-Time Objective Intelligibility (STOI) for 8 kHz speech.
 *
 * Algorithm: Taal, Hendriks, Heusdens and Jensen, "An Algorithm for Intelligibility Prediction of
 * Time-Frequency Weighted Noisy Speech", IEEE TASLP 19(7), 2011.
 */
import FFT from 'fft.js';
import {
  alignSignals,
  computeCorrelation,
  estimateDelay,
} from './signalAlignment';

export {estimateDelay};

// Globals are slow to look up inside Jest's sandbox.
const {Math, Float64Array} = globalThis;

const INPUT_SAMPLE_RATE = 8000;
const UPSAMPLE_FACTOR = 5;
const DOWNSAMPLE_FACTOR = 4;
const ANALYSIS_SAMPLE_RATE =
  (INPUT_SAMPLE_RATE * UPSAMPLE_FACTOR) / DOWNSAMPLE_FACTOR;
const RESAMPLER_HALF_LENGTH = 16 * UPSAMPLE_FACTOR;

const FRAME_LENGTH = 256;
const HOP_LENGTH = FRAME_LENGTH / 2;
const FFT_SIZE = 512;
const BAND_COUNT = 15;
const LOWEST_CENTER_FREQUENCY_HZ = 150;
const SEGMENT_FRAME_COUNT = 30;
const DYNAMIC_RANGE_DB = 40;
const MIN_SIGNAL_TO_DISTORTION_DB = -15;
const CLIPPING_FACTOR = 1 + 10 ** (-MIN_SIGNAL_TO_DISTORTION_DB / 20);

const REFINEMENT_DELAY_STEPS = [16, 4];
const MAX_REFINEMENT_SAMPLES = 320;

const FRAME_WINDOW = createHannWindow(FRAME_LENGTH);
const RESAMPLER_KERNEL = createResamplerKernel();
const BAND_EDGE_BINS = createBandEdgeBins();
const clippedSegment = new Float64Array(SEGMENT_FRAME_COUNT);
const fft = new FFT(FFT_SIZE);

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

/** Sums the products of `samples`, spaced `stride` apart, and `kernel` placed at `kernelStart`. */
function applyKernel(samples, kernel, kernelStart, stride) {
  let index = Math.max(0, Math.ceil(kernelStart / stride));
  let sum = 0;
  for (
    let tap = index * stride - kernelStart;
    tap < kernel.length && index < samples.length;
    tap += stride
  ) {
    sum += samples[index++] * kernel[tap];
  }
  return sum;
}

/** Resamples `samples` from INPUT_SAMPLE_RATE to ANALYSIS_SAMPLE_RATE with zero group delay. */
function resampleSignal(samples) {
  const length = Math.ceil(
    (samples.length * UPSAMPLE_FACTOR) / DOWNSAMPLE_FACTOR,
  );
  const input = new Float64Array(samples);
  const output = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    output[index] = applyKernel(
      input,
      RESAMPLER_KERNEL,
      index * DOWNSAMPLE_FACTOR - RESAMPLER_HALF_LENGTH,
      UPSAMPLE_FACTOR,
    );
  }
  return output;
}

/** Splits `samples` into Hann-windowed frames with 50% overlap. */
function splitFrames(samples) {
  const frames = [];
  for (
    let start = 0;
    start + FRAME_LENGTH < samples.length;
    start += HOP_LENGTH
  ) {
    const frame = samples.slice(start, start + FRAME_LENGTH);
    for (let index = 0; index < FRAME_LENGTH; index++) {
      frame[index] *= FRAME_WINDOW[index];
    }
    frames.push(frame);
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
  const paddedFrame = new Float64Array(FFT_SIZE);
  const spectrum = fft.createComplexArray();
  frames.forEach((frame, frameIndex) => {
    paddedFrame.set(frame);
    fft.realTransform(spectrum, paddedFrame);
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
      let energy = 0;
      for (
        let bin = BAND_EDGE_BINS[bandIndex];
        bin < BAND_EDGE_BINS[bandIndex + 1];
        bin++
      ) {
        const real = spectrum[2 * bin];
        const imaginary = spectrum[2 * bin + 1];
        energy += real * real + imaginary * imaginary;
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
  for (let index = 0; index < SEGMENT_FRAME_COUNT; index++) {
    clippedSegment[index] = Math.min(
      gain * degradedSegment[index],
      CLIPPING_FACTOR * referenceSegment[index],
    );
  }
  return computeCorrelation(referenceSegment, clippedSegment);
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
 * Returns from 0 to 1, whatever the gain of either signal. Without `delaySamples`
 * it searches for the delay.
 */
export function computeStoi(reference, degraded, {delaySamples} = {}) {
  return delaySamples === undefined
    ? findBestAlignment(reference, degraded).stoi
    : computeStoiAtDelay(reference, degraded, delaySamples);
}

/** Returns `{stoi, delaySamples, levelDb}` of `degraded` relative to `reference`. */
export function compareSignals(reference, degraded) {
  const {stoi, delaySamples} = findBestAlignment(reference, degraded);
  const [referenceEnergy, degradedEnergy] = alignSignals(
    reference,
    degraded,
    delaySamples,
  ).map(computeEnergy);
  return {
    stoi,
    delaySamples,
    levelDb: 10 * Math.log10(degradedEnergy / referenceEnergy),
  };
}

import FFT from 'fft.js';

const {PI, cos, sqrt} = Math;

export const FFT_SIZE = 512;
export const BIN_COUNT = FFT_SIZE / 2;
export const BINS_PER_RADIAN = BIN_COUNT / PI;

const fft = new FFT(FFT_SIZE);
const fftInput = new Array(FFT_SIZE).fill(0);
const fftOutput = fft.createComplexArray();

/**
 * Returns a Hann window, scaled so that a sinusoid of amplitude 2·M has a total
 * power of M² in the spectrum.
 */
export function createAnalysisWindow(length) {
  const window = new Float64Array(length);
  const scale = 1 / sqrt((3 / 8) * (length - 1) * FFT_SIZE);
  for (let index = 0; index < length; index++) {
    window[index] = scale * (0.5 - 0.5 * cos((2 * PI * index) / (length - 1)));
  }
  return window;
}

/** Multiplies the middle of `samples` by `window`, into `output`. */
export function applyWindow(samples, window, output) {
  const length = window.length;
  const offset = (samples.length - length + 1) >> 1;
  for (let index = 0; index < length; index++) {
    output[index] = samples[offset + index] * window[index];
  }
}

/** Writes |DFT|² of the zero-padded `samples` to the BIN_COUNT bins of `power`. */
export function computePowerSpectrum(samples, power) {
  const sampleCount = samples.length;
  for (let index = 0; index < FFT_SIZE; index++) {
    fftInput[index] = index < sampleCount ? samples[index] : 0;
  }
  fft.realTransform(fftOutput, fftInput);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const real = fftOutput[2 * bin];
    const imaginary = fftOutput[2 * bin + 1];
    power[bin] = real * real + imaginary * imaginary;
  }
}

/** Sets each of `model.magnitudes` from the power within half a fundamental of it. */
export function measureMagnitudes(power, model) {
  const {harmonicCount, magnitudes} = model;
  const bandWidth = model.fundamentalRadians * BINS_PER_RADIAN;
  // Edges are offset by half a bin, so that bin k covers [k, k + 1).
  let edge = bandWidth / 2 + 0.5;
  let bin = edge | 0;
  for (let index = 0; index < harmonicCount; index++) {
    let bandPower = (bin + 1 - edge) * power[bin];
    edge += bandWidth;
    const lastBin = edge < BIN_COUNT ? edge | 0 : BIN_COUNT;
    for (bin++; bin < lastBin; bin++) {
      bandPower += power[bin];
    }
    if (bin < BIN_COUNT) {
      bandPower += (edge - bin) * power[bin];
    }
    magnitudes[index] = sqrt(bandPower);
  }
}

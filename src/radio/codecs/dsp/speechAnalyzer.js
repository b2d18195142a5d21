import {FRAME_LENGTH, RADIANS_PER_HZ} from './harmonicModel';
import {createPitchEstimator} from './pitchEstimator';
import {
  BINS_PER_RADIAN,
  BIN_COUNT,
  applyWindow,
  computePowerSpectrum,
  createAnalysisWindow,
} from './spectrum';

const {PI, cos, max, round, sin} = Math;

const WINDOW_LENGTH = 279;
const DC_FILTER_POLE = 0.99;
const MIN_WINDOW_CORRELATION = 0.25;

const analysisWindow = createAnalysisWindow(WINDOW_LENGTH);

/** The normalized autocorrelation of a Hann window (Boersma, 1993). */
function computeWindowCorrelation(lag) {
  const fraction = lag / WINDOW_LENGTH;
  const radians = 2 * PI * fraction;
  return ((1 - fraction) * (2 + cos(radians))) / 3 + sin(radians) / (2 * PI);
}

/** Returns how periodic a band of `analysis` is: about 1 if voiced and 0 for noise. */
export function measureHarmonicity({power, period}, startHz, endHz) {
  const binsPerHz = RADIANS_PER_HZ * BINS_PER_RADIAN;
  const radiansPerBin = period / BINS_PER_RADIAN;
  const endBin = round(endHz * binsPerHz);
  let alignedPower = 0;
  let totalPower = 0;
  for (let bin = round(startHz * binsPerHz); bin < endBin; bin++) {
    alignedPower += power[bin] * cos(radiansPerBin * bin);
    totalPower += power[bin];
  }
  const maxRatio = max(
    MIN_WINDOW_CORRELATION,
    computeWindowCorrelation(period),
  );
  return totalPower > 0 ? alignedPower / totalPower / maxRatio : 0;
}

/**
 * The front end of the Codec2 and MBE encoders. Each call takes 20 ms of samples
 * and describes the instant at their start, so the look-ahead is 20 ms.
 */
export function createSpeechAnalyzer({maxPeriod}) {
  const frameLength = FRAME_LENGTH;
  const historyLength = 2 * frameLength;
  const pitchEstimator = createPitchEstimator({historyLength, maxPeriod});
  const history = new Float64Array(historyLength);
  const windowedSamples = new Float64Array(WINDOW_LENGTH);
  const power = new Float64Array(BIN_COUNT);
  let lastInput = 0;

  function appendWithoutDc(samples) {
    let output = history[historyLength - 1];
    for (let index = 0; index < frameLength; index++) {
      output = samples[index] - lastInput + DC_FILTER_POLE * output;
      lastInput = samples[index];
      history[index] = history[frameLength + index];
      history[frameLength + index] = output;
    }
    // In digital silence the filter would decay into slow denormal numbers.
    history[historyLength - 1] = Math.fround(output);
  }

  /** The arrays of the result are overwritten by the next call. */
  function analyzeFrame(samples) {
    appendWithoutDc(samples);
    applyWindow(history, analysisWindow, windowedSamples);
    computePowerSpectrum(windowedSamples, power);
    const {period, correlation} = pitchEstimator.estimatePitch(history, power);
    return {history, windowedSamples, power, period, correlation};
  }

  return {analyzeFrame};
}

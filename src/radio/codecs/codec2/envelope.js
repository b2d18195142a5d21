import {
  MAX_HARMONIC_COUNT,
  RADIANS_PER_HZ,
  reshapeMagnitudes,
} from '../dsp/harmonicModel';
import {
  BIN_COUNT,
  computePowerSpectrum,
  measureMagnitudes,
} from '../dsp/spectrum';
import {
  LPC_ORDER,
  convertLspsToLpc,
  evaluatePowerResponse,
  expandBandwidth,
} from './lpc';

const MIN_FILTER_POWER = 1e-6;
const POSTFILTER_EXPANSION = 0.5;
const POSTFILTER_EXPONENT = 0.1;
// Makes up for the power that bandwidth expansion removes from the resonances.
const VOICED_POWER_GAIN = 1.4;
// An all-pole envelope overestimates the first harmonic of a low voice.
const LOW_CUT_HZ = 150;
const LOW_CUT_EXPONENT = 2;

const coefficients = new Float64Array(LPC_ORDER + 1);
const power = new Float64Array(BIN_COUNT);
const weights = new Float64Array(MAX_HARMONIC_COUNT);

/** Deepens the valleys between formants, leaving the spectral tilt unchanged. */
function applyPostfilter(model) {
  const {fundamentalRadians, harmonicCount, magnitudes} = model;
  expandBandwidth(coefficients, POSTFILTER_EXPANSION);
  for (let index = 0; index < harmonicCount; index++) {
    const inverseTilt = evaluatePowerResponse(
      coefficients,
      (index + 1) * fundamentalRadians,
    );
    weights[index] =
      (magnitudes[index] * magnitudes[index] * inverseTilt) **
      POSTFILTER_EXPONENT;
  }
  reshapeMagnitudes(model, weights);
}

function applyLowCut({fundamentalRadians, magnitudes}) {
  const ratio = fundamentalRadians / (LOW_CUT_HZ * RADIANS_PER_HZ);
  for (let harmonic = 1; harmonic * ratio < 1; harmonic++) {
    magnitudes[harmonic - 1] *= (harmonic * ratio) ** LOW_CUT_EXPONENT;
  }
}

/** Sets `model.magnitudes` from the LPC envelope given by `lsps` and `energyDb`. */
export function sampleEnvelope({lsps, energyDb, isVoiced}, model) {
  const energy = (isVoiced ? VOICED_POWER_GAIN : 1) * 10 ** (energyDb / 10);
  const binCount = power.length;
  convertLspsToLpc(lsps, coefficients);
  computePowerSpectrum(coefficients, power);
  for (let bin = 0; bin < binCount; bin++) {
    power[bin] = energy / (power[bin] + MIN_FILTER_POWER);
  }
  measureMagnitudes(power, model);
  applyPostfilter(model);
  applyLowCut(model);
}

import {MAX_HARMONIC_COUNT, reshapeMagnitudes} from '../dsp/harmonicModel';

const {PI, cos, max, min, sqrt} = Math;

// The standard allows 0.5, which costs intelligibility.
const MIN_ENHANCEMENT_WEIGHT = 0.65;
const MAX_ENHANCEMENT_WEIGHT = 1.2;
const UNCHANGED_FRACTION = 1 / 8;

const weights = new Float64Array(MAX_HARMONIC_COUNT);

/**
 * Sharpens the formants, which quantization flattens: the spectral amplitude
 * enhancement of TIA-102.BABA. Each harmonic is weighted by its height above a
 * one-pole fit of the spectrum.
 */
export function enhanceMagnitudes(model) {
  const {fundamentalRadians, harmonicCount, magnitudes} = model;
  let totalPower = 0;
  let firstCorrelation = 0;
  for (let index = 0; index < harmonicCount; index++) {
    const power = magnitudes[index] * magnitudes[index];
    totalPower += power;
    firstCorrelation += power * cos((index + 1) * fundamentalRadians);
  }
  const pole = firstCorrelation / totalPower;
  const scale =
    (0.96 * PI) / (fundamentalRadians * totalPower * (1 - pole * pole));
  const unchangedCount = (UNCHANGED_FRACTION * harmonicCount) | 0;
  weights.fill(1, 0, unchangedCount);
  for (let index = unchangedCount; index < harmonicCount; index++) {
    const inverseFit =
      scale *
      (1 + pole * pole - 2 * pole * cos((index + 1) * fundamentalRadians));
    const weight = sqrt(magnitudes[index] * sqrt(inverseFit));
    weights[index] = min(
      MAX_ENHANCEMENT_WEIGHT,
      max(MIN_ENHANCEMENT_WEIGHT, weight),
    );
  }
  reshapeMagnitudes(model, weights);
}

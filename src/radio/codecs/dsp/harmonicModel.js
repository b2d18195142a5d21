import {SAMPLE_RATE} from '../../constants';

export const RADIANS_PER_HZ = (2 * Math.PI) / SAMPLE_RATE;
export const FRAME_LENGTH = 160;
export const SUBFRAME_LENGTH = FRAME_LENGTH / 2;
export const MAX_HARMONIC_COUNT = 80;

/**
 * Speech at one instant, as both Codec2 and the MBE codecs describe it. Index i
 * is harmonic i + 1. A voiced harmonic is a sinusoid of amplitude
 * 2·magnitudes[i]; an unvoiced one is a band of noise of the same power.
 * A new model is silent.
 */
export function createHarmonicModel() {
  return {
    fundamentalRadians: Math.PI / 32,
    harmonicCount: 30,
    magnitudes: new Float64Array(MAX_HARMONIC_COUNT),
    voicing: new Uint8Array(MAX_HARMONIC_COUNT),
  };
}

export function copyHarmonicModel(source, destination) {
  destination.fundamentalRadians = source.fundamentalRadians;
  destination.harmonicCount = source.harmonicCount;
  destination.magnitudes.set(source.magnitudes);
  destination.voicing.set(source.voicing);
}

/** Multiplies the magnitudes by `weights`, then restores their total power. */
export function reshapeMagnitudes({harmonicCount, magnitudes}, weights) {
  let originalPower = 0;
  let weightedPower = 0;
  for (let index = 0; index < harmonicCount; index++) {
    const power = magnitudes[index] * magnitudes[index];
    originalPower += power;
    weightedPower += power * weights[index] * weights[index];
  }
  const gain = weightedPower > 0 ? Math.sqrt(originalPower / weightedPower) : 0;
  for (let index = 0; index < harmonicCount; index++) {
    magnitudes[index] *= gain * weights[index];
  }
}

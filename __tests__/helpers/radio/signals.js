import {SAMPLE_RATE} from '../../../src/radio/constants';

// Globals are slow to look up inside Jest's sandbox.
const {PI, cos, sin} = Math;

/** Returns a 16-bit sine wave; `amplitude` is a fraction of full scale. */
export function createTone(
  frequencyHz,
  durationMs,
  {amplitude = 0.3, sampleRate = SAMPLE_RATE} = {},
) {
  const phaseStep = (2 * PI * frequencyHz) / sampleRate;
  return new Int16Array((sampleRate * durationMs) / 1000).map(
    (_, index) => 32767 * amplitude * sin(phaseStep * index),
  );
}

export function convertToFloat(samples) {
  return Float32Array.from(samples, sample => sample / 32768);
}

export function concatSamples(blocks, ArrayType = Int16Array) {
  const samples = new ArrayType(
    blocks.reduce((sum, {length}) => sum + length, 0),
  );
  blocks.reduce((offset, block) => {
    samples.set(block, offset);
    return offset + block.length;
  }, 0);
  return samples;
}

/** Returns for how long `frequencyHz` is the main content of `samples`. */
export function measureToneMs(samples, frequencyHz, sampleRate = SAMPLE_RATE) {
  const blockMs = 20;
  const blockLength = (sampleRate * blockMs) / 1000;
  const phaseStep = (2 * PI * frequencyHz) / sampleRate;
  const minEnergy = blockLength * 100 ** 2;
  let toneMs = 0;
  for (let end = blockLength; end <= samples.length; end += blockLength) {
    let [real, imaginary, energy] = [0, 0, 0];
    samples.subarray(end - blockLength, end).forEach((sample, index) => {
      real += sample * cos(phaseStep * index);
      imaginary += sample * sin(phaseStep * index);
      energy += sample * sample;
    });
    const toneEnergy = (2 * (real ** 2 + imaginary ** 2)) / blockLength;
    if (energy > minEnergy && toneEnergy > energy / 2) {
      toneMs += blockMs;
    }
  }
  return toneMs;
}

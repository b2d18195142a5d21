import {
  MAX_HARMONIC_COUNT,
  RADIANS_PER_HZ,
  SUBFRAME_LENGTH,
} from './harmonicModel';
import {createOscillatorBank} from './oscillatorBank';

const {PI, log, sqrt} = Math;

const TWO_PI = 2 * PI;
const NOISE_BAND_COUNT = 50;
const NOISE_BAND_RADIANS = PI / NOISE_BAND_COUNT;
const HILBERT_RADIUS = 11;
// Below the exact 2/π, since fast phase changes cancel in the cross-fade.
const HILBERT_SCALE = 0.42;
// Nominally 2; the excess makes up for the 0.5 dB lost in cross-fades.
const AMPLITUDE_PER_MAGNITUDE = 2.12;
const MIN_MAGNITUDE = 0.01;

/** Renders harmonic models, 10 ms apart, as continuous speech. */
export function createHarmonicSynthesizer() {
  const {addSinusoid, renderSubframe} = createOscillatorBank();
  const subframeLength = SUBFRAME_LENGTH;
  const logEnvelope = new Float64Array(MAX_HARMONIC_COUNT + 2 * HILBERT_RADIUS);
  let randomState = 1;
  const noisePhases = new Float64Array(NOISE_BAND_COUNT).map(
    () => TWO_PI * generateRandom(),
  );
  // Phases are stored for the middle of the next cross-fade, where they must agree.
  let fundamentalPhase = 0;
  let toneSampleCount = 0;

  /** Xorshift, from 0 to 1. Unlike Math.random it makes decoding repeatable. */
  function generateRandom() {
    randomState ^= randomState << 13;
    randomState ^= randomState >>> 17;
    randomState ^= randomState << 5;
    return (randomState >>> 0) / 0x100000000;
  }

  function updateLogEnvelope({harmonicCount, magnitudes}) {
    for (let index = 0; index < harmonicCount; index++) {
      logEnvelope[HILBERT_RADIUS + index] = log(
        magnitudes[index] + MIN_MAGNITUDE,
      );
    }
    const end = HILBERT_RADIUS + harmonicCount;
    logEnvelope.fill(logEnvelope[HILBERT_RADIUS], 0, HILBERT_RADIUS);
    logEnvelope.fill(logEnvelope[end - 1], end);
  }

  /** The phase of a minimum-phase vocal tract is the Hilbert transform of its log magnitude. */
  function computeEnvelopePhase(harmonicIndex) {
    const center = HILBERT_RADIUS + harmonicIndex;
    let sum = 0;
    for (let distance = 1; distance <= HILBERT_RADIUS; distance += 2) {
      sum +=
        (logEnvelope[center + distance] - logEnvelope[center - distance]) /
        distance;
    }
    return HILBERT_SCALE * sum;
  }

  function addVoicedHarmonics(model) {
    const {fundamentalRadians, harmonicCount, magnitudes, voicing} = model;
    const halfAdvance = (fundamentalRadians * subframeLength) / 2;
    const phase = fundamentalPhase + halfAdvance;
    fundamentalPhase = (phase + halfAdvance) % TWO_PI;
    updateLogEnvelope(model);
    for (let index = 0; index < harmonicCount; index++) {
      if (voicing[index]) {
        addSinusoid(
          AMPLITUDE_PER_MAGNITUDE * magnitudes[index],
          (index + 1) * fundamentalRadians,
          (index + 1) * phase + computeEnvelopePhase(index),
        );
      }
    }
  }

  /**
   * Noise is one sinusoid per narrow band, at a new random frequency in each
   * subframe. It follows the coded level more closely than filtered white noise.
   */
  function addNoiseBands({
    fundamentalRadians,
    harmonicCount,
    magnitudes,
    voicing,
  }) {
    const scale =
      AMPLITUDE_PER_MAGNITUDE * sqrt(NOISE_BAND_RADIANS / fundamentalRadians);
    for (let band = 0; band < NOISE_BAND_COUNT; band++) {
      const radians = (band + generateRandom()) * NOISE_BAND_RADIANS;
      const index = ((radians / fundamentalRadians + 0.5) | 0) - 1;
      if (index >= 0 && index < harmonicCount && !voicing[index]) {
        const halfAdvance = (radians * subframeLength) / 2;
        const phase = noisePhases[band] + halfAdvance;
        noisePhases[band] = (phase + halfAdvance) % TWO_PI;
        addSinusoid(scale * magnitudes[index], radians, phase);
      }
    }
  }

  /** Writes the 10 ms that lead from the previous model to `model`. */
  function synthesizeSubframe(model, output, offset) {
    addVoicedHarmonics(model);
    addNoiseBands(model);
    renderSubframe(output, offset);
  }

  /** Like synthesizeSubframe, for a signalling tone instead of speech. */
  function synthesizeTone({frequenciesHz, amplitude}, output, offset) {
    toneSampleCount += subframeLength;
    frequenciesHz.forEach(frequencyHz => {
      const radians = frequencyHz * RADIANS_PER_HZ;
      addSinusoid(amplitude, radians, radians * toneSampleCount);
    });
    renderSubframe(output, offset);
  }

  return {synthesizeSubframe, synthesizeTone};
}

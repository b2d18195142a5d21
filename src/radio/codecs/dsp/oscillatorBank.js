import {SUBFRAME_LENGTH} from './harmonicModel';

const {abs, cos, max, min} = Math;

const MAX_OSCILLATOR_COUNT = 160;
const OSCILLATORS_PER_PASS = 4;
const MAX_OUTPUT_SAMPLE = 32000;

/**
 * Sums sinusoids over two subframes and overlap-adds the result with a
 * triangular window. A phase is that at the end of the rendered subframe.
 */
export function createOscillatorBank() {
  const subframeLength = SUBFRAME_LENGTH;
  // Each oscillator is the recurrence s[n + 1] = coefficient·s[n] − s[n − 1].
  const coefficients = new Float64Array(MAX_OSCILLATOR_COUNT);
  const firstSamples = new Float64Array(MAX_OSCILLATOR_COUNT);
  const secondSamples = new Float64Array(MAX_OSCILLATOR_COUNT);
  const segment = new Float64Array(2 * subframeLength);
  const overlap = new Float64Array(subframeLength);
  let oscillatorCount = 0;

  function addSinusoid(amplitude, radians, phase) {
    const startPhase = phase - radians * subframeLength;
    coefficients[oscillatorCount] = 2 * cos(radians);
    firstSamples[oscillatorCount] = amplitude * cos(startPhase);
    secondSamples[oscillatorCount] = amplitude * cos(startPhase + radians);
    oscillatorCount++;
  }

  /** Unrolled over four oscillators, because array access dominates on Hermes. */
  function accumulateOscillators(first, output) {
    const length = output.length;
    const coefficient0 = coefficients[first];
    const coefficient1 = coefficients[first + 1];
    const coefficient2 = coefficients[first + 2];
    const coefficient3 = coefficients[first + 3];
    let even0 = firstSamples[first];
    let even1 = firstSamples[first + 1];
    let even2 = firstSamples[first + 2];
    let even3 = firstSamples[first + 3];
    let odd0 = secondSamples[first];
    let odd1 = secondSamples[first + 1];
    let odd2 = secondSamples[first + 2];
    let odd3 = secondSamples[first + 3];
    for (let index = 0; index < length; index += 2) {
      output[index] += even0 + even1 + even2 + even3;
      output[index + 1] += odd0 + odd1 + odd2 + odd3;
      even0 = coefficient0 * odd0 - even0;
      even1 = coefficient1 * odd1 - even1;
      even2 = coefficient2 * odd2 - even2;
      even3 = coefficient3 * odd3 - even3;
      odd0 = coefficient0 * even0 - odd0;
      odd1 = coefficient1 * even1 - odd1;
      odd2 = coefficient2 * even2 - odd2;
      odd3 = coefficient3 * even3 - odd3;
    }
  }

  /** Returns the gain that keeps the segment, and so the output, from clipping. */
  function computeLimiterGain() {
    let peak = 0;
    for (let index = 0; index < subframeLength; index++) {
      peak = max(
        peak,
        abs(segment[index]),
        abs(segment[subframeLength + index]),
      );
    }
    return min(1, MAX_OUTPUT_SAMPLE / peak);
  }

  /** Writes one subframe to `output` at `offset` and removes all sinusoids. */
  function renderSubframe(output, offset) {
    while (oscillatorCount % OSCILLATORS_PER_PASS !== 0) {
      addSinusoid(0, 0, 0);
    }
    for (
      let first = 0;
      first < oscillatorCount;
      first += OSCILLATORS_PER_PASS
    ) {
      accumulateOscillators(first, segment);
    }
    oscillatorCount = 0;

    const gain = computeLimiterGain();
    for (let index = 0; index < subframeLength; index++) {
      const weight = index / subframeLength;
      output[offset + index] =
        (1 - weight) * overlap[index] + weight * gain * segment[index];
      overlap[index] = gain * segment[subframeLength + index];
    }
    segment.fill(0);
  }

  return {addSinusoid, renderSubframe};
}

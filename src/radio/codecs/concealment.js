// The gain after 0, 1, 2 and 3 consecutive lost frames. Later ones are muted.
const GAINS_BY_LOST_COUNT = [1, 0.9, 0.5, 0];
export const MAX_CONCEALED_FRAME_COUNT = GAINS_BY_LOST_COUNT.length - 1;
const FADE_IN_SAMPLE_COUNT = 40;

function applyGainRamp(samples, sampleCount, startGain, endGain) {
  const gainStep = (endGain - startGain) / sampleCount;
  for (let index = 0; index < sampleCount; index++) {
    samples[index] *= startGain + gainStep * index;
  }
}

/**
 * Gives `decoder` the loss policy of all codecs. `decoder.extrapolateFrame()`
 * continues the last sound at full level, and `decoder.decodeFrame(frame)`
 * returns null for an erased or uncorrectable frame.
 */
export function addConcealment(decoder, samplesPerFrame) {
  let lostCount = 0;

  function concealFrame() {
    if (lostCount === MAX_CONCEALED_FRAME_COUNT) {
      return new Int16Array(samplesPerFrame);
    }
    const samples = decoder.extrapolateFrame();
    const startGain = GAINS_BY_LOST_COUNT[lostCount];
    lostCount++;
    const endGain = GAINS_BY_LOST_COUNT[lostCount];
    applyGainRamp(samples, samplesPerFrame, startGain, endGain);
    return samples;
  }

  function decodeFrame(frame) {
    const samples = decoder.decodeFrame(frame);
    if (samples === null) {
      return concealFrame();
    }
    if (lostCount > 0) {
      const startGain = GAINS_BY_LOST_COUNT[lostCount];
      applyGainRamp(samples, FADE_IN_SAMPLE_COUNT, startGain, 1);
      lostCount = 0;
    }
    return samples;
  }

  return {decodeFrame, concealFrame};
}

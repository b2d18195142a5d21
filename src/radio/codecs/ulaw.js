import {mulaw} from 'alawmulaw';
import {extrapolateWaveform} from './dsp/extrapolateWaveform';

const SAMPLES_PER_FRAME = 160;

function createDecoder() {
  const lastSamples = new Int16Array(SAMPLES_PER_FRAME);

  function storeSamples(samples) {
    lastSamples.set(samples);
    return samples;
  }

  return {
    decodeFrame: frame => storeSamples(mulaw.decode(frame)),
    extrapolateFrame: () => storeSamples(extrapolateWaveform(lastSamples)),
  };
}

/** ITU-T G.711 µ-law. */
export const ulaw = {
  createEncoder: () => ({encodeFrame: samples => mulaw.encode(samples)}),
  createDecoder,
};

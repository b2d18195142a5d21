import {SAMPLES_PER_MS} from '../constants';
import {createDecimator} from './createDecimator';
import {createLimiter} from './createLimiter';
import {createDcBlocker, createNotchFilter} from './filters';
import {TRANSMIT_TONE_HZ} from './tones';

const TONE_NOTCH_BANDWIDTH_HZ = 300;
const TONE_NOTCH_COUNT = 2;
/** From queueing a tone to capturing it, over a slow Bluetooth route. */
const MAX_ECHO_DELAY_MS = 400;

/**
 * Turns microphone blocks of any length into 8 kHz frames for an encoder.
 * `onFrame` receives a new Int16Array of `samplesPerFrame` each time.
 */
export function createCapturePipeline({
  inputSampleRate,
  samplesPerFrame,
  getGainDb,
  onFrame,
}) {
  const decimate = createDecimator(inputSampleRate);
  const removeDc = createDcBlocker();
  const toneNotches = Array.from({length: TONE_NOTCH_COUNT}, () =>
    createNotchFilter(TRANSMIT_TONE_HZ, TONE_NOTCH_BANDWIDTH_HZ),
  );
  const applyGain = createLimiter(1);
  const frame = new Float32Array(samplesPerFrame);
  let filledCount = 0;
  let remainingNotchMs = 0;

  function emitFrame() {
    filledCount = 0;
    removeDc(frame);
    if (remainingNotchMs > 0) {
      remainingNotchMs -= samplesPerFrame / SAMPLES_PER_MS;
      toneNotches.forEach(applyNotch => applyNotch(frame));
    }
    onFrame(applyGain(frame, getGainDb()));
  }

  return {
    addSamples(inputSamples) {
      const samples = decimate(inputSamples);
      let offset = 0;
      while (offset < samples.length) {
        const part = samples.subarray(
          offset,
          offset + samplesPerFrame - filledCount,
        );
        frame.set(part, filledCount);
        offset += part.length;
        filledCount += part.length;
        if (filledCount === samplesPerFrame) {
          emitFrame();
        }
      }
    },

    /** Removes a TRANSMIT_TONE_HZ tone of `durationMs` that starts now. */
    suppressTone(durationMs) {
      remainingNotchMs = durationMs + MAX_ECHO_DELAY_MS;
    },

    /** Pads a partial frame with silence and emits it. */
    flush() {
      if (filledCount > 0) {
        frame.fill(0, filledCount);
        emitFrame();
      }
    },
  };
}

import {FULL_SCALE} from '../../src/radio/audio/levels';
import {SAMPLE_RATE} from '../../src/radio/constants';
import {startFrameClock} from '../startFrameClock';

const BLOCK_MS = 20;

/** `platform.audioInput`: a microphone that hears silence unless told to `speak`. */
export function createFakeAudioInput({sampleRate = SAMPLE_RATE} = {}) {
  const blockLength = (sampleRate * BLOCK_MS) / 1000;
  let handlers = null;
  let stopClock = null;
  let speech = null;

  function captureBlock() {
    const block = new Float32Array(blockLength);
    if (speech) {
      const {samples, offset} = speech;
      samples
        .subarray(offset, offset + blockLength)
        .forEach((sample, index) => {
          block[index] = sample / FULL_SCALE;
        });
      speech.offset += blockLength;
    }
    handlers.onSamples(block);
    if (speech && speech.offset >= speech.samples.length) {
      const {onFinished} = speech;
      speech = null;
      onFinished?.();
    }
  }

  return {
    sampleRate,

    async start(nextHandlers) {
      handlers = nextHandlers;
      stopClock = startFrameClock(BLOCK_MS, captureBlock);
    },

    async stop() {
      stopClock?.();
      handlers = null;
    },

    isRunning: () => handlers !== null,

    /** `samples` is an Int16Array at `sampleRate`. */
    speak(samples, onFinished) {
      speech = {samples, offset: 0, onFinished};
    },

    /** Delivers a block outside the clock, as a device does after a stall. */
    captureBlock,
    fail: error => handlers.onError(error),
  };
}

import {SAMPLES_PER_MS} from '../constants';
import {createDecimator} from './createDecimator';
import {createLimiter} from './createLimiter';
import {createDcBlocker, createNotchFilter} from './filters';

const NOTCH_QUALITY_FACTOR = 8;
const NOTCH_SECTION_COUNT = 2;

const createNotchSections = frequencyHz =>
  Array.from({length: NOTCH_SECTION_COUNT}, () =>
    createNotchFilter(frequencyHz, frequencyHz / NOTCH_QUALITY_FACTOR),
  );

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
  const notchesByFrequency = new Map();
  const applyGain = createLimiter(1);
  const frame = new Float32Array(samplesPerFrame);
  let filledCount = 0;

  function applyNotch(notch, frequencyHz) {
    notch.sections.forEach(filterSamples => filterSamples(frame));
    notch.remainingMs -= samplesPerFrame / SAMPLES_PER_MS;
    if (notch.remainingMs <= 0) {
      notchesByFrequency.delete(frequencyHz);
    }
  }

  function emitFrame() {
    filledCount = 0;
    removeDc(frame);
    notchesByFrequency.forEach(applyNotch);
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

    /** Removes `frequencyHz` from the next `durationMs` of audio. */
    suppressFrequency({frequencyHz, durationMs}) {
      const sections =
        notchesByFrequency.get(frequencyHz)?.sections ??
        createNotchSections(frequencyHz);
      notchesByFrequency.set(frequencyHz, {sections, remainingMs: durationMs});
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

import {SAMPLE_RATE, SAMPLES_PER_MS} from '../../radio/constants';

// A side that sends nothing for this long has stopped talking.
const IDLE_TIMEOUT_MS = 400;
const MAX_PAUSE_MS = 2000;
const BLOCK_LENGTH = SAMPLE_RATE;
// Kept back from each block, for the other side's samples of the same moment.
const OVERLAP_LENGTH = IDLE_TIMEOUT_MS * SAMPLES_PER_MS;
const MIN_SAMPLE = -32768;
const MAX_SAMPLE = 32767;

/**
 * Mixes the sides of a contact into one track in a fixed buffer, and passes it
 * to `onBlock` about once a second. Pauses are shortened to MAX_PAUSE_MS.
 */
export function createMixer(onBlock) {
  const buffer = new Int16Array(BLOCK_LENGTH + OVERLAP_LENGTH);
  const cursorsBySide = new Map();
  let length = 0;
  let lastWrittenAt = null;

  function emitBlock(sampleCount) {
    onBlock(buffer.slice(0, sampleCount));
    buffer.copyWithin(0, sampleCount).fill(0, buffer.length - sampleCount);
    length = Math.max(0, length - sampleCount);
    cursorsBySide.forEach(cursor => {
      cursor.index = Math.max(0, cursor.index - sampleCount);
    });
  }

  function getCursor(side, now) {
    if (
      !cursorsBySide.has(side) ||
      now - cursorsBySide.get(side).writtenAt > IDLE_TIMEOUT_MS
    ) {
      const silenceMs = now - (lastWrittenAt ?? now);
      const pauseMs =
        silenceMs > IDLE_TIMEOUT_MS ? Math.min(silenceMs, MAX_PAUSE_MS) : 0;
      cursorsBySide.set(side, {
        index: length + pauseMs * SAMPLES_PER_MS,
        writtenAt: now,
      });
    }
    return cursorsBySide.get(side);
  }

  return {
    write(side, samples) {
      const now = Date.now();
      const cursor = getCursor(side, now);
      for (let index = 0; index < samples.length; index++) {
        while (cursor.index >= buffer.length) {
          emitBlock(BLOCK_LENGTH);
        }
        const sum = buffer[cursor.index] + samples[index];
        buffer[cursor.index++] = Math.max(
          MIN_SAMPLE,
          Math.min(MAX_SAMPLE, sum),
        );
      }
      length = Math.max(length, cursor.index);
      cursor.writtenAt = now;
      lastWrittenAt = now;
    },

    isIdle: () => Date.now() - lastWrittenAt > IDLE_TIMEOUT_MS,

    flush() {
      if (length > 0) {
        emitBlock(length);
      }
    },
  };
}

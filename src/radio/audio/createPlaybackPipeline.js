import {SAMPLES_PER_MS} from '../constants';
import {createJitterBuffer} from './createJitterBuffer';
import {createLimiter} from './createLimiter';
import {FULL_SCALE, VOICE_THRESHOLD_DB, measureLevelDb} from './levels';

/** Past this backlog, speech is skipped as well as pauses. */
const MAX_QUEUED_MS = 3000;

/** Plays received streams: jitter buffer, decoder, gain, output. */
export function createPlaybackPipeline({audioOutput, codecStage, getGainDb}) {
  const output = audioOutput.openStream();
  const applyGain = createLimiter(FULL_SCALE);
  let jitterMs = 0;
  let isMuted = false;
  let isClosed = false;

  function playSamples(samples) {
    if (isMuted) {
      // The jitter buffer takes its timing from the output, so that keeps running.
      output.enqueue(new Int16Array(samples.length));
      return;
    }
    const gainDb = getGainDb();
    output.enqueue(gainDb ? applyGain(samples, gainDb) : samples);
  }

  /** `onAudio(samples, levelDb)` receives every decoded frame, before gain. */
  function openStream({codecId, packetIntervalMs, minBufferMs, onAudio}) {
    let decodingCount = 0;
    const decoder = codecStage.openDecoder(codecId, handleSamples);
    const frameMs = decoder.samplesPerFrame / SAMPLES_PER_MS;
    const jitterBuffer = createJitterBuffer({
      frameMs,
      packetIntervalMs,
      minBufferMs,
      initialJitterMs: jitterMs,
      getQueuedMs: () => output.getQueuedMs() + decodingCount * frameMs,
      onFrame(frame) {
        decodingCount++;
        decoder.decode(frame);
      },
      onMissingFrame() {
        decodingCount++;
        decoder.conceal();
      },
    });

    function handleSamples(samples) {
      decodingCount--;
      if (isClosed) {
        return;
      }
      const levelDb = measureLevelDb(samples);
      // Shortening a pause removes delay without being heard.
      const shouldSkip =
        (levelDb < VOICE_THRESHOLD_DB && jitterBuffer.hasExcessDelay()) ||
        output.getQueuedMs() > MAX_QUEUED_MS;
      if (!shouldSkip) {
        playSamples(samples);
      }
      onAudio(samples, levelDb);
    }

    return {
      addFrame: jitterBuffer.addFrame,

      /** Calls `onFinished` after the last `onAudio`. */
      finish(onFinished) {
        jitterMs = jitterBuffer.getJitterMs();
        jitterBuffer.flush();
        decoder.finish(onFinished);
      },
    };
  }

  return {
    openStream,

    setMuted(shouldMute) {
      if (shouldMute && !isMuted) {
        output.clear();
      }
      isMuted = shouldMute;
    },

    close() {
      isClosed = true;
      output.close();
    },
  };
}

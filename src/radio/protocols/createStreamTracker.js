import {createWatchdog} from '../createWatchdog';
import {createSequenceUnwrapper} from './createSequenceUnwrapper';

const STREAM_TIMEOUT_MS = 1500;
const LATE_PACKET_WINDOW_MS = 500;
/** For protocols in which the next stream may have the same key. */
export const REUSED_KEY_WINDOW_MS = 150;
/** A stream silent for this long has lost its terminator and gives way. */
const TAKEOVER_IDLE_MS = 500;
/** After this long, a lower sequence number has wrapped or is another talker's. */
const MIN_SEQUENCE_GAP_MS = 200;

/**
 * Reduces received voice packets to one stream at a time for `listener`.
 * A `streamKey` is whatever tells a protocol's streams apart. A stream ends with
 * its terminator or after `timeoutMs` without a packet. For `latePacketWindowMs`
 * after a terminator, packets with the same key do not start another.
 */
export function createStreamTracker({
  listener,
  sequenceModulus,
  timeoutMs = STREAM_TIMEOUT_MS,
  latePacketWindowMs = LATE_PACKET_WINDOW_MS,
}) {
  const watchdog = createWatchdog(timeoutMs, endStream);
  let stream = null;
  let terminated = null;

  const isCurrent = streamKey => stream !== null && stream.key === streamKey;

  function isLatePacket(streamKey) {
    return (
      terminated?.key === streamKey &&
      Math.abs(Date.now() - terminated.endedAt) < latePacketWindowMs
    );
  }

  function endStream() {
    watchdog.stop();
    if (stream) {
      stream = null;
      listener.onStreamEnd();
    }
  }

  return {
    isCurrent,

    /**
     * Returns whether a packet of `streamKey` is to be played. If it starts a
     * stream, `describeStream()` must return `{codecId, talker}`.
     */
    acceptPacket(streamKey, describeStream) {
      if (isCurrent(streamKey)) {
        watchdog.refresh();
        return true;
      }
      const isLocked = stream && watchdog.getIdleMs() < TAKEOVER_IDLE_MS;
      if (isLocked || isLatePacket(streamKey)) {
        return false;
      }
      endStream();
      stream = {
        key: streamKey,
        lastFrameAt: Infinity,
        unwrapSequence: createSequenceUnwrapper(sequenceModulus),
      };
      watchdog.refresh();
      listener.onStreamStart(describeStream());
      // The listener may have disconnected.
      return isCurrent(streamKey);
    },

    /**
     * Delivers the frames of an accepted packet. `framesPerStep` is the number
     * of frames that one increment of `sequenceNumber` stands for.
     */
    addFrames(sequenceNumber, frames, framesPerStep = frames.length) {
      if (stream) {
        const now = Date.now();
        const isAfterGap = now - stream.lastFrameAt >= MIN_SEQUENCE_GAP_MS;
        stream.lastFrameAt = now;
        const stepIndex = stream.unwrapSequence(sequenceNumber, {isAfterGap});
        const firstIndex = Math.round(stepIndex * framesPerStep);
        frames.forEach((frame, index) =>
          listener.onVoiceFrame(firstIndex + index, frame),
        );
      }
    },

    /** After a header, packets with the last stream's key are no longer late. */
    expectNewStream() {
      terminated = null;
    },

    handleTerminator(streamKey) {
      if (isCurrent(streamKey)) {
        terminated = {key: streamKey, endedAt: Date.now()};
        endStream();
      }
    },

    close: endStream,
  };
}

import {getSilenceFrame} from '../codecs';

/**
 * Groups the frames of one transmission into packets, and calls
 * `onPacket({frames, packetIndex, isLast})` for each.
 */
export function createFrameBatcher({codecId, framesPerPacket, onPacket}) {
  let frames = [];
  let packetCount = 0;

  function emitPacket(isLast) {
    const packet = {frames, packetIndex: packetCount++, isLast};
    frames = [];
    onPacket(packet);
  }

  /** Emits a last packet: the pending frames, if any, padded with silence. */
  function finish() {
    while (frames.length < framesPerPacket) {
      frames.push(getSilenceFrame(codecId));
    }
    emitPacket(true);
  }

  return {
    addFrame(frame) {
      frames.push(frame);
      if (frames.length === framesPerPacket) {
        emitPacket(false);
      }
    },

    finish,

    /** As `finish`, for a protocol whose terminator holds no audio. */
    flush() {
      if (frames.length > 0) {
        finish();
      }
    },
  };
}

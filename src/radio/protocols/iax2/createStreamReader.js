import {createStreamTracker} from '../createStreamTracker';
import {sliceFrames} from '../packetFields';
import {
  ControlSubclass,
  FrameType,
  MINI_TIMESTAMP_MODULUS,
  VOICE_FRAME_LENGTH,
  VOICE_FRAME_MS,
} from './constants';
import {isControlFrame} from './frames';

/** A node mixes all of its talkers into one stream, and names none of them. */
const STREAM_KEY = 'node';
const describeStream = () => ({codecId: 'ulaw', talker: {}});
const LATE_PACKET_WINDOW_MS = 100;

/** Turns the frames of a call into the stream events of `listener`. */
export function createStreamReader(listener) {
  // Asterisk lets mini timestamps wrap unannounced, so only their bits are used.
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: MINI_TIMESTAMP_MODULUS,
    latePacketWindowMs: LATE_PACKET_WINDOW_MS,
  });

  function handleVoice({timestamp, payload}) {
    const frameCount = Math.floor(payload.length / VOICE_FRAME_LENGTH);
    if (frameCount > 0 && tracker.acceptPacket(STREAM_KEY, describeStream)) {
      tracker.addFrames(
        timestamp % MINI_TIMESTAMP_MODULUS,
        sliceFrames(payload, 0, VOICE_FRAME_LENGTH, frameCount),
        1 / VOICE_FRAME_MS,
      );
    }
  }

  return {
    handleFrame(frame) {
      if (frame.type === FrameType.VOICE) {
        handleVoice(frame);
      } else if (isControlFrame(frame, ControlSubclass.RADIO_UNKEY)) {
        tracker.handleTerminator(STREAM_KEY);
      }
    },
    close: tracker.close,
  };
}

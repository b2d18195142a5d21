import {createFrameBatcher} from '../createFrameBatcher';
import {createStreamTracker} from '../createStreamTracker';
import {
  FRAMES_PER_PACKET,
  SEQUENCE_MODULUS,
  buildAudioPacket,
  parseAudioPacket,
} from './audioPackets';

const CODEC_ID = 'gsm';
// Audio has no stream ID and no terminator: a transmission ends when it stops.
const STREAM_KEY = 'station';
const STREAM_TIMEOUT_MS = 480;

/** One writer serves a whole connection, since sequence numbers run on. */
export function createStreamWriter(send) {
  const batcher = createFrameBatcher({
    codecId: CODEC_ID,
    framesPerPacket: FRAMES_PER_PACKET,
    onPacket({frames, packetIndex}) {
      const sequenceNumber = packetIndex % SEQUENCE_MODULUS;
      send(buildAudioPacket({sequenceNumber, frames}));
    },
  });

  return {
    addFrame: batcher.addFrame,

    finish: batcher.flush,
  };
}

/** Turns received packets into the stream events of `listener`. */
export function createStreamReader(listener, getTalker) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: SEQUENCE_MODULUS,
    timeoutMs: STREAM_TIMEOUT_MS,
  });
  const describeStream = () => ({codecId: CODEC_ID, talker: getTalker()});

  return {
    handlePacket(packet) {
      const fields = parseAudioPacket(packet);
      if (fields && tracker.acceptPacket(STREAM_KEY, describeStream)) {
        tracker.addFrames(fields.sequenceNumber, fields.frames);
      }
    },
    isReceiving: () => tracker.isCurrent(STREAM_KEY),
    close: tracker.close,
  };
}

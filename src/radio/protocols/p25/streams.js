import {getSilenceFrame} from '../../codecs';
import {
  REUSED_KEY_WINDOW_MS,
  createStreamTracker,
} from '../createStreamTracker';
import {
  PacketType,
  RECORDS_PER_SUPERFRAME,
  buildTerminator,
  buildVoiceRecord,
  parseVoiceRecord,
} from './packets';

const CODEC_ID = 'imbe';
/** Records name no stream: the reflector relays one talker at a time. */
const STREAM_KEY = 'call';

const describeStream = () => ({codecId: CODEC_ID, talker: {}});

/** Turns the frames of one transmission by `talker.dmrId` into packets for `send`. */
export function createStreamWriter({talker, talkgroup, send}) {
  let recordIndex = 0;

  function addFrame(frame) {
    send(
      buildVoiceRecord({
        recordIndex,
        talkgroup,
        sourceId: talker.dmrId ?? 0,
        frame,
      }),
    );
    recordIndex = (recordIndex + 1) % RECORDS_PER_SUPERFRAME;
  }

  /** A repeater airs only whole LDUs, and starts only after an LDU2. */
  function finish() {
    while (recordIndex !== 0) {
      addFrame(getSilenceFrame(CODEC_ID));
    }
    send(buildTerminator());
  }

  return {addFrame, finish};
}

/** Turns received packets into the stream events of `listener`. */
export function createStreamReader(listener) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: RECORDS_PER_SUPERFRAME,
    latePacketWindowMs: REUSED_KEY_WINDOW_MS,
  });

  function handlePacket(packet) {
    const record = parseVoiceRecord(packet);
    if (packet[0] === PacketType.TERMINATOR) {
      tracker.handleTerminator(STREAM_KEY);
    } else if (record && tracker.acceptPacket(STREAM_KEY, describeStream)) {
      if (record.sourceId) {
        listener.onTalker({dmrId: record.sourceId});
      }
      tracker.addFrames(record.recordIndex, [record.frame]);
    }
  }

  return {handlePacket, close: tracker.close};
}

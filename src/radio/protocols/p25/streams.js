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

  let talkerId = null;

  function describeStream() {
    talkerId = null;
    return {codecId: CODEC_ID, talker: {}};
  }

  function handleRecord({recordIndex, sourceId, frame}) {
    // Another source means that the previous call lost its terminator.
    if (sourceId && talkerId && sourceId !== talkerId) {
      tracker.close();
    }
    if (!tracker.acceptPacket(STREAM_KEY, describeStream)) {
      return;
    }
    if (sourceId) {
      talkerId = sourceId;
      listener.onTalker({dmrId: sourceId});
    }
    tracker.addFrames(recordIndex, [frame]);
  }

  function handlePacket(packet) {
    const record = parseVoiceRecord(packet);
    if (record) {
      handleRecord(record);
    } else if (packet[0] === PacketType.TERMINATOR) {
      tracker.handleTerminator(STREAM_KEY);
    }
  }

  return {handlePacket, close: tracker.close};
}

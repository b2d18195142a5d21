import {createFrameBatcher} from '../../createFrameBatcher';
import {
  REUSED_KEY_WINDOW_MS,
  createStreamTracker,
} from '../../createStreamTracker';
import {concatFields} from '../../packetFields';
import {VOICE_FORMAT, VOICE_LENGTH, splitVoiceFrames} from '../bursts';
import {buildLinkControl, parseLinkControl} from '../linkControl';
import {createTalkerAliasDecoder} from '../talkerAlias';
import {createAudioNumbering} from './createAudioNumbering';
import {PacketType, SEQUENCE_MODULUS, parsePacket} from './packets';

const {AUDIO, EMBEDDED_DATA, HEADER, TERMINATOR} = PacketType;
/** Packets name no stream: the master sends one call at a time. */
const STREAM_KEY = 'call';

/** Sends the header, then passes the frames of one call to `sendPacket(type, payload)`. */
export function createStreamWriter({call, sendPacket}) {
  const linkControl = concatFields(buildLinkControl(call), [0, 0, 0]);
  const batcher = createFrameBatcher({
    ...VOICE_FORMAT,
    onPacket: ({frames}) => sendPacket(AUDIO, concatFields(...frames)),
  });

  sendPacket(HEADER, linkControl);
  return {
    addFrame: batcher.addFrame,
    finish() {
      batcher.flush();
      sendPacket(TERMINATOR, linkControl);
    },
  };
}

/** Turns received packets into the stream events of `listener`. */
export function createStreamReader(listener) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: SEQUENCE_MODULUS,
    latePacketWindowMs: REUSED_KEY_WINDOW_MS,
  });
  let stream = null;

  function describeStream(dmrId) {
    stream = {
      dmrId,
      numbering: createAudioNumbering(),
      decodeAlias: createTalkerAliasDecoder(listener.onTalker),
    };
    return {codecId: VOICE_FORMAT.codecId, talker: {dmrId}};
  }

  const acceptPacket = (dmrId = null) =>
    tracker.acceptPacket(STREAM_KEY, () => describeStream(dmrId));

  function handleHeader(linkControl) {
    const dmrId = parseLinkControl(linkControl)?.sourceId;
    // Another source means that the previous call lost its terminator.
    if (stream?.dmrId && stream.dmrId !== dmrId) {
      tracker.close();
    }
    tracker.expectNewStream();
    acceptPacket(dmrId);
  }

  function identifyTalker(linkControl) {
    const dmrId = parseLinkControl(linkControl)?.sourceId;
    if (dmrId && !stream.dmrId) {
      stream.dmrId = dmrId;
      listener.onTalker({dmrId});
    }
    stream.decodeAlias(linkControl);
  }

  function handleSignalling({type, isRealTime, sequenceNumber, payload}) {
    if (type === HEADER) {
      handleHeader(payload);
    }
    if (!tracker.isCurrent(STREAM_KEY)) {
      return;
    }
    if (isRealTime) {
      stream.numbering.addOtherPacket(sequenceNumber);
    }
    if (type === HEADER || type === EMBEDDED_DATA) {
      identifyTalker(payload);
    }
  }

  function handleAudio({sequenceNumber, payload}) {
    if (payload.length === VOICE_LENGTH && acceptPacket()) {
      tracker.addFrames(
        stream.numbering.getAudioIndex(sequenceNumber),
        splitVoiceFrames(payload),
      );
    }
  }

  function handlePacket(packet) {
    const fields = parsePacket(packet);
    if (fields?.type === AUDIO) {
      handleAudio(fields);
    } else if (fields?.type === TERMINATOR) {
      tracker.handleTerminator(STREAM_KEY);
    } else if (fields) {
      handleSignalling(fields);
    }
  }

  return {handlePacket, close: tracker.close};
}

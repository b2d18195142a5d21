import {
  REUSED_KEY_WINDOW_MS,
  createStreamTracker,
} from '../createStreamTracker';
import {
  DataType,
  FrameType,
  getCodecId,
  readFich,
  readSourceCallsign,
  readVoiceFrames,
} from './radioFrames';
import {COUNTER_MODULUS} from './ysfPackets';

/** Returns a function that derives a packet counter from each voice frame's FICH. */
function createFrameCounter() {
  let previous = null;
  let counter = 0;

  function countSteps(fich) {
    // Radios do not number their VW frames.
    if (!previous || fich.dataType === DataType.VOICE_WIDE) {
      return 1;
    }
    const cycleLength = previous.lastFrameNumber + 1;
    const distance =
      (fich.frameNumber - previous.frameNumber + cycleLength) % cycleLength;
    const isLate = distance > 1 && distance === cycleLength - 1;
    return isLate ? -1 : distance;
  }

  return fich => {
    counter = (counter + countSteps(fich) + COUNTER_MODULUS) % COUNTER_MODULUS;
    previous = fich;
    return counter;
  };
}

/**
 * Turns received packets into the stream events of `listener`. `parsePacket`
 * returns null or `{gateway, radioFrame}`, with `callsign`, `counter` and `isLast`
 * if the network has them. A `dgId` other than 0 mutes the other DG-IDs.
 */
export function createStreamReader({listener, parsePacket, dgId = 0}) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: COUNTER_MODULUS,
    latePacketWindowMs: REUSED_KEY_WINDOW_MS,
  });
  let stream = null;

  function isAudible(fich) {
    const isInGroup = dgId === 0 || fich.dgId === 0 || fich.dgId === dgId;
    return (
      isInGroup &&
      fich.frameType <= FrameType.VOICE &&
      getCodecId(fich) !== undefined
    );
  }

  function describeStream(codecId, callsign) {
    stream = {
      codecId,
      callsign,
      voiceFrameCount: 0,
      deriveCounter: createFrameCounter(),
    };
    return {codecId, talker: {callsign}};
  }

  /** True if the current stream has lost its terminator. A header may be one packet late. */
  function startsNextTransmission(fich) {
    const isHeader = fich.frameType === FrameType.HEADER;
    return (
      getCodecId(fich) !== stream.codecId ||
      (isHeader && stream.voiceFrameCount > 1)
    );
  }

  function handleFrame({gateway, callsign, counter, radioFrame}, fich) {
    const codecId = getCodecId(fich);
    const findCallsign = () => callsign ?? readSourceCallsign(radioFrame, fich);
    if (fich.frameType === FrameType.HEADER) {
      tracker.expectNewStream();
    }
    if (tracker.isCurrent(gateway) && startsNextTransmission(fich)) {
      tracker.close();
    }
    if (
      !tracker.acceptPacket(gateway, () =>
        describeStream(codecId, findCallsign()),
      )
    ) {
      return;
    }
    if (!stream.callsign) {
      stream.callsign = findCallsign();
      listener.onTalker({callsign: stream.callsign});
    }
    if (fich.frameType === FrameType.VOICE) {
      stream.voiceFrameCount++;
      tracker.addFrames(
        counter ?? stream.deriveCounter(fich),
        readVoiceFrames(radioFrame, fich),
      );
    }
  }

  function handlePacket(packet) {
    const fields = parsePacket(packet);
    if (!fields) {
      return;
    }
    const fich = readFich(fields.radioFrame);
    if (fich && isAudible(fich)) {
      handleFrame(fields, fich);
    }
    if (fields.isLast || fich?.frameType === FrameType.TERMINATOR) {
      tracker.handleTerminator(fields.gateway);
    }
  }

  return {handlePacket, close: tracker.close};
}

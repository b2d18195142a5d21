import {createFrameBatcher} from '../createFrameBatcher';
import {createStreamTracker} from '../createStreamTracker';
import {createRandomId} from '../packetFields';
import {
  FRAME_NUMBER_MODULUS,
  MAX_STREAM_ID,
  VOICE_FORMAT,
  buildStreamPacket,
  parseStreamPacket,
} from './streamPackets';

/** A source may end in a padded device letter, as in `N0CALL  D`. */
const getCallsign = source => source.trim().split(' ')[0] || null;

const isSamePosition = (first, second) =>
  first.latitude === second?.latitude && first.longitude === second?.longitude;

/** Turns the frames of one transmission into packets for `send`. */
export function createStreamWriter({source, destination, position, send}) {
  const streamId = createRandomId(MAX_STREAM_ID);
  return createFrameBatcher({
    ...VOICE_FORMAT,
    onPacket: ({frames, packetIndex, isLast}) =>
      send(
        buildStreamPacket({
          streamId,
          destination,
          source,
          position,
          frameNumber: packetIndex % FRAME_NUMBER_MODULUS,
          isLastFrame: isLast,
          frames,
        }),
      ),
  });
}

/** Turns received packets into the stream events of `listener`. */
export function createStreamReader(listener) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: FRAME_NUMBER_MODULUS,
  });
  let reportedPosition = null;

  function describeStream({codecId, source}) {
    reportedPosition = null;
    return {codecId, talker: {callsign: getCallsign(source)}};
  }

  function handlePacket(packet) {
    const fields = parseStreamPacket(packet);
    if (
      !fields ||
      !tracker.acceptPacket(fields.streamId, () => describeStream(fields))
    ) {
      return;
    }
    if (fields.position && !isSamePosition(fields.position, reportedPosition)) {
      reportedPosition = fields.position;
      listener.onPosition(fields.position);
    }
    tracker.addFrames(fields.frameNumber, fields.frames);
    if (fields.isLastFrame) {
      tracker.handleTerminator(fields.streamId);
    }
  }

  return {handlePacket, close: tracker.close};
}

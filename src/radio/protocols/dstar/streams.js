// `protocol` is DPLUS, DEXTRA or DCS. A `route` is `{callsign, reflector, module}`.
import {createStreamTracker} from '../createStreamTracker';
import {createRandomId} from '../packetFields';
import {GATEWAY_MODULE, appendModule, buildHeader, parseHeader} from './header';
import {
  FRAMES_PER_SUPERFRAME,
  createSlowDataDecoder,
  createSlowDataEncoder,
} from './slowData';
import {MAX_STREAM_ID} from './voiceRecord';

// An XLX reflector goes by each of these prefixes.
const REFLECTOR_PATTERN = /^(?:REF|XRF|DCS|XLX)(\w{3}) ([A-Z])$/;
/** One stream for each module of a reflector. */
const MAX_HEADER_COUNT = 26;

/** Returns the module of `reflector` that `header` names, or undefined. */
function findModule({rpt2, rpt1}, reflector) {
  const modules = [rpt2, rpt1]
    .map(field => REFLECTOR_PATTERN.exec(field))
    .filter(match => match && reflector.endsWith(match[1]))
    .map(match => match[2]);
  return modules.find(module => module !== GATEWAY_MODULE) ?? modules[0];
}

/** Sends the header, then turns the frames of one transmission into packets. */
export function createStreamWriter({protocol, route, callsign, message, send}) {
  const streamId = createRandomId(MAX_STREAM_ID);
  const header = buildHeader({
    rpt2: appendModule(route.reflector, route.module),
    rpt1: protocol.getRpt1(route),
    callsign,
  });
  const getSlowData = createSlowDataEncoder({header, message});
  let frameIndex = 0;

  function sendRecord(fields) {
    send(protocol.buildFramePacket({streamId, header, frameIndex, ...fields}));
    frameIndex++;
  }

  protocol
    .buildHeaderPackets({streamId, header})
    .forEach(packet => send(packet));
  return {
    addFrame: frame => sendRecord({frame, slowData: getSlowData(frameIndex)}),
    finish: () => sendRecord({...protocol.terminator, isLast: true}),
  };
}

/** Turns the received packets of `route.module` into the stream events of `listener`. */
export function createStreamReader({protocol, route, listener}) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: FRAMES_PER_SUPERFRAME,
  });
  const headersByStreamId = new Map();
  let addSlowData = null;

  function storeHeader(streamId, header) {
    // A typed host may call itself by a name other than the target's.
    const fallbackModule = protocol.sendsEveryModule
      ? REFLECTOR_PATTERN.exec(header.rpt2)?.[2]
      : null;
    headersByStreamId.set(streamId, {
      callsign: header.callsign,
      module: findModule(header, route.reflector) ?? fallbackModule,
    });
    if (headersByStreamId.size > MAX_HEADER_COUNT) {
      const [oldestStreamId] = headersByStreamId.keys();
      headersByStreamId.delete(oldestStreamId);
    }
  }

  function isOnLinkedModule(streamId) {
    const module = headersByStreamId.get(streamId)?.module;
    return module ? module === route.module : !protocol.sendsEveryModule;
  }

  function describeStream(streamId) {
    let callsign = headersByStreamId.get(streamId)?.callsign ?? null;
    addSlowData = createSlowDataDecoder({
      onMessage: message => listener.onTalker({message}),
      // Names the talker of a stream that began before the link did.
      onHeader(header) {
        if (!callsign) {
          callsign = header.callsign;
          listener.onTalker({callsign});
        }
      },
    });
    return {codecId: 'ambe-dstar', talker: {callsign}};
  }

  function handlePacket(packet) {
    const fields = protocol.parseVoicePacket(packet);
    if (!fields) {
      return;
    }
    const {streamId, header, sequenceNumber, frame} = fields;
    if (fields.isLast) {
      tracker.handleTerminator(streamId);
      return;
    }
    if (header && !tracker.isCurrent(streamId)) {
      storeHeader(streamId, parseHeader(header));
    }
    const isAccepted =
      isOnLinkedModule(streamId) &&
      tracker.acceptPacket(streamId, () => describeStream(streamId));
    if (isAccepted && frame) {
      addSlowData(sequenceNumber, fields.slowData);
      tracker.addFrames(sequenceNumber, [frame]);
    }
  }

  return {handlePacket, close: tracker.close};
}

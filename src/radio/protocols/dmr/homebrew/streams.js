import {decodeEmbeddedBptc} from '../../../fec/bptc';
import {createFrameBatcher} from '../../createFrameBatcher';
import {createStreamTracker} from '../../createStreamTracker';
import {concatFields, createRandomId} from '../../packetFields';
import {
  BURSTS_PER_SUPERFRAME,
  DataType,
  FRAGMENT_COUNT,
  VOICE_FORMAT,
  buildDataBurst,
  buildSuperframeCenters,
  buildVoiceBurst,
  readFragment,
  readVoiceFrames,
} from '../bursts';
import {buildLinkControl} from '../linkControl';
import {buildTalkerAlias, createTalkerAliasDecoder} from '../talkerAlias';
import {
  MAX_STREAM_ID,
  SEQUENCE_MODULUS,
  buildDataPacket,
  parseDataPacket,
} from './dataPackets';

/** In superframes. Those without the alias carry the addresses, for late entry. */
const ALIAS_PERIOD = 8;

/** Sends the header, then turns the frames of one call into packets. */
export function createStreamWriter({call, loginId, alias, send}) {
  const streamId = createRandomId(MAX_STREAM_ID);
  const linkControl = buildLinkControl(call);
  const superframes = [
    linkControl,
    ...(alias ? buildTalkerAlias(alias) : []),
  ].map(buildSuperframeCenters);
  let packetCount = 0;

  function sendBurst(fields) {
    const sequenceNumber = packetCount++ % SEQUENCE_MODULUS;
    send(buildDataPacket({sequenceNumber, call, loginId, streamId, ...fields}));
  }

  const sendDataBurst = dataType =>
    sendBurst({dataType, burst: buildDataBurst(dataType, linkControl)});

  function sendVoiceBurst({frames, packetIndex}) {
    const superframeIndex = Math.floor(packetIndex / BURSTS_PER_SUPERFRAME);
    const centers =
      superframes[superframeIndex % ALIAS_PERIOD] ?? superframes[0];
    const burstIndex = packetIndex % BURSTS_PER_SUPERFRAME;
    sendBurst({
      burstIndex,
      burst: buildVoiceBurst(frames, centers[burstIndex]),
    });
  }

  const batcher = createFrameBatcher({
    ...VOICE_FORMAT,
    onPacket: sendVoiceBurst,
  });
  sendDataBurst(DataType.HEADER);
  return {
    addFrame: batcher.addFrame,
    finish() {
      batcher.flush();
      sendDataBurst(DataType.TERMINATOR);
    },
  };
}

/** Returns a function that takes each voice packet of one stream. */
function createFragmentAssembler(onLinkControl) {
  const fragments = Array(FRAGMENT_COUNT).fill(null);

  return ({sequenceNumber, burstIndex, burst}) => {
    if (burstIndex < 1 || burstIndex > FRAGMENT_COUNT) {
      return;
    }
    const superframeId =
      (sequenceNumber - burstIndex + SEQUENCE_MODULUS) % SEQUENCE_MODULUS;
    fragments[burstIndex - 1] = {superframeId, bytes: readFragment(burst)};
    const linkControl =
      fragments.every(fragment => fragment?.superframeId === superframeId) &&
      decodeEmbeddedBptc(concatFields(...fragments.map(({bytes}) => bytes)));
    if (linkControl) {
      onLinkControl(linkControl);
    }
  };
}

/** Turns the packets of calls that pass `acceptCall` into the stream events of `listener`. */
export function createStreamReader({listener, acceptCall}) {
  const tracker = createStreamTracker({
    listener,
    sequenceModulus: SEQUENCE_MODULUS,
  });
  let addFragment = null;

  function describeStream({sourceId}) {
    addFragment = createFragmentAssembler(
      createTalkerAliasDecoder(listener.onTalker),
    );
    return {codecId: VOICE_FORMAT.codecId, talker: {dmrId: sourceId || null}};
  }

  function handlePacket(packet) {
    const fields = parseDataPacket(packet);
    if (!fields || !acceptCall(fields.call)) {
      return;
    }
    const {call, streamId, dataType} = fields;
    const acceptPacket = () =>
      tracker.acceptPacket(streamId, () => describeStream(call));
    if (dataType === DataType.TERMINATOR) {
      tracker.handleTerminator(streamId);
    } else if (dataType === DataType.HEADER) {
      acceptPacket();
    } else if (fields.burstIndex !== null && acceptPacket()) {
      addFragment(fields);
      tracker.addFrames(fields.sequenceNumber, readVoiceFrames(fields.burst));
    }
  }

  return {handlePacket, close: tracker.close};
}

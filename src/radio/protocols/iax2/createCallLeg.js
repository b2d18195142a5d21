import {Buffer} from 'buffer';
import {createRandomId} from '../packetFields';
import {
  CauseCode,
  FrameType,
  IaxSubclass,
  MAX_CALL_NUMBER,
  MINI_TIMESTAMP_MODULUS,
  ULAW_FORMAT,
  VOICE_FRAME_MS,
} from './constants';
import {
  SEQUENCE_MODULUS,
  createRetransmitQueue,
  getSequenceDistance,
} from './createRetransmitQueue';
import {buildFullFrame, buildMiniFrame, isIaxFrame, parseFrame} from './frames';
import {buildElements} from './informationElements';

const {ACK, CALLTOKEN, HANGUP, INVAL, LAGRP, LAGRQ, NEW, PING, PONG, VNAK} =
  IaxSubclass;
const KEEP_ALIVE_REPLIES = {[PING]: PONG, [LAGRQ]: LAGRP};
const HANGUP_TIMEOUT_MS = 1000;

const getTimestampCycle = timestamp =>
  Math.floor(timestamp / MINI_TIMESTAMP_MODULUS);

/**
 * One end of an IAX2 call (RFC 5456, section 7): call numbers, timestamps,
 * acknowledgement, retransmission and keep-alive replies. `onFrame` receives mini
 * frames as they arrive, and full frames once each and in order. `onLost` means
 * that the peer no longer answers or no longer knows the call.
 */
export function createCallLeg({send, onFrame, onLost}) {
  const sourceCall = createRandomId(MAX_CALL_NUMBER);
  const startedAt = Date.now();
  let destinationCall = 0;
  let outboundSequence = 0;
  let inboundSequence = 0;
  let lastTimestamp = 0;
  let voiceTimestamp = null;
  let announcedVoiceCycle = null;
  let finishHangUp = null;
  let isClosed = false;

  const queue = createRetransmitQueue({
    resendFrame: frame => sendFullFrame({...frame, isRetransmission: true}),
    onEmpty: () => finishHangUp?.(),
    onTimeout: onLost,
  });

  function takeTimestamp() {
    lastTimestamp = Math.max(lastTimestamp + 1, Date.now() - startedAt);
    return lastTimestamp;
  }

  function sendFullFrame(frame) {
    send(
      buildFullFrame({sourceCall, destinationCall, inboundSequence, ...frame}),
    );
  }

  /** ACK and VNAK take no sequence number and are never repeated. */
  function sendUnsequenced(subclass, timestamp) {
    sendFullFrame({type: FrameType.IAX, subclass, timestamp, outboundSequence});
  }

  function sendSequenced(fields, timestamp = takeTimestamp()) {
    // A full queue means a peer that is about to time out.
    if (isClosed || queue.isFull()) {
      return;
    }
    const frame = {...fields, timestamp, outboundSequence};
    outboundSequence = (outboundSequence + 1) % SEQUENCE_MODULUS;
    queue.add(frame);
    sendFullFrame(frame);
  }

  function sendIax(subclass, elements = {}) {
    const payload = buildElements(elements);
    sendSequenced({type: FrameType.IAX, subclass, payload});
  }

  /** A full frame names the codec and the timestamp bits that mini frames omit. */
  function sendVoice(payload) {
    voiceTimestamp =
      voiceTimestamp === null
        ? takeTimestamp()
        : voiceTimestamp + VOICE_FRAME_MS;
    lastTimestamp = Math.max(lastTimestamp, voiceTimestamp);
    if (getTimestampCycle(voiceTimestamp) === announcedVoiceCycle) {
      send(buildMiniFrame({sourceCall, timestamp: voiceTimestamp, payload}));
      return;
    }
    announcedVoiceCycle = getTimestampCycle(voiceTimestamp);
    const fields = {type: FrameType.VOICE, subclass: ULAW_FORMAT, payload};
    sendSequenced(fields, voiceTimestamp);
  }

  function deliverFrame(frame) {
    if (!isClosed) {
      onFrame(frame);
    }
  }

  function handleSequencedFrame(frame) {
    const gap = getSequenceDistance(inboundSequence, frame.outboundSequence);
    if (gap > 0) {
      const isDuplicate = gap >= SEQUENCE_MODULUS / 2;
      sendUnsequenced(isDuplicate ? ACK : VNAK, frame.timestamp);
      return;
    }
    inboundSequence = (inboundSequence + 1) % SEQUENCE_MODULUS;
    const reply =
      frame.type === FrameType.IAX && KEEP_ALIVE_REPLIES[frame.subclass];
    if (reply) {
      sendSequenced({type: FrameType.IAX, subclass: reply}, frame.timestamp);
    } else {
      sendUnsequenced(ACK, frame.timestamp);
      deliverFrame(frame);
    }
  }

  function belongsToCall(frame) {
    const isFromPeer =
      destinationCall !== 0 && frame.sourceCall === destinationCall;
    if (!frame.isFullFrame) {
      return isFromPeer;
    }
    const isForUs =
      frame.destinationCall === sourceCall || isIaxFrame(frame, NEW);
    return isForUs && (isFromPeer || destinationCall === 0);
  }

  function handlePacket(packet) {
    const frame = parseFrame(packet);
    if (!frame || !belongsToCall(frame)) {
      return;
    }
    // CALLTOKEN comes from a server that has not yet assigned a call number.
    if (!frame.isFullFrame || isIaxFrame(frame, CALLTOKEN)) {
      deliverFrame(frame);
      return;
    }
    destinationCall = frame.sourceCall;
    queue.acknowledge(frame.inboundSequence);
    if (isIaxFrame(frame, VNAK)) {
      queue.resendAll();
    } else if (isIaxFrame(frame, INVAL)) {
      (finishHangUp ?? onLost)();
    } else if (!isIaxFrame(frame, ACK)) {
      handleSequencedFrame(frame);
    }
  }

  function close() {
    isClosed = true;
    queue.clear();
  }

  /** Resolves once the peer has acknowledged HANGUP, or after a time-out. */
  async function hangUp() {
    if (!isClosed && destinationCall !== 0) {
      sendIax(HANGUP, {causeCode: CauseCode.NORMAL_CLEARING});
      isClosed = true;
      let timer;
      await new Promise(resolve => {
        finishHangUp = resolve;
        timer = setTimeout(resolve, HANGUP_TIMEOUT_MS);
      });
      clearTimeout(timer);
    }
    close();
  }

  return {
    handlePacket,
    sendIax,
    sendVoice,
    hangUp,
    close,
    sendControl: subclass => sendSequenced({type: FrameType.CONTROL, subclass}),

    sendDtmf: digit =>
      sendSequenced({type: FrameType.DTMF_END, subclass: digit.charCodeAt(0)}),

    sendText(text) {
      const payload = Buffer.from(`${text}\0`);
      sendSequenced({type: FrameType.TEXT, subclass: 0, payload});
    },

    /** The next voice frame follows a pause, and takes the current time. */
    startVoiceStream() {
      voiceTimestamp = null;
    },

    /** The NEW that returns a call token counts as the call's first frame. */
    resetSequence() {
      queue.clear();
      outboundSequence = 0;
    },
  };
}

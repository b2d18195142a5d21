import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';
import {createUdpLink} from '../createUdpLink';
import {readTerminatedText} from '../packetFields';
import {
  ControlSubclass,
  FrameType,
  IaxSubclass,
  KEYING_HANDSHAKE_TEXT,
  LINK_LIST_PREFIX,
  VOICE_FRAME_MS,
} from './constants';
import {createCallLeg} from './createCallLeg';
import {createCallSetup} from './createCallSetup';
import {createStreamReader} from './createStreamReader';
import {isControlFrame} from './frames';

const PING_INTERVAL_MS = 10000;

const createHangUpError = () =>
  new CodedError(ErrorCode.CONNECTION_LOST, 'Hung up');

/** `L T1998,RN0CALL` lists the node's other links, each after a mode letter. */
function parseLinkList(text) {
  const entries = text.slice(LINK_LIST_PREFIX.length).split(',');
  return entries.map(entry => entry.trim().slice(1)).filter(Boolean);
}

/**
 * A call to an AllStarLink node. `getDialPlan(waitBeforeRetry)` resolves to the
 * caller's information elements, `secret`, `attachDelayMs` and `errorCodes`.
 */
export function createIax2Client(
  {platform, endpoint, networkConfig, listener},
  getDialPlan,
) {
  const reader = createStreamReader(listener);
  const link = createUdpLink({
    sockets: platform.sockets,
    endpoint,
    localAddress: networkConfig.localAddress,
    onPacket: packet => leg?.handlePacket(packet),
    onFailure: reportFailure,
  });
  let leg = null;
  let setup = null;
  let rejectConnect = null;
  let retryTimer = null;
  let hasAnsweredHandshake = false;
  let isDisconnected = false;

  function reportFailure(error) {
    (rejectConnect ?? listener.onClose)(error);
  }

  function handleLostCall() {
    leg.close();
    const code = rejectConnect
      ? ErrorCode.NO_ANSWER
      : ErrorCode.CONNECTION_LOST;
    reportFailure(new CodedError(code, 'The peer does not acknowledge frames'));
  }

  function handleText(text) {
    if (text === KEYING_HANDSHAKE_TEXT && !hasAnsweredHandshake) {
      // Unanswered, the node would send audio even while nobody talks.
      hasAnsweredHandshake = true;
      leg.sendText(KEYING_HANDSHAKE_TEXT);
    } else if (text.startsWith(LINK_LIST_PREFIX)) {
      setup.confirmAttachment();
      listener.onStationInfo(parseLinkList(text).join('\n') || null);
    }
  }

  function handleFrame(frame) {
    if (frame.type === FrameType.IAX) {
      setup.handleIaxFrame(frame);
    } else if (frame.type === FrameType.TEXT) {
      handleText(readTerminatedText(frame.payload));
    } else if (isControlFrame(frame, ControlSubclass.ANSWER)) {
      setup.handleAnswer();
    } else if (!rejectConnect) {
      reader.handleFrame(frame);
    }
  }

  function waitBeforeRetry(delayMs) {
    return new Promise((resolve, reject) => {
      if (isDisconnected) {
        throw createHangUpError();
      }
      rejectConnect = reject;
      retryTimer = setTimeout(resolve, delayMs);
    });
  }

  function placeCall(dialPlan) {
    return new Promise((resolve, reject) => {
      rejectConnect = reject;
      leg = createCallLeg({
        send: link.send,
        onFrame: handleFrame,
        onLost: handleLostCall,
      });
      setup = createCallSetup({
        leg,
        dialPlan,
        onAttached() {
          rejectConnect = null;
          resolve();
        },
        onEnd: (...reason) => reportFailure(new CodedError(...reason)),
      });
      setup.start();
    });
  }

  return {
    packetIntervalMs: VOICE_FRAME_MS,
    minBufferMs: 60,
    usesVoiceDetection: true,
    hangTimeMs: 3500,

    async connect() {
      await link.open();
      const dialPlan = await getDialPlan(waitBeforeRetry);
      if (!isDisconnected) {
        await placeCall(dialPlan);
        link.startKeepAlive(PING_INTERVAL_MS, () =>
          leg.sendIax(IaxSubclass.PING),
        );
      }
    },

    async disconnect() {
      isDisconnected = true;
      clearTimeout(retryTimer);
      rejectConnect?.(createHangUpError());
      reader.close();
      setup?.stop();
      await leg?.hangUp();
      await link.close();
    },

    // Depending on the link type, a node keys on RADIO_KEY or on any voice frame.
    startTransmit() {
      leg.sendControl(ControlSubclass.RADIO_KEY);
      leg.startVoiceStream();
    },
    sendVoiceFrame: frame => leg.sendVoice(frame),
    stopTransmit: () => leg.sendControl(ControlSubclass.RADIO_UNKEY),
    sendDtmf: digit => leg.sendDtmf(digit),
  };
}

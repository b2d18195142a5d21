import {ErrorCode} from '../../constants';
import {computeMd5} from '../computeMd5';
import {
  CauseCode,
  IaxSubclass,
  MD5_AUTH_METHOD,
  PROTOCOL_VERSION,
  ULAW_FORMAT,
} from './constants';
import {parseElements} from './informationElements';

/** Some nodes ring and make announcements for over 10 s before they answer. */
const ANSWER_TIMEOUT_MS = 30000;

const REJECT_ERROR_CODES = {
  [CauseCode.UNALLOCATED_NUMBER]: ErrorCode.UNKNOWN_NODE,
  [CauseCode.NO_ROUTE]: ErrorCode.UNKNOWN_NODE,
  [CauseCode.BEARER_UNAVAILABLE]: ErrorCode.CODEC_UNSUPPORTED,
};

/**
 * The caller's signalling: call token, MD5 login, answer, attachment and the
 * peer's hang-up. A node answers even a call that it refuses, so the call counts
 * as attached only on `confirmAttachment()` or after `dialPlan.attachDelayMs`.
 * `onEnd(code, message, details)` reports that the call is over.
 */
export function createCallSetup({leg, dialPlan, onAttached, onEnd}) {
  const {secret, attachDelayMs, errorCodes, ...callerElements} = dialPlan;
  let hasCallToken = false;
  let isAnswered = false;
  let isAttached = false;
  let timer = null;

  function sendNew(callToken) {
    leg.sendIax(IaxSubclass.NEW, {
      ...callerElements,
      version: PROTOCOL_VERSION,
      format: ULAW_FORMAT,
      capability: ULAW_FORMAT,
      callToken,
    });
  }

  function handleCallToken({callToken}) {
    if (callToken && !hasCallToken) {
      hasCallToken = true;
      leg.resetSequence();
      sendNew(callToken);
    }
  }

  /** Never falls back to the method that sends the secret as clear text. */
  function handleAuthRequest({authMethods, challenge}) {
    if (authMethods & MD5_AUTH_METHOD && challenge) {
      const md5Result = computeMd5(challenge + secret).toString('hex');
      leg.sendIax(IaxSubclass.AUTHREP, {md5Result});
    } else {
      onEnd(ErrorCode.LINK_REFUSED, `authMethods ${authMethods} lacks MD5`);
    }
  }

  function handleAccept({format = ULAW_FORMAT}) {
    if (format !== ULAW_FORMAT) {
      onEnd(ErrorCode.CODEC_UNSUPPORTED, `ACCEPT chose format ${format}`);
    }
  }

  function getRejectErrorCode(causeCode) {
    return causeCode === CauseCode.NOT_SUBSCRIBED
      ? errorCodes.wrongSecret
      : (REJECT_ERROR_CODES[causeCode] ?? ErrorCode.LINK_REFUSED);
  }

  function getHangUpErrorCode() {
    if (isAttached) {
      return ErrorCode.CLOSED_BY_PEER;
    }
    return isAnswered ? errorCodes.notAttached : ErrorCode.CALLER_REFUSED;
  }

  function handlePeerEnd(code, {cause, causeCode}) {
    leg.close();
    onEnd(code, `The peer ended the call with causeCode ${causeCode}`, {
      reason: cause,
    });
  }

  const handlers = {
    [IaxSubclass.CALLTOKEN]: handleCallToken,
    [IaxSubclass.AUTHREQ]: handleAuthRequest,
    [IaxSubclass.ACCEPT]: handleAccept,
    [IaxSubclass.REJECT]: elements =>
      handlePeerEnd(getRejectErrorCode(elements.causeCode), elements),
    [IaxSubclass.HANGUP]: elements =>
      handlePeerEnd(getHangUpErrorCode(), elements),
  };

  function confirmAttachment() {
    if (isAnswered && !isAttached) {
      isAttached = true;
      clearTimeout(timer);
      onAttached();
    }
  }

  return {
    confirmAttachment,

    start() {
      timer = setTimeout(
        () => onEnd(ErrorCode.NO_ANSWER, 'The peer sent no ANSWER'),
        ANSWER_TIMEOUT_MS,
      );
      // An empty token asks for one. A server without call tokens ignores it.
      sendNew('');
    },

    handleIaxFrame: ({subclass, payload}) =>
      handlers[subclass]?.(parseElements(payload)),

    handleAnswer() {
      if (!isAnswered) {
        isAnswered = true;
        clearTimeout(timer);
        timer = setTimeout(confirmAttachment, attachDelayMs);
      }
    },

    stop: () => clearTimeout(timer),
  };
}

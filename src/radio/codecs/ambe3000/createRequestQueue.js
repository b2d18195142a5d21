import {CodedError} from '../../../utils/CodedError';
import {AmbeErrorCode} from './constants';
import {PacketType} from './packets';
import {createRateRequest} from './requests';

// The chip buffers few packets. Beyond this many unanswered ones, which a
// distant server needs, packets leave no faster than the chip works.
const MAX_BURST_COUNT = 2;
const PACING_INTERVAL_MS = 16;
/** Android runs a timer up to a display frame late, which must not lower the rate. */
const MAX_CATCH_UP_MS = 17;

const isControlRequest = request => request.replyType === PacketType.CONTROL;

/**
 * Pairs requests with the chip's replies, which come in order but carry no
 * sequence number. So when one request fails, all pending ones fail with it.
 */
export function createRequestQueue(sendPacket) {
  const waitingRequests = [];
  const sentRequests = [];
  let configuredCodecId = null;
  let lastSendTime = 0;
  let timer = null;
  let closeError = null;

  function failPendingRequests(error) {
    clearTimeout(timer);
    configuredCodecId = null;
    [...sentRequests.splice(0), ...waitingRequests.splice(0)].forEach(request =>
      request.onFailure?.(error),
    );
  }

  function getNextSendTime() {
    if (waitingRequests.length === 0) {
      return Infinity;
    }
    // A change of rate must not overtake a frame, nor a frame the change.
    if (
      sentRequests.length > 0 &&
      [waitingRequests[0], sentRequests[0]].some(isControlRequest)
    ) {
      return Infinity;
    }
    return sentRequests.length < MAX_BURST_COUNT
      ? -Infinity
      : lastSendTime + PACING_INTERVAL_MS;
  }

  const getDeadline = () => sentRequests[0]?.deadline ?? Infinity;

  function sendDueRequests() {
    while (getNextSendTime() <= Date.now()) {
      const request = waitingRequests.shift();
      const now = Date.now();
      lastSendTime =
        sentRequests.length < MAX_BURST_COUNT
          ? now
          : Math.max(lastSendTime + PACING_INTERVAL_MS, now - MAX_CATCH_UP_MS);
      sentRequests.push({...request, deadline: now + request.timeoutMs});
      sendPacket(request.packet);
    }
    clearTimeout(timer);
    const wakeTime = Math.min(getNextSendTime(), getDeadline());
    if (wakeTime < Infinity) {
      timer = setTimeout(serviceQueue, wakeTime - Date.now());
    }
  }

  /** Also runs for each new request, since timers can stall in the background. */
  function serviceQueue() {
    if (Date.now() >= getDeadline()) {
      const message = `No reply from the AMBE device within ${sentRequests[0].timeoutMs} ms`;
      failPendingRequests(
        new CodedError(AmbeErrorCode.AMBE_NO_ANSWER, message),
      );
    } else {
      sendDueRequests();
    }
  }

  return {
    /** Calls either `onReply(result)` or `onFailure(error)`, once. */
    submit(request, onReply, onFailure) {
      if (closeError) {
        onFailure(closeError);
        return;
      }
      if (request.codecId && request.codecId !== configuredCodecId) {
        configuredCodecId = request.codecId;
        waitingRequests.push(createRateRequest(request.codecId));
      }
      waitingRequests.push({...request, onReply, onFailure});
      serviceQueue();
    },

    handlePacket({type, field, data}) {
      const index = sentRequests.findIndex(
        request => request.replyType === type && request.replyField === field,
      );
      if (index < 0) {
        return;
      }
      const result = sentRequests[index].parseReply(data);
      if (result === null) {
        const message = `Invalid AMBE reply of type ${type}, field ${field}`;
        failPendingRequests(
          new CodedError(AmbeErrorCode.AMBE_INVALID_REPLY, message),
        );
        return;
      }
      const [{onReply}] = sentRequests.splice(index, 1);
      onReply?.(result);
      sendDueRequests();
    },

    /** Fails all pending and later requests with `error`. */
    close(error) {
      closeError = error;
      failPendingRequests(error);
    },
  };
}

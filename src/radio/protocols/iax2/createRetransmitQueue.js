export const SEQUENCE_MODULUS = 256;
const FIRST_RETRY_DELAY_MS = 300;
const MAX_RETRY_DELAY_MS = 1000;
/** The retries span about 12 s. */
const MAX_RETRY_COUNT = 12;
/** Beyond half of the sequence space, an acknowledgement is ambiguous. */
const MAX_QUEUE_LENGTH = SEQUENCE_MODULUS / 2 - 1;

/** Returns how many increments lead from sequence number `from` to `to`. */
export function getSequenceDistance(from, to) {
  return (to - from + SEQUENCE_MODULUS) % SEQUENCE_MODULUS;
}

/**
 * Holds full frames until they are acknowledged. A peer discards frames that
 * follow a gap, so a retry repeats all of them.
 */
export function createRetransmitQueue({resendFrame, onEmpty, onTimeout}) {
  const frames = [];
  let retryCount = 0;
  let timer = null;

  const resendAll = () => frames.forEach(frame => resendFrame(frame));

  function scheduleRetry() {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount;
    timer = setTimeout(retry, Math.min(MAX_RETRY_DELAY_MS, delayMs));
  }

  function retry() {
    if (retryCount === MAX_RETRY_COUNT) {
      onTimeout();
      return;
    }
    retryCount++;
    scheduleRetry();
    resendAll();
  }

  return {
    resendAll,
    isFull: () => frames.length >= MAX_QUEUE_LENGTH,

    add(frame) {
      frames.push(frame);
      if (frames.length === 1) {
        scheduleRetry();
      }
    },

    /** `inboundSequence` is the number that the peer expects next. */
    acknowledge(inboundSequence) {
      const oldestSequence = frames[0]?.outboundSequence ?? inboundSequence;
      const count = getSequenceDistance(oldestSequence, inboundSequence);
      if (count === 0 || count > frames.length) {
        return;
      }
      frames.splice(0, count);
      clearTimeout(timer);
      retryCount = 0;
      if (frames.length > 0) {
        scheduleRetry();
      } else {
        onEmpty();
      }
    },

    clear() {
      frames.length = 0;
      retryCount = 0;
      clearTimeout(timer);
    },
  };
}

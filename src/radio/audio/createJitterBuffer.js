import {createJitterEstimator} from './createJitterEstimator';

/** A missing frame is awaited until the output has only this much left. */
const LOW_WATER_MS = 25;
const MAX_JITTER_MS = 300;
/** The next late packet may be later than any seen so far. */
const JITTER_HEADROOM_MS = 10;
/** An underrun longer than this stops playout, and buffering starts over. */
const MAX_CONCEALMENT_MS = 400;
/** A larger jump in `frameIndex` is a new numbering, not loss or reordering. */
const MAX_INDEX_JUMP_MS = 2000;
/** Bounds the wait for a missing frame while the output is suspended. */
const MAX_PENDING_MS = 1000;
const MIN_EXCESS_DELAY_MS = 40;

/**
 * Orders the frames of one stream and decides when a missing one is lost.
 *
 * After an initial delay, frames go to `onFrame` as soon as they are in order.
 * The reserve of audio therefore waits in the output device, which keeps playing
 * while the JavaScript thread is busy; `getQueuedMs` reports its length.
 * `initialJitterMs` is the previous stream's `getJitterMs()`.
 */
export function createJitterBuffer({
  frameMs,
  packetIntervalMs,
  minBufferMs,
  initialJitterMs,
  getQueuedMs,
  onFrame,
  onMissingFrame,
}) {
  // Frames of one packet arrive together, which is not jitter.
  const packetSpanMs = packetIntervalMs - frameMs;
  const pendingFrames = new Map();
  let estimator = createJitterEstimator();
  let lastAddedIndex = null;
  let nextIndex = -Infinity;
  // Frames concealed in an underrun. They stand in for frames that turn out to
  // be lost; if the frames are only late, they have lengthened the delay.
  let underrunCount = 0;
  let isPlaying = false;
  let playoutStartsAt = 0;
  let timer = null;

  const getTargetDelayMs = jitterMs =>
    Math.max(minBufferMs, jitterMs + JITTER_HEADROOM_MS) + LOW_WATER_MS;

  function getJitterMs() {
    const jitterMs = estimator.getTransitRangeMs() - packetSpanMs;
    return Math.max(0, Math.min(MAX_JITTER_MS, jitterMs));
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function startPlayout() {
    stopTimer();
    isPlaying = true;
    underrunCount = 0;
    nextIndex = Math.min(...pendingFrames.keys());
  }

  function releaseNextFrame() {
    const frame = pendingFrames.get(nextIndex);
    pendingFrames.delete(nextIndex);
    nextIndex++;
    if (frame) {
      underrunCount = 0;
      onFrame(frame);
    } else if (underrunCount > 0) {
      underrunCount--;
    } else {
      onMissingFrame();
    }
  }

  const isNextFrameDue = () =>
    pendingFrames.has(nextIndex) ||
    getQueuedMs() <= LOW_WATER_MS ||
    pendingFrames.size * frameMs > MAX_PENDING_MS;

  function fillOutput() {
    while (isNextFrameDue()) {
      if (pendingFrames.size > 0) {
        releaseNextFrame();
      } else if (underrunCount * frameMs < MAX_CONCEALMENT_MS) {
        underrunCount++;
        onMissingFrame();
      } else {
        stopTimer();
        isPlaying = false;
        return;
      }
    }
    timer ??= setTimeout(handleTimer, getQueuedMs() - LOW_WATER_MS);
  }

  function handleTimer() {
    timer = null;
    if (!isPlaying) {
      startPlayout();
    }
    fillOutput();
  }

  function startBuffering(now) {
    const jitterMs = Math.max(initialJitterMs, getJitterMs());
    const delayMs = Math.max(0, getTargetDelayMs(jitterMs) - getQueuedMs());
    playoutStartsAt = now + delayMs;
    timer = setTimeout(handleTimer, delayMs);
  }

  /** Releases every frame that is still held, and stops the timer. */
  function flush() {
    if (!isPlaying) {
      startPlayout();
    }
    while (pendingFrames.size > 0) {
      releaseNextFrame();
    }
    stopTimer();
    isPlaying = false;
    nextIndex = -Infinity;
  }

  function addFrame(frameIndex, frame) {
    const indexJump = Math.abs(frameIndex - (lastAddedIndex ?? frameIndex));
    lastAddedIndex = frameIndex;
    if (indexJump * frameMs > MAX_INDEX_JUMP_MS) {
      flush();
      estimator = createJitterEstimator();
    }

    const now = Date.now();
    estimator.addArrival(frameIndex * frameMs, now);
    if (frameIndex < nextIndex) {
      return;
    }
    if (!isPlaying && pendingFrames.size === 0) {
      startBuffering(now);
    }
    pendingFrames.set(frameIndex, frame);
    // Arrivals also start playout, because timers can stall in the background.
    if (!isPlaying && now >= playoutStartsAt) {
      startPlayout();
      timer = setTimeout(handleTimer, 0);
    }
    // Only the timer conceals an underrun: the next frame may be in this packet.
    while (isPlaying && pendingFrames.size > 0 && isNextFrameDue()) {
      releaseNextFrame();
    }
  }

  /** True while audio plays later than the recent jitter calls for. */
  function hasExcessDelay() {
    const jitterMs = getJitterMs();
    const targetDelayMs = getTargetDelayMs(jitterMs);
    const queuedMs = getQueuedMs();
    const earliestArrival =
      estimator.getMinTransitMs() + nextIndex * frameMs + packetSpanMs;
    const excessMs = Date.now() + queuedMs - earliestArrival - targetDelayMs;
    return (
      queuedMs > targetDelayMs &&
      excessMs > Math.max(MIN_EXCESS_DELAY_MS, jitterMs)
    );
  }

  return {addFrame, flush, getJitterMs, hasExcessDelay};
}

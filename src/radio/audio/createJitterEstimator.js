const WINDOW_MS = 5000;

const createWindow = startedAt => ({
  startedAt,
  minTransitMs: Infinity,
  maxTransitMs: -Infinity,
});

/**
 * Tracks the range of transit times over the last 5 to 10 s. A transit time is
 * a frame's arrival time minus its position in the stream (RFC 3550, 6.4.1).
 */
export function createJitterEstimator() {
  let current = createWindow(Date.now());
  let previous = current;

  const getMinTransitMs = () =>
    Math.min(current.minTransitMs, previous.minTransitMs);

  return {
    getMinTransitMs,

    addArrival(positionMs, arrivedAt) {
      if (Math.abs(arrivedAt - current.startedAt) >= WINDOW_MS) {
        previous = current;
        current = createWindow(arrivedAt);
      }
      const transitMs = arrivedAt - positionMs;
      current.minTransitMs = Math.min(current.minTransitMs, transitMs);
      current.maxTransitMs = Math.max(current.maxTransitMs, transitMs);
    },

    /** Returns 0 before the first arrival. */
    getTransitRangeMs() {
      const maxMs = Math.max(current.maxTransitMs, previous.maxTransitMs);
      return Math.max(0, maxMs - getMinTransitMs());
    },
  };
}

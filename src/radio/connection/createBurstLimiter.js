/** After a stall, at most this much audio is sent in one burst. */
const MAX_BURST_MS = 500;
/** Allows for an audio clock that runs faster than the system clock. */
const MAX_CLOCK_RATIO = 1.05;

/** A token bucket. The returned function says whether `durationMs` fits. */
export function createBurstLimiter() {
  let allowanceMs = MAX_BURST_MS;
  let updatedAt = Date.now();

  return durationMs => {
    const now = Date.now();
    const earnedMs = Math.max(0, now - updatedAt) * MAX_CLOCK_RATIO;
    updatedAt = now;
    allowanceMs = Math.min(MAX_BURST_MS, allowanceMs + earnedMs);
    if (durationMs > allowanceMs) {
      return false;
    }
    allowanceMs -= durationMs;
    return true;
  };
}

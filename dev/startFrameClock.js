/**
 * Calls `onTick(index)` every `intervalMs` on an absolute clock, so that late
 * timers do not add up. Returns a function that stops it.
 */
export function startFrameClock(intervalMs, onTick) {
  const startedAt = Date.now();
  let tickCount = 0;
  let timer = null;

  function scheduleTick() {
    const dueAt = startedAt + (tickCount + 1) * intervalMs;
    timer = setTimeout(runTick, Math.max(0, dueAt - Date.now()));
  }

  function runTick() {
    const index = tickCount++;
    scheduleTick();
    onTick(index);
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

const SLICE_DURATION_MS = 8;

/**
 * Shares the JavaScript thread between audio and long work. A long loop runs
 * `if (scheduler.shouldYield()) await scheduler.yieldThread()` between items.
 */
export function createScheduler() {
  let sliceStartedAt = Date.now();
  let isPaused = false;
  let suspendedTasks = [];

  function scheduleTask(resumeTask) {
    setTimeout(() => {
      if (isPaused) {
        suspendedTasks.push(resumeTask);
        return;
      }
      sliceStartedAt = Date.now();
      resumeTask();
    }, 0);
  }

  return {
    shouldYield: () => Date.now() - sliceStartedAt >= SLICE_DURATION_MS,

    yieldThread: () => new Promise(scheduleTask),

    /** While paused (during a transmission), work that yields stays suspended. */
    setPaused(shouldPause) {
      isPaused = shouldPause;
      if (!isPaused) {
        suspendedTasks.forEach(scheduleTask);
        suspendedTasks = [];
      }
    },
  };
}

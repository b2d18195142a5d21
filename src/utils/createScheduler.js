const SLICE_DURATION_MS = 8;

/**
 * Shares the JavaScript thread between audio and long work. A long loop runs
 * `if (scheduler.shouldYield()) await scheduler.yieldThread()` between items.
 */
export function createScheduler() {
  let sliceStartedAt = Date.now();
  let isPaused = false;
  let suspendedTasks = [];

  function scheduleTask(resumeTask, isPausable) {
    setTimeout(() => {
      if (isPaused && isPausable) {
        suspendedTasks.push(resumeTask);
        return;
      }
      sliceStartedAt = Date.now();
      resumeTask();
    }, 0);
  }

  return {
    shouldYield: () => Date.now() - sliceStartedAt >= SLICE_DURATION_MS,

    /** Work that a save or a sign-out waits for passes `isPausable: false`. */
    yieldThread: ({isPausable = true} = {}) =>
      new Promise(resolve => scheduleTask(resolve, isPausable)),

    /** While paused (during a transmission), pausable work that yields stays suspended. */
    setPaused(shouldPause) {
      isPaused = shouldPause;
      if (!isPaused) {
        suspendedTasks.forEach(resumeTask => scheduleTask(resumeTask, true));
        suspendedTasks = [];
      }
    },
  };
}

/** Calls made while `task` is running get the promise of that run. */
export function shareConcurrentCalls(task) {
  let running = null;
  return function runTask() {
    running ??= task().finally(() => {
      running = null;
    });
    return running;
  };
}

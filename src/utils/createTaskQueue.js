/**
 * Returns `enqueueTask(task)`, which runs async tasks one at a time, in order.
 * A task's failure reaches only its own caller.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

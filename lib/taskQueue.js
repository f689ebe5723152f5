/**
 * Returns `enqueueTask(task)`, which runs async tasks one at a time in call order and settles with
 * the task's outcome. A rejected task does not stop the queue.
 */
export function createTaskQueue() {
  let tail = Promise.resolve();

  return function enqueueTask(task) {
    const outcome = tail.then(task);
    tail = outcome.catch(() => {});
    return outcome;
  };
}

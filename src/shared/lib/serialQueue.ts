type Task = () => Promise<void>;

/** Returns a function that runs each task after all earlier ones have settled, and returns that task's result. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  let latestResult = Promise.resolve();

  return function enqueueTask(task) {
    latestResult = latestResult.then(task, task);
    return latestResult;
  };
}

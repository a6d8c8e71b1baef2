/** Returns a function that starts each task after the previous one has settled. */
export function createSerialExecutor(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}

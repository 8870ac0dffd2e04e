/** Returns a function that runs each task after the earlier ones have settled. */
export function createTaskQueue(
  onError: (error: unknown) => void,
): (task: () => Promise<void>) => void {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task).catch(onError);
  };
}

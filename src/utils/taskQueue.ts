/** Returns a function that runs tasks with the same key one after another, in call order. */
export function createTaskQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();

  return function enqueueTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    const releaseKey = () => lastTasks.get(key) === result && lastTasks.delete(key);
    lastTasks.set(key, result);
    result.then(releaseKey, releaseKey);
    return result;
  };
}

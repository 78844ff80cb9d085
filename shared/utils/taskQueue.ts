/** Returns a function that starts a task only after the earlier tasks with the same key have settled. */
export function createTaskQueue(): (key: object, task: () => Promise<void>) => Promise<void> {
  const lastResultsByKey = new WeakMap<object, Promise<void>>();
  return function enqueueTask(key, task) {
    const result = Promise.allSettled([lastResultsByKey.get(key) ?? Promise.resolve()]).then(task);
    lastResultsByKey.set(key, result);
    return result;
  };
}

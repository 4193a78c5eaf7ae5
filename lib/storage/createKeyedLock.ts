type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the tasks of one key in call order, one at a time. */
export function createKeyedLock(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async (key, task) => {
    const result = lastTasks.get(key)?.then(task, task) ?? task();
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) lastTasks.delete(key);
    }
  };
}

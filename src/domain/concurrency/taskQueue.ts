export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in call order. A rejection reaches its own caller and does not stop the queue. */
export const createTaskQueue = (): EnqueueTask => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
};

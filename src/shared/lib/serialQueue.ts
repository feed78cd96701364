export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not block later ones. */
export function createSerialQueue(): SerialQueue {
  let previousResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}

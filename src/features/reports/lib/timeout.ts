export class TimeoutError extends Error {}

/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. */
export function waitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new TimeoutError(`promise is pending after timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Receives the completed fraction of a task, from 0 to 1. A task awaits it, and stops if it rejects. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Adds `amount` to the completed work of a task. */
export type AdvanceProgress = (amount: number) => Promise<void>;

const UPDATE_INTERVAL_MS = 100;

/**
 * Returns the reporter that keeps the screen responsive, and that rejects once `signal` is aborted. File calls are
 * synchronous and jszip schedules microtasks, so without its timer React Native would handle no render or touch.
 */
export function createProgressReporter(signal: AbortSignal, onProgress: (fraction: number) => void): ReportProgress {
  let nextUpdateTime = 0;
  return async (fraction) => {
    if (performance.now() >= nextUpdateTime) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextUpdateTime = performance.now() + UPDATE_INTERVAL_MS;
    }
    if (signal.aborted) throw new Error(`signal was aborted at fraction=${fraction}`);
  };
}

/** Divides a task into two consecutive parts, in proportion to their weights. */
export function splitProgress(
  reportProgress: ReportProgress,
  firstWeight: number,
  secondWeight: number,
): [ReportProgress, ReportProgress] {
  const boundary = firstWeight / Math.max(1, firstWeight + secondWeight);
  return [
    (fraction) => reportProgress(fraction * boundary),
    (fraction) => reportProgress(boundary + fraction * (1 - boundary)),
  ];
}

export function createProgressCounter(reportProgress: ReportProgress, totalAmount: number): AdvanceProgress {
  let completedAmount = 0;
  return (amount) => {
    completedAmount += amount;
    return reportProgress(completedAmount < totalAmount ? completedAmount / totalAmount : 1);
  };
}

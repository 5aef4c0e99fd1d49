/** `fraction` rises from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * Returns a function to await after each of `stepCount` steps. It calls `onProgress` at most once per percentage
 * point, then yields so that the screen can render the new value.
 */
export function createProgressReporter(stepCount: number, onProgress?: ProgressListener): () => Promise<void> {
  let completedStepCount = 0;
  let reportedPercentage = 0;

  return async () => {
    completedStepCount += 1;
    const percentage = Math.floor((completedStepCount * 100) / stepCount);
    if (percentage === reportedPercentage) return;
    reportedPercentage = percentage;
    onProgress?.(percentage / 100);
    await yieldToEventLoop();
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

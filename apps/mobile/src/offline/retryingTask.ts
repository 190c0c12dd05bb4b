import { getBackoffDelay } from '@/api/backoff';
import { RequestError } from '@/api/errors';

export interface RetryingTask {
  /** Runs now, or once more after the run in progress. Never rejects. */
  run: () => Promise<void>;
  /** Runs after the backoff delay. */
  schedule: () => void;
  /** A task is created disabled, and runs only while it is enabled. */
  setEnabled: (isEnabled: boolean) => void;
}

/** Runs `work` one call at a time, and again with backoff for as long as it fails. */
export function createRetryingTask(work: () => Promise<void>): RetryingTask {
  let isEnabled = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function attemptWork() {
    isRunQueued = false;
    if (!isEnabled) return;
    clearTimeout(timer);
    try {
      await work();
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof RequestError)) console.error('A sync task failed.', error);
      schedule();
      failureCount += 1;
    }
  }

  function run() {
    if (!isRunQueued) lastRun = lastRun.then(attemptWork);
    isRunQueued = true;
    return lastRun;
  }

  function schedule() {
    clearTimeout(timer);
    if (isEnabled) timer = setTimeout(() => void run(), getBackoffDelay(failureCount));
  }

  function setEnabled(value: boolean) {
    isEnabled = value;
    clearTimeout(timer);
  }

  return { run, schedule, setEnabled };
}

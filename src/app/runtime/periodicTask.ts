import {isAxiosError} from 'axios';

interface TaskDefinition {
  isEnabled: () => boolean;
  /** The minimum time between the starts of two runs. */
  getIntervalMs: () => number;
  runTask: () => Promise<unknown>;
}

export interface PeriodicTask {
  runIfDue: () => void;
  /** Runs the task at once, or as soon as it is enabled and the run in flight has finished. */
  requestRun: () => void;
}

/** Creates a task that never overlaps itself. A failed run is retried after the interval. */
export function createPeriodicTask({isEnabled, getIntervalMs, runTask}: TaskDefinition): PeriodicTask {
  let lastStartAt = -Infinity;
  let isRunning = false;

  function runIfDue(): void {
    // The absolute value keeps the task running when the phone's clock is set back.
    const isDue = Math.abs(Date.now() - lastStartAt) >= getIntervalMs();
    if (isRunning || !isDue || !isEnabled()) {
      return;
    }
    isRunning = true;
    lastStartAt = Date.now();
    void runTask()
      .catch(logUnexpectedError)
      .finally(() => {
        isRunning = false;
      });
  }

  function requestRun(): void {
    lastStartAt = -Infinity;
    runIfDue();
  }

  return {runIfDue, requestRun};
}

// A failed request is routine here, and the offline banner already reports it.
function logUnexpectedError(error: unknown): void {
  if (!isAxiosError(error)) {
    console.error('Periodic task failed', error);
  }
}

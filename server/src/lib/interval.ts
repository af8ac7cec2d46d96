export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs `task` now, and again `intervalMs` after each run settles. `stop` waits for the current run. */
export function startInterval(
  intervalMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): Stoppable {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runTask();

  async function runTask(): Promise<void> {
    await task().catch(onError);
    timer = setTimeout(() => {
      currentRun = runTask();
    }, intervalMs);
  }

  return {
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}

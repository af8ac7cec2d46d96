const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Ends a failed entry point with one line on stderr. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/** Resolves at the first SIGINT or SIGTERM, and limits the time that the shutdown may then take. */
export async function waitForShutdownSignal(): Promise<void> {
  // The listeners stay installed because a terminal and npm each deliver the same Ctrl-C.
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS).unref();
}

import {useEffect, useState} from 'react';

import type {Unsubscribe} from '@/shared/services/subscription';

/** Loads a runtime once, and runs it while the component is mounted. A failed load reaches the error boundary. */
export function useRuntime<Runtime extends {startRuntime: () => Unsubscribe}>(
  loadRuntime: () => Promise<Runtime>,
): Runtime | null {
  const [runtimePromise] = useState(loadRuntime);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => void runtimePromise.then(setRuntime, setLoadError), [runtimePromise]);
  useEffect(() => runtime?.startRuntime(), [runtime]);

  if (loadError) {
    throw loadError;
  }
  return runtime;
}

import {useEffect, useState} from 'react';

/** Returns null until the runtime has loaded. A failed load reaches the error boundary. */
export function useRuntime<Runtime>(getRuntime: () => Promise<Runtime>): Runtime | null {
  const [runtimePromise] = useState(getRuntime);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => void runtimePromise.then(setRuntime, setLoadError), [runtimePromise]);

  if (loadError) {
    throw loadError;
  }
  return runtime;
}

import type {CourierSession} from '@/entities/session/model/sessionStore';
import type {Services} from '@/shared/services/services';
import type {Unsubscribe} from '@/shared/services/subscription';

import {loadAppRuntime, type AppRuntime} from './appRuntime';
import {loadCourierRuntime, type CourierRuntime} from './courierRuntime';

export type RuntimeHost = ReturnType<typeof createRuntimeHost>;

/**
 * Owns the runtimes for the lifetime of the process. Android unmounts the React tree whenever it destroys the
 * activity, and that must neither stop the shift nor load a second copy of the stores.
 */
export function createRuntimeHost(services: Services) {
  const appCache = createRuntimeCache<AppRuntime>();
  const courierCache = createRuntimeCache<CourierRuntime>();

  function getAppRuntime(): Promise<AppRuntime> {
    return appCache.getRuntime(() => loadAppRuntime(services));
  }

  function getCourierRuntime(appRuntime: AppRuntime, session: CourierSession): Promise<CourierRuntime> {
    session.signal.addEventListener('abort', courierCache.stopRuntime);
    return courierCache.getRuntime(() => loadCourierRuntime(appRuntime, session));
  }

  function stopRuntimes(): void {
    courierCache.stopRuntime();
    appCache.stopRuntime();
  }

  return {services, getAppRuntime, getCourierRuntime, stopRuntimes};
}

/** Loads and starts a runtime on first use, and keeps it until it is stopped. A failed load is not cached. */
function createRuntimeCache<Runtime extends {startRuntime: () => Unsubscribe}>() {
  let runtimePromise: Promise<Runtime> | null = null;
  let unsubscribe: Unsubscribe | null = null;

  function getRuntime(loadRuntime: () => Promise<Runtime>): Promise<Runtime> {
    runtimePromise ??= loadAndStart(loadRuntime);
    return runtimePromise;
  }

  async function loadAndStart(loadRuntime: () => Promise<Runtime>): Promise<Runtime> {
    try {
      const runtime = await loadRuntime();
      unsubscribe = runtime.startRuntime();
      const wasStoppedWhileLoading = runtimePromise === null;
      if (wasStoppedWhileLoading) {
        stopRuntime();
      }
      return runtime;
    } catch (error) {
      runtimePromise = null;
      throw error;
    }
  }

  function stopRuntime(): void {
    unsubscribe?.();
    unsubscribe = null;
    runtimePromise = null;
  }

  return {getRuntime, stopRuntime};
}

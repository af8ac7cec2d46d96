import type {Services} from '@/shared/services/services';

/**
 * Returns the services for one launch. Unmounting the app leaves its promises running,
 * so after `killProcess` its requests and writes neither start nor finish.
 */
export function createProcess(services: Services) {
  const {httpAdapter, keyValueStorage, photoFiles} = services;
  let isKilled = false;

  async function suspendIfKilled(): Promise<void> {
    if (isKilled) {
      await new Promise(() => {});
    }
  }

  function bindToProcess<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      await suspendIfKilled();
      return operation(...args).finally(suspendIfKilled);
    };
  }

  const processServices: Services = {
    ...services,
    httpAdapter: bindToProcess(httpAdapter),
    keyValueStorage: {...keyValueStorage, setItem: bindToProcess(keyValueStorage.setItem)},
    photoFiles: {...photoFiles, removeFile: bindToProcess(photoFiles.removeFile)},
  };

  function killProcess(): void {
    isKilled = true;
  }

  return {services: processServices, killProcess};
}

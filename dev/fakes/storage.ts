import type {KeyValueStorage, TokenStorage} from '@/shared/services/storage';

const TOKEN_KEY = 'sessionToken';

/** Holds the values of a fake. A `Map` satisfies it. */
export interface StorageBackend {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

export interface StorageFailureControls {
  setReadFailure: (isFailing: boolean) => void;
  setWriteFailure: (isFailing: boolean) => void;
}

export function createFakeKeyValueStorage(
  backend: StorageBackend = new Map(),
): KeyValueStorage & StorageFailureControls {
  const failures = {read: false, write: false};

  function assertAvailable(operation: keyof typeof failures): void {
    if (failures[operation]) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    async getItem(key) {
      assertAvailable('read');
      return backend.get(key) ?? null;
    },
    async getAllKeys() {
      assertAvailable('read');
      return [...backend.keys()];
    },
    async setItem(key, value) {
      assertAvailable('write');
      backend.set(key, value);
    },
    async removeItem(key) {
      assertAvailable('write');
      backend.delete(key);
    },
    setReadFailure(isFailing) {
      failures.read = isFailing;
    },
    setWriteFailure(isFailing) {
      failures.write = isFailing;
    },
  };
}

export function createFakeTokenStorage(backend?: StorageBackend): TokenStorage & StorageFailureControls {
  const storage = createFakeKeyValueStorage(backend);

  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
    setReadFailure: storage.setReadFailure,
    setWriteFailure: storage.setWriteFailure,
  };
}

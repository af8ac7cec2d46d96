import type {KeyValueStorage} from '@/shared/services/storage';

/** A change to the shape of any stored document increments this and adds a migration to `readDocument`. */
export const STORAGE_VERSION = 1;

/** Keys with this prefix hold copies of server data, and are removed at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

interface StoredDocument<Data> {
  version: number;
  data: Data;
}

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Failed to write "${key}" to the device storage`, {cause});
  }
}

/** Rejects for an unreadable document, so that the caller never overwrites it with a default. */
export async function readDocument<Data>(storage: KeyValueStorage, key: string): Promise<Data | null> {
  const json = await storage.getItem(key);
  if (json === null) {
    return null;
  }
  // Only writeDocument writes these keys, so the version identifies the shape.
  const {version, data} = JSON.parse(json) as StoredDocument<Data>;
  if (version !== STORAGE_VERSION) {
    throw new Error(`Stored document "${key}" has version ${version}, expected ${STORAGE_VERSION}`);
  }
  return data;
}

export async function writeDocument(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify({version: STORAGE_VERSION, data}));
  } catch (error) {
    throw new StorageWriteError(key, error);
  }
}

export async function removeCachedDocuments(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(key => key.startsWith(CACHE_KEY_PREFIX)).map(key => storage.removeItem(key)));
}

import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import {isCancel} from 'axios';

import {describeError} from '@/shared/i18n/describeError';
import type {KeyValueStorage} from '@/shared/services/storage';
import {CACHE_KEY_PREFIX, STORAGE_VERSION} from '@/shared/storage/documents';
import {DAY_MS} from '@/shared/time/units';

import type {AppRuntime} from './appRuntime';

const HISTORY_MAX_AGE_MS = 62 * DAY_MS;

async function listEntries(storage: KeyValueStorage): Promise<[string, string][]> {
  const keys = await storage.getAllKeys();
  return Promise.all(keys.map(async key => [key, (await storage.getItem(key)) ?? '']));
}

/** Queries are saved on the phone, so that loaded history opens offline. A failed mutation shows a toast. */
export function createQueryClient({persistence, i18n, toastStore}: AppRuntime, courierId: string): QueryClient {
  const {storage, onWriteError} = persistence;
  const persister = createQueryPersister({
    storage: {...storage, entries: () => listEntries(storage)},
    prefix: `${CACHE_KEY_PREFIX}${courierId}/history`,
    buster: String(STORAGE_VERSION),
    maxAge: HISTORY_MAX_AGE_MS,
  });
  persister.persisterGc().catch(onWriteError);

  function showError(error: Error): void {
    if (!isCancel(error)) {
      toastStore.showToast(describeError(error, i18n.t));
    }
  }

  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, persister: persister.persisterFn},
      mutations: {networkMode: 'always', gcTime: 0, onError: showError},
    },
  });
}

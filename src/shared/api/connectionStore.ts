import {createStore, useStore, type StoreApi} from 'zustand';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

/**
 * `isOffline` is set when the network goes away or a request fails at the transport level.
 * Only a response clears it, because a network can be up and transfer nothing.
 */
export type ConnectionStore = StoreApi<{isOffline: boolean}>;

export function createConnectionStore(): ConnectionStore {
  return createStore<{isOffline: boolean}>(() => ({isOffline: false}));
}

const [ConnectionContext, useConnectionStore] = createRequiredContext<ConnectionStore>('ConnectionContext');

export {ConnectionContext};

export function useOfflineStatus(): boolean {
  return useStore(useConnectionStore(), state => state.isOffline);
}

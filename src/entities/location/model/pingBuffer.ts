import type {CourierApi} from '@/shared/api/client';
import {isPermanentRejection} from '@/shared/api/errors';
import type {Ping, PingsRequest} from '@/shared/api/generated';
import {CACHE_KEY_PREFIX} from '@/shared/storage/documents';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';

const MAX_BUFFERED_PING_COUNT = 240;

export interface PingBuffer {
  hasPings: () => boolean;
  addPing: (shiftId: string, ping: Ping) => Promise<void>;
  /** Sends the buffered pings in one request. The caller adds no ping until it has settled. */
  sendPings: () => Promise<void>;
}

interface Dependencies {
  api: CourierApi;
  courierId: string;
  persistence: Persistence;
}

export async function loadPingBuffer({api, courierId, persistence}: Dependencies): Promise<PingBuffer> {
  const key = `${CACHE_KEY_PREFIX}${courierId}/pings`;
  const store = await loadPersistedStore<{batch: PingsRequest | null}>(persistence, key, {batch: null});

  return {
    hasPings: () => store.getState().batch !== null,
    addPing: (shiftId, ping) =>
      store.updateState(({batch}) => {
        const bufferedPings = batch?.shiftId === shiftId ? batch.pings : [];
        // Without a signal the same fix repeats, and its copies must not push real pings out.
        const earlierPings = bufferedPings.filter(({occurredAt}) => occurredAt !== ping.occurredAt);
        return {batch: {shiftId, pings: [...earlierPings, ping].slice(-MAX_BUFFERED_PING_COUNT)}};
      }),
    async sendPings() {
      const {batch} = store.getState();
      if (!batch) {
        return;
      }
      try {
        await api.recordPings(batch);
      } catch (error) {
        if (!isPermanentRejection(error)) {
          throw error;
        }
      }
      await store.updateState(() => ({batch: null}));
    },
  };
}

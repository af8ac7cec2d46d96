import {useStore} from 'zustand';
import {useShallow} from 'zustand/shallow';

import type {CourierApi} from '@/shared/api/client';
import {findResource} from '@/shared/api/errors';
import type {PolledOrder, Position} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {PhotoFiles} from '@/shared/services/photos';
import {StorageWriteError} from '@/shared/storage/documents';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';

import {isRedacted, redactCustomer, type CurrentOrder} from './orderRules';
import {
  appendEntry,
  applyServerOrder,
  closeMissingOrder,
  findCancellation,
  removeCancellation,
  selectCurrentOrder,
  type OrderStoreState,
  type ProofEntry,
  type StepEntry,
} from './orderStoreState';
import {createOutboxSender, type OutboxSender} from './outboxSender';

export interface OrderStore extends ReadableStore<OrderStoreState> {
  sender: OutboxSender;
  acceptOffer: (offerId: string, position: Position | null) => Promise<void>;
  /** Resolves once the step is saved on the phone. It waits for no request. */
  enqueueStep: (entry: StepEntry) => Promise<void>;
  /** Resolves once the photo at `cameraUri` and its entry are saved on the phone. It waits for no request. */
  enqueueProof: (entry: ProofEntry, cameraUri: string) => Promise<void>;
  /** Fetches each order on which the poll and this phone disagree. */
  reconcileOrder: (polledOrder: PolledOrder | null) => Promise<void>;
  dismissCancellation: (orderId: string) => void;
  /** Removes the customer's data at sign-out. The outbox and the redacted order await the same courier. */
  clearServerData: () => void;
}

interface Dependencies {
  api: CourierApi;
  courierId: string;
  persistence: Persistence;
  photoFiles: PhotoFiles;
}

const DEFAULT_STATE: OrderStoreState = {serverOrder: null, outbox: [], cancellations: [], rejectionReason: null};

export async function loadOrderStore({api, courierId, persistence, photoFiles}: Dependencies): Promise<OrderStore> {
  const store = await loadPersistedStore(persistence, `${courierId}/order`, DEFAULT_STATE);

  async function refreshOrder(orderId: string): Promise<void> {
    const order = await findResource(api.getOrder(orderId));
    await store.updateState(state => (order ? applyServerOrder(state, order) : closeMissingOrder(state, orderId)));
  }

  async function savePhoto(cameraUri: string, fileName: string): Promise<void> {
    // The file has moved already when the courier confirms again after a failed write of the entry.
    if (await photoFiles.hasFile(fileName)) {
      return;
    }
    try {
      await photoFiles.moveFromCamera(cameraUri, fileName);
    } catch (error) {
      throw new StorageWriteError(fileName, error);
    }
  }

  return {
    ...store,
    sender: createOutboxSender(store, api, photoFiles),
    async acceptOffer(offerId, position) {
      const {data: order} = await api.acceptOffer(offerId, {position});
      // A poll can report the order before this response arrives, and its state is then the newer one.
      await store.updateState(state =>
        order.id === state.serverOrder?.id || findCancellation(state, order.id)
          ? state
          : applyServerOrder(state, order),
      );
    },
    enqueueStep: entry => store.commitState(state => appendEntry(state, entry)),
    async enqueueProof(entry, cameraUri) {
      await savePhoto(cameraUri, entry.fileName);
      await store.commitState(state => appendEntry(state, entry));
    },
    async reconcileOrder(polledOrder) {
      const {serverOrder} = store.getState();
      const matchesPoll = serverOrder?.id === polledOrder?.id && serverOrder?.state === polledOrder?.state;
      if (serverOrder && (!matchesPoll || isRedacted(serverOrder))) {
        await refreshOrder(serverOrder.id);
      }
      if (polledOrder && polledOrder.id !== serverOrder?.id) {
        await refreshOrder(polledOrder.id);
      }
    },
    dismissCancellation: orderId => void store.updateState(state => removeCancellation(state, orderId)),
    clearServerData: () =>
      void store.updateState(({serverOrder, outbox}) => ({
        ...DEFAULT_STATE,
        serverOrder: serverOrder && redactCustomer(serverOrder),
        outbox,
      })),
  };
}

export const [OrderContext, useOrderStore] = createRequiredContext<OrderStore>('OrderContext');

export function useCurrentOrder(): CurrentOrder | null {
  return useStore(useOrderStore(), useShallow(selectCurrentOrder));
}

import {createStore} from 'zustand';

import type {CourierApi} from '@/shared/api/client';
import {findResource, getErrorCode, isPermanentRejection} from '@/shared/api/errors';
import type {ErrorCode, Order} from '@/shared/api/generated';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {PhotoFiles} from '@/shared/services/photos';
import type {PersistedStore} from '@/shared/storage/persistedStore';

import {
  applyRejection,
  applyServerOrder,
  closeMissingOrder,
  removeEntry,
  type OrderStoreState,
  type OutboxEntry,
  type RejectionReason,
} from './orderStoreState';

const UPLOAD_TIMEOUT_MS = 180_000;
const BASE_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

const REJECTION_REASONS: Partial<Record<ErrorCode, RejectionReason>> = {
  invalid_photo: 'photo',
  payload_too_large: 'photo',
  too_far_from_store: 'distance',
};

interface SenderState {
  /** Consecutive failed attempts to send the first entry. */
  failureCount: number;
  uploadPercent: number;
}

export interface OutboxSender extends ReadableStore<SenderState> {
  /** Sends the entries first in, first out, and rejects at one that needs a retry. Calls must not overlap. */
  flushOutbox: () => Promise<void>;
  getRetryDelayMs: () => number;
}

export function createOutboxSender(
  orderStore: PersistedStore<OrderStoreState>,
  api: CourierApi,
  photoFiles: PhotoFiles,
): OutboxSender {
  const senderStore = createStore<SenderState>(() => ({failureCount: 0, uploadPercent: 0}));

  async function flushOutbox(): Promise<void> {
    const [entry] = orderStore.getState().outbox;
    if (!entry) {
      return;
    }
    try {
      await sendEntry(entry);
    } catch (error) {
      senderStore.setState(({failureCount}) => ({failureCount: failureCount + 1, uploadPercent: 0}));
      throw error;
    }
    senderStore.setState({failureCount: 0, uploadPercent: 0});
    await flushOutbox();
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    // The platform reports a missing file as a network error, which would be retried forever.
    if (entry.toState === 'delivered' && !(await photoFiles.hasFile(entry.fileName))) {
      return recordRejection(entry, 'invalid_photo');
    }
    try {
      const {data: order} = await postEntry(entry);
      await recordSuccess(entry, order);
    } catch (error) {
      if (!isPermanentRejection(error)) {
        throw error;
      }
      await recordRejection(entry, getErrorCode(error));
    }
  }

  async function postEntry(entry: OutboxEntry): Promise<{data: Order}> {
    if (entry.toState !== 'delivered') {
      const {orderId, ...step} = entry;
      return api.recordOrderStep(orderId, step);
    }
    const photo = await photoFiles.createUploadPart(entry.fileName);
    return api.uploadProof(
      entry.orderId,
      {photo, occurredAt: entry.occurredAt, ...entry.position},
      {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) => senderStore.setState({uploadPercent: Math.round(progress * 100)}),
      },
    );
  }

  async function recordSuccess(entry: OutboxEntry, order: Order): Promise<void> {
    // A slow response must not bring back an order that a poll has closed in the meantime.
    await orderStore.updateState(state =>
      removeEntry(order.id === state.serverOrder?.id ? applyServerOrder(state, order) : state, entry),
    );
    await removePhoto(entry);
  }

  async function recordRejection(entry: OutboxEntry, code: ErrorCode | undefined): Promise<void> {
    const order = await findResource(api.getOrder(entry.orderId));
    if (!order) {
      return orderStore.updateState(state => closeMissingOrder(removeEntry(state, entry), entry.orderId));
    }
    const reason = (code && REJECTION_REASONS[code]) ?? 'step';
    await orderStore.updateState(state => applyRejection(state, {entry, order, reason}));
    // The server keeps the photo of a cancelled order for review. After any other refusal, this is the only copy.
    if (reason === 'photo' || code === 'order_cancelled') {
      await removePhoto(entry);
    }
  }

  async function removePhoto(entry: OutboxEntry): Promise<void> {
    if (entry.toState === 'delivered') {
      await photoFiles.removeFile(entry.fileName);
    }
  }

  return {
    ...senderStore,
    flushOutbox,
    getRetryDelayMs: () => Math.min(BASE_RETRY_DELAY_MS * 2 ** senderStore.getState().failureCount, MAX_RETRY_DELAY_MS),
  };
}

import type {CourierApi} from '@/shared/api/client';
import type {EmergencyRequest, PolledEmergencyAlert} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';
import type {Clock} from '@/shared/time/clock';

export const EMERGENCY_RETRY_INTERVAL_MS = 10_000;

export interface RaisedAlert {
  request: EmergencyRequest;
  status: 'sending' | 'unsent' | 'sent' | 'acknowledged';
  lastAttemptAt: number;
}

interface EmergencyState {
  alert: RaisedAlert | null;
}

export interface EmergencyStore extends ReadableStore<EmergencyState> {
  /** Saves the alert and sends it. It replaces an unsent alert under the same ID, so that management gets one. */
  raiseAlert: (request: EmergencyRequest) => Promise<void>;
  sendUnsentAlert: () => Promise<void>;
  reconcileAlert: (polledAlert: PolledEmergencyAlert | null) => void;
  /** Does nothing while the alert is unsent. */
  dismissAlert: () => void;
}

interface Dependencies {
  api: CourierApi;
  clock: Clock;
  courierId: string;
  persistence: Persistence;
}

export function selectUnsentAlert({alert}: EmergencyState): RaisedAlert | null {
  return alert?.status === 'sending' || alert?.status === 'unsent' ? alert : null;
}

export async function loadEmergencyStore({api, clock, courierId, persistence}: Dependencies): Promise<EmergencyStore> {
  const store = await loadPersistedStore<EmergencyState>(persistence, `${courierId}/emergency`, {alert: null});

  function changeUnsentAlert(alertId: string, change: Partial<RaisedAlert>): Promise<void> {
    return store.updateState(state => {
      const alert = selectUnsentAlert(state);
      return alert?.request.id === alertId ? {alert: {...alert, ...change}} : state;
    });
  }

  async function sendUnsentAlert(): Promise<void> {
    const request = selectUnsentAlert(store.getState())?.request;
    if (!request) {
      return;
    }
    await changeUnsentAlert(request.id, {lastAttemptAt: clock.getNow()});
    try {
      await api.raiseAlert(request);
      await changeUnsentAlert(request.id, {status: 'sent'});
    } catch {
      await changeUnsentAlert(request.id, {status: 'unsent'});
    }
  }

  return {
    ...store,
    sendUnsentAlert,
    async raiseAlert(newRequest) {
      const unsentRequest = selectUnsentAlert(store.getState())?.request;
      const request = unsentRequest
        ? {...newRequest, id: unsentRequest.id, position: newRequest.position ?? unsentRequest.position}
        : newRequest;
      // updateState, not commitState: a full disk must not hold an alert back.
      await store.updateState(() => ({alert: {request, status: 'sending', lastAttemptAt: clock.getNow()}}));
      await sendUnsentAlert();
    },
    reconcileAlert(polledAlert) {
      const {alert} = store.getState();
      if (polledAlert?.acknowledgedAt && polledAlert.id === alert?.request.id && alert.status !== 'acknowledged') {
        void store.updateState(() => ({alert: {...alert, status: 'acknowledged'}}));
      }
    },
    dismissAlert: () => void store.updateState(state => ({alert: selectUnsentAlert(state)})),
  };
}

export const [EmergencyContext, useEmergencyStore] = createRequiredContext<EmergencyStore>('EmergencyContext');

import type {CourierApi} from '@/shared/api/client';
import {findResource} from '@/shared/api/errors';
import type {PolledShift, Shift} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import {CACHE_KEY_PREFIX} from '@/shared/storage/documents';
import {loadPersistedStore, type Persistence} from '@/shared/storage/persistedStore';
import type {Clock} from '@/shared/time/clock';

import {isShiftRunning} from './shiftRules';

interface ShiftStoreState {
  isLoaded: boolean;
  shift: Shift | null;
  nextShift: Shift | null;
  /** A shift that ran on this phone and has ended, until the courier closes its summary. */
  completedShift: Shift | null;
}

export interface ShiftStore extends ReadableStore<ShiftStoreState> {
  refreshTodayShift: () => Promise<void>;
  startShift: (shiftId: string) => Promise<void>;
  setBreak: (shiftId: string, isOnBreak: boolean) => Promise<void>;
  endShift: (shiftId: string) => Promise<void>;
  /** Fetches the running shift if the poll disagrees with it or it has been invalidated. */
  reconcileShift: (polledShift: PolledShift | null) => Promise<void>;
  invalidateShift: () => void;
  dismissSummary: () => void;
}

interface Dependencies {
  api: CourierApi;
  clock: Clock;
  courierId: string;
  persistence: Persistence;
}

const DEFAULT_STATE: ShiftStoreState = {isLoaded: false, shift: null, nextShift: null, completedShift: null};

export function selectRunningShift({shift}: ShiftStoreState): Shift | null {
  return isShiftRunning(shift) ? shift : null;
}

export async function loadShiftStore({api, clock, courierId, persistence}: Dependencies): Promise<ShiftStore> {
  const store = await loadPersistedStore(persistence, `${CACHE_KEY_PREFIX}${courierId}/shift`, DEFAULT_STATE);
  let isInvalidated = true;

  function applyShift(shift: Shift | null): Promise<void> {
    isInvalidated = false;
    return store.updateState(state =>
      isShiftRunning(state.shift) && shift?.state === 'ended' ? {shift, completedShift: shift} : {shift},
    );
  }

  async function applyResponse(response: Promise<{data: Shift}>): Promise<void> {
    await applyShift((await response).data);
  }

  return {
    ...store,
    async refreshTodayShift() {
      const {shift, nextShift} = await clock.syncWithResponse(api.getTodayShift);
      await store.updateState(() => ({isLoaded: true, shift, nextShift}));
    },
    startShift: shiftId => applyResponse(api.startShift(shiftId)),
    setBreak: (shiftId, isOnBreak) => applyResponse(api.setShiftBreak(shiftId, {isOnBreak})),
    endShift: shiftId => applyResponse(api.endShift(shiftId)),
    async reconcileShift(polledShift) {
      const shift = selectRunningShift(store.getState());
      if (shift && (isInvalidated || shift.id !== polledShift?.id || shift.state !== polledShift.state)) {
        await applyShift(await findResource(api.getShift(shift.id)));
      }
    },
    invalidateShift() {
      isInvalidated = true;
    },
    dismissSummary: () => void store.updateState(() => ({completedShift: null})),
  };
}

export const [ShiftContext, useShiftStore] = createRequiredContext<ShiftStore>('ShiftContext');

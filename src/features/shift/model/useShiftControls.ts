import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useOrderStore} from '@/entities/order/model/orderStore';
import {selectPendingProof} from '@/entities/order/model/orderStoreState';
import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {Shift} from '@/shared/api/generated';

function useDisabledReason(): 'upload' | 'order' | 'offline' | null {
  const orderStore = useOrderStore();
  const hasPendingProof = useStore(orderStore, state => selectPendingProof(state) !== null);
  const hasOrder = useStore(orderStore, state => state.serverOrder !== null);
  const isOffline = useOfflineStatus();

  if (hasOrder) {
    return hasPendingProof ? 'upload' : 'order';
  }
  return isOffline ? 'offline' : null;
}

export function useShiftControls(shift: Shift) {
  const shiftStore = useShiftStore();
  const isOnBreak = shift.state === 'on_break';
  const breakMutation = useMutation({mutationFn: () => shiftStore.setBreak(shift.id, !isOnBreak)});
  const endMutation = useMutation({mutationFn: () => shiftStore.endShift(shift.id)});

  return {
    isOnBreak,
    disabledReason: useDisabledReason(),
    isTogglingBreak: breakMutation.isPending,
    isEnding: endMutation.isPending,
    toggleBreak: breakMutation.mutate,
    endShift: endMutation.mutate,
  };
}

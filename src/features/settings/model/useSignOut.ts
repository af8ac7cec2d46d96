import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {selectUnsentAlert, useEmergencyStore} from '@/entities/emergency/model/emergencyStore';
import {useOrderStore} from '@/entities/order/model/orderStore';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {isShiftRunning} from '@/entities/shift/model/shiftRules';
import {useShiftStore} from '@/entities/shift/model/shiftStore';

export function useSignOut() {
  const isBlocked = useStore(useShiftStore(), state => isShiftRunning(state.shift));
  const hasUnsentEntries = useStore(useOrderStore(), state => state.outbox.length > 0);
  const hasUnsentAlert = useStore(useEmergencyStore(), state => selectUnsentAlert(state) !== null);
  const mutation = useMutation({mutationFn: useSessionStore().signOut});

  return {
    isBlocked,
    hasUnsentWork: hasUnsentEntries || hasUnsentAlert,
    isSigningOut: mutation.isPending,
    signOut: mutation.mutate,
  };
}

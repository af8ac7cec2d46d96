import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useStore} from 'zustand';

import {usePermissionStore} from '@/entities/permission/model/permissionStore';
import {getStartAvailability, type StartAvailability} from '@/entities/shift/model/shiftRules';
import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {PermissionStatus} from '@/shared/services/permissions';
import {useClockValue} from '@/shared/time/clock';

type StartStatus = StartAvailability | 'unknown' | 'none' | 'offline' | 'starting';

export function useStartShift() {
  const shiftStore = useShiftStore();
  const permissionStore = usePermissionStore();
  const isOffline = useOfflineStatus();
  const {isLoaded, shift} = useStore(shiftStore);
  const availability = useClockValue(now => (shift ? getStartAvailability(shift, now) : 'none'));
  const [locationProblem, setLocationProblem] = useState<Exclude<PermissionStatus, 'granted'> | null>(null);

  const startMutation = useMutation({
    async mutationFn(shiftId: string) {
      const locationStatus = await permissionStore.requestPermission('location');
      if (locationStatus !== 'granted') {
        setLocationProblem(locationStatus);
        return;
      }
      await permissionStore.requestPermission('notifications');
      await shiftStore.startShift(shiftId);
    },
  });

  function getStatus(): StartStatus {
    if (!isLoaded) {
      return 'unknown';
    }
    if (startMutation.isPending) {
      return 'starting';
    }
    return availability === 'ready' && isOffline ? 'offline' : availability;
  }

  function startShift(): void {
    if (shift) {
      startMutation.mutate(shift.id);
    }
  }

  return {
    shift,
    status: getStatus(),
    locationProblem,
    startShift,
    recoverLocation: () => void permissionStore.recoverPermission('location'),
    dismissLocationProblem: () => setLocationProblem(null),
  };
}

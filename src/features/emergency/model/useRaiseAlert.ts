import {useEmergencyStore} from '@/entities/emergency/model/emergencyStore';
import {useLocationStore} from '@/entities/location/model/locationStore';
import {useOrderStore} from '@/entities/order/model/orderStore';
import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {useServices} from '@/shared/services/services';
import {useClock} from '@/shared/time/clock';

export function useRaiseAlert(): () => void {
  const {generateId} = useServices();
  const clock = useClock();
  const emergencyStore = useEmergencyStore();
  const locationStore = useLocationStore();
  const orderStore = useOrderStore();
  const shiftStore = useShiftStore();

  return function raiseAlert() {
    const {shift} = shiftStore.getState();
    if (shift) {
      void emergencyStore.raiseAlert({
        id: generateId(),
        shiftId: shift.id,
        orderId: orderStore.getState().serverOrder?.id,
        position: locationStore.getPosition(),
        occurredAt: clock.getIsoNow(),
      });
    }
  };
}

import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {computeDistanceM} from '@/entities/location/model/distance';
import {useLocationStore} from '@/entities/location/model/locationStore';
import {getStorePosition, NEXT_STATES, type CurrentOrder} from '@/entities/order/model/orderRules';
import {useOrderStore} from '@/entities/order/model/orderStore';
import type {StepState} from '@/shared/api/generated';
import {useServices} from '@/shared/services/services';
import {useClock} from '@/shared/time/clock';

const ARRIVAL_RADIUS_M = 300;

export function useOrderSteps(order: CurrentOrder) {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const clock = useClock();
  const locationStore = useLocationStore();
  const [isConfirmingArrival, setIsConfirmingArrival] = useState(false);
  const stepMutation = useMutation({
    mutationFn: useOrderStore().enqueueStep,
    onSuccess: () => haptics.playEffect('tap'),
  });
  const nextState = NEXT_STATES[order.state];

  function needsDistanceOverride(toState: StepState): boolean {
    const position = locationStore.getPosition();
    const isAtStore = position !== null && computeDistanceM(position, getStorePosition(order)) <= ARRIVAL_RADIUS_M;
    return toState === 'at_store' && !isAtStore;
  }

  function recordStep(toState: StepState): void {
    stepMutation.mutate({
      orderId: order.id,
      toState,
      occurredAt: clock.getIsoNow(),
      position: locationStore.getPosition(),
      isDistanceOverride: needsDistanceOverride(toState),
    });
  }

  function advanceOrder(): void {
    if (nextState === 'delivered') {
      navigation.navigate('Proof', {order});
    } else if (needsDistanceOverride(nextState)) {
      setIsConfirmingArrival(true);
    } else {
      recordStep(nextState);
    }
  }

  return {
    nextState,
    isConfirmingArrival,
    advanceOrder,
    confirmArrival: () => recordStep('at_store'),
    closeArrivalSheet: () => setIsConfirmingArrival(false),
  };
}

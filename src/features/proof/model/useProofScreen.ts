import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useLocationStore} from '@/entities/location/model/locationStore';
import {useOrderStore} from '@/entities/order/model/orderStore';
import {findCancellation, selectPendingProof, type OrderStoreState} from '@/entities/order/model/orderStoreState';
import {interceptBackButton} from '@/shared/lib/backButton';
import {useServices} from '@/shared/services/services';
import {useClock} from '@/shared/time/clock';

import {useCamera, type CapturedPhoto} from './useCamera';

export type ProofStatus = 'pending' | 'required' | 'delivered';

function getProofStatus(state: OrderStoreState): ProofStatus {
  if (selectPendingProof(state)) {
    return 'pending';
  }
  return state.serverOrder ? 'required' : 'delivered';
}

export function useProofScreen(orderId: string) {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const clock = useClock();
  const locationStore = useLocationStore();
  const orderStore = useOrderStore();
  const {photo, problem: cameraProblem, capturePhoto} = useCamera(() => navigation.goBack());
  const isCancelled = useStore(orderStore, state => findCancellation(state, orderId) !== undefined);
  const proofStatus = useStore(orderStore, getProofStatus);

  const proofMutation = useMutation({
    mutationFn: ({cameraUri, fileName}: CapturedPhoto) =>
      orderStore.enqueueProof(
        {orderId, toState: 'delivered', occurredAt: clock.getIsoNow(), position: locationStore.getPosition(), fileName},
        cameraUri,
      ),
    onSuccess: () => haptics.playEffect('success'),
  });
  const isSubmitted = proofMutation.isSuccess && proofMutation.variables === photo;

  // Once the proof is queued, the order has no step left to return to.
  function closeScreen(): void {
    navigation.dispatch(proofStatus === 'required' || isCancelled ? StackActions.pop() : StackActions.popToTop());
  }

  useEffect(() => interceptBackButton(closeScreen));

  // The courier may have handed the order over before its cancellation, so an unconfirmed photo stays on screen.
  const shouldShowCancellation = isCancelled && (isSubmitted || cameraProblem !== null);
  useEffect(() => {
    if (shouldShowCancellation) {
      navigation.goBack();
    }
  }, [shouldShowCancellation, navigation]);

  return {
    photo,
    cameraProblem,
    submittedStatus: isSubmitted && !isCancelled ? proofStatus : null,
    isCancelled,
    isSaving: proofMutation.isPending,
    capturePhoto,
    confirmDelivery: proofMutation.mutate,
    closeScreen,
  };
}

import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useCurrentOrder, useOrderStore} from '@/entities/order/model/orderStore';
import {findCancellation, selectPendingProof} from '@/entities/order/model/orderStoreState';

/** `order` is null once the order has no step left. Unless it was cancelled, the screen then returns to Shift. */
export function useOrderDetailScreen(orderId: string) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const orderStore = useOrderStore();
  const currentOrder = useCurrentOrder();
  const cancellation = useStore(orderStore, state => findCancellation(state, orderId));
  const hasPendingProof = useStore(orderStore, state => selectPendingProof(state) !== null);
  const order = currentOrder?.id === orderId && !hasPendingProof ? currentOrder : null;
  const isDelivered = !order && !cancellation;

  useEffect(() => {
    if (isDelivered && isFocused) {
      navigation.goBack();
    }
  }, [isDelivered, isFocused, navigation]);

  return {order, cancellation};
}

import {StackActions, useFocusEffect, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useCurrentOrder, useOrderStore} from '@/entities/order/model/orderStore';
import {selectPendingProof} from '@/entities/order/model/orderStoreState';
import {selectRunningShift, useShiftStore} from '@/entities/shift/model/shiftStore';
import {interceptBackButton} from '@/shared/lib/backButton';

export function useShiftScreen() {
  const navigation = useNavigation();
  const orderStore = useOrderStore();
  useFocusEffect(interceptBackButton);

  // The store opens the order, not the Accept button, so that it also opens when only the next poll reports it.
  useEffect(
    () =>
      orderStore.subscribe((state, previous) => {
        if (state.serverOrder && !previous.serverOrder && !selectPendingProof(state)) {
          navigation.dispatch(StackActions.popTo('Shift'));
          navigation.navigate('OrderDetail', {orderId: state.serverOrder.id});
        }
      }),
    [navigation, orderStore],
  );

  return {
    shift: useStore(useShiftStore(), selectRunningShift),
    order: useCurrentOrder(),
    pendingProof: useStore(orderStore, selectPendingProof),
  };
}

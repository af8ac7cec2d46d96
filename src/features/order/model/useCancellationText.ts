import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {hasPickupEvent} from '@/entities/order/model/orderRules';
import {useOrderStore} from '@/entities/order/model/orderStore';
import type {Cancellation} from '@/entities/order/model/orderStoreState';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';

/** Tells the courier what a cancellation means for the goods and the cash. */
export function useCancellationText({order, hasLateSubmission}: Cancellation): string {
  const {t} = useTranslation();
  const {formatWithCurrency} = useMoneyFormatter();
  const hasUnsentEntries = useStore(useOrderStore(), state => state.outbox.some(entry => entry.orderId === order.id));

  if (hasUnsentEntries) {
    return t('order.cancellation.sending');
  }
  if (hasLateSubmission) {
    return t('order.cancellation.underReview');
  }
  if (!hasPickupEvent(order)) {
    return t('order.cancellation.beforePickup');
  }
  return order.payStoreAmount > 0
    ? t('order.cancellation.afterPickup', {amount: formatWithCurrency(order.payStoreAmount, order.currency)})
    : t('order.cancellation.afterUnpaidPickup');
}

import {AccessibilityInfo} from 'react-native';

import {formatOrderReference} from '@/entities/order/model/formatOrderReference';
import type {OrderStoreState} from '@/entities/order/model/orderStoreState';
import type {Offer, Order} from '@/shared/api/generated';
import {joinDetails} from '@/shared/i18n/bidi';
import {createMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {combineSubscriptions} from '@/shared/lib/combineSubscriptions';
import {excludeById} from '@/shared/lib/excludeById';
import type {Unsubscribe} from '@/shared/services/subscription';

import type {CourierStores} from './courierStores';

interface NotificationText {
  title: string;
  body: string;
}

/** Keeps one notification for each open offer and each cancellation that the courier has not dismissed. */
export function startNotifications({services, i18n, offerStore, orderStore, getProfile}: CourierStores): Unsubscribe {
  const {notifications} = services;

  function describeOffer(offer: Offer): NotificationText {
    const {formatWithCurrency} = createMoneyFormatter(i18n.t, getProfile().currencyFractionDigits);
    return {
      title: i18n.t('notifications.offerTitle', {fee: formatWithCurrency(offer.fee, offer.currency)}),
      body: joinDetails([offer.storeName, offer.zoneName]),
    };
  }

  function describeCancellation(order: Order): NotificationText {
    return {
      title: i18n.t('notifications.cancellationTitle'),
      body: joinDetails([order.storeName, formatOrderReference(order, i18n.t)]),
    };
  }

  function updateNotifications<Item extends {id: string}>(
    items: Item[],
    previousItems: Item[],
    describeItem: (item: Item) => NotificationText,
  ): void {
    for (const item of excludeById(items, previousItems)) {
      const {title, body} = describeItem(item);
      void notifications.showNotification(item.id, {title, body, channelName: i18n.t('notifications.alertChannel')});
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    }
    removeNotifications(excludeById(previousItems, items));
  }

  function removeNotifications(items: {id: string}[]): void {
    items.forEach(({id}) => void notifications.removeNotification(id));
  }

  return combineSubscriptions(
    offerStore.subscribe((state, previous) => updateNotifications(state.offers, previous.offers, describeOffer)),
    orderStore.subscribe((state, previous) =>
      updateNotifications(listCancelledOrders(state), listCancelledOrders(previous), describeCancellation),
    ),
    () => removeNotifications(offerStore.getState().offers),
  );
}

function listCancelledOrders({cancellations}: OrderStoreState): Order[] {
  return cancellations.map(({order}) => order);
}

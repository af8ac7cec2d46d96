import {useTranslation} from 'react-i18next';

import {formatKilometers} from '@/entities/location/model/distance';
import {useDistanceKm} from '@/entities/location/model/locationStore';
import {getStorePosition} from '@/entities/order/model/orderRules';
import type {Offer} from '@/shared/api/generated';

/** The total is the sum of the two rounded legs, so that the figures on the card add up. */
export function useOfferDistances(offer: Offer) {
  const {t} = useTranslation();
  const toStoreKm = useDistanceKm(getStorePosition(offer));

  return {
    toStore: toStoreKm === null ? null : formatKilometers(toStoreKm, t),
    toCustomer: formatKilometers(offer.storeToCustomerKm, t),
    total: toStoreKm === null ? null : formatKilometers(toStoreKm + offer.storeToCustomerKm, t),
  };
}

import {createStore} from 'zustand';
import {shallow} from 'zustand/shallow';

import type {Offer} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {excludeById} from '@/shared/lib/excludeById';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {Clock} from '@/shared/time/clock';

export interface OfferStore extends ReadableStore<{offers: Offer[]}> {
  /** Keeps the listed offers in their order and appends new ones. An unchanged poll changes nothing. */
  reconcileOffers: (polledOffers: Offer[]) => void;
  removeOffer: (offerId: string) => void;
  removeExpiredOffers: () => void;
  clearOffers: () => void;
}

export function createOfferStore(clock: Clock): OfferStore {
  const store = createStore<{offers: Offer[]}>(() => ({offers: []}));

  function setOffers(candidateOffers: Offer[]): void {
    const offers = candidateOffers.filter(offer => Date.parse(offer.expiresAt) > clock.getNow());
    if (!shallow(offers, store.getState().offers)) {
      store.setState({offers});
    }
  }

  return {
    ...store,
    reconcileOffers(polledOffers) {
      const {offers} = store.getState();
      const closedOffers = excludeById(offers, polledOffers);
      const newOffers = excludeById(polledOffers, offers);
      setOffers([...excludeById(offers, closedOffers), ...newOffers]);
    },
    removeOffer: offerId => setOffers(store.getState().offers.filter(offer => offer.id !== offerId)),
    removeExpiredOffers: () => setOffers(store.getState().offers),
    clearOffers: () => setOffers([]),
  };
}

export const [OfferContext, useOfferStore] = createRequiredContext<OfferStore>('OfferContext');

import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useStore} from 'zustand';

import {useLocationStore} from '@/entities/location/model/locationStore';
import {useOfferStore} from '@/entities/offer/model/offerStore';
import {useOrderStore} from '@/entities/order/model/orderStore';
import {isPermanentRejection} from '@/shared/api/errors';
import {useServices} from '@/shared/services/services';

export function useOfferList() {
  const {haptics} = useServices();
  const offerStore = useOfferStore();
  const orderStore = useOrderStore();
  const locationStore = useLocationStore();
  const {offers} = useStore(offerStore);
  const [decliningOfferId, setDecliningOfferId] = useState<string | null>(null);

  const acceptMutation = useMutation({
    mutationFn: (offerId: string) => orderStore.acceptOffer(offerId, locationStore.getPosition()),
    onSuccess: () => haptics.playEffect('success'),
    onSettled(_result, error, offerId) {
      if (isPermanentRejection(error)) {
        offerStore.removeOffer(offerId);
      }
    },
  });

  return {
    offers,
    acceptingOfferId: acceptMutation.isPending ? acceptMutation.variables : null,
    decliningOffer: offers.find(offer => offer.id === decliningOfferId),
    acceptOffer: acceptMutation.mutate,
    setDecliningOfferId,
  };
}

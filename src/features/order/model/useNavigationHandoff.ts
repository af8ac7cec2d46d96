import {useTranslation} from 'react-i18next';

import {openNavigationApp} from '@/entities/location/model/navigationApps';
import {getCustomerPosition, getStorePosition, isPickedUp, type CurrentOrder} from '@/entities/order/model/orderRules';
import {useSession} from '@/entities/session/model/sessionStore';
import {useServices} from '@/shared/services/services';
import {useToastStore} from '@/shared/toast/toastStore';

/** Returns a function that opens directions to the store, or to the customer after the pickup. */
export function useNavigationHandoff(order: CurrentOrder): () => void {
  const {t} = useTranslation();
  const {externalLinks} = useServices();
  const {showToast} = useToastStore();
  const {preferredNav} = useSession().profile.courier;

  return function openDirections() {
    const destination = isPickedUp(order) ? getCustomerPosition(order) : getStorePosition(order);
    if (destination) {
      openNavigationApp(externalLinks, preferredNav, {destination, vehicle: order.transportMode}).catch(() =>
        showToast(t('errors.navigationUnavailable')),
      );
    }
  };
}

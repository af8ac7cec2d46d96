import Camera from 'lucide-react-native/icons/camera';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import {formatKilometers} from '@/entities/location/model/distance';
import {useDistanceKm} from '@/entities/location/model/locationStore';
import {getStorePosition, type CurrentOrder} from '@/entities/order/model/orderRules';
import {isolateText} from '@/shared/i18n/bidi';
import {useInputLock} from '@/shared/lib/useInputLock';
import {Button} from '@/shared/ui/Button';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {Row} from '@/shared/ui/Row';
import {ScreenFooter} from '@/shared/ui/Screen';

import {useNavigationHandoff} from '../model/useNavigationHandoff';
import {useOrderSteps} from '../model/useOrderSteps';

export function StepControls({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const openDirections = useNavigationHandoff(order);
  const {nextState, isConfirmingArrival, advanceOrder, confirmArrival, closeArrivalSheet} = useOrderSteps(order);
  const isLocked = useInputLock(nextState);

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button label={t('order.navigate')} icon={Navigation} tone="positive" onPress={openDirections} />
        <Button
          label={t(`order.actions.${nextState}`)}
          icon={nextState === 'delivered' ? Camera : undefined}
          isFlexible
          isLocked={isLocked}
          onPress={advanceOrder}
        />
      </Row>
      {isConfirmingArrival && <ArrivalSheet order={order} onConfirm={confirmArrival} onClose={closeArrivalSheet} />}
    </ScreenFooter>
  );
}

function ArrivalSheet({order, onConfirm, onClose}: {order: CurrentOrder; onConfirm: () => void; onClose: () => void}) {
  const {t} = useTranslation();
  const distanceKm = useDistanceKm(getStorePosition(order));
  const title =
    distanceKm === null
      ? t('order.arrival.noPositionTitle')
      : t('order.arrival.farTitle', {distance: formatKilometers(distanceKm, t)});

  return (
    <ConfirmationSheet
      icon={MapPinOff}
      tone="warning"
      title={title}
      body={t('order.arrival.body', {store: isolateText(order.storeName)})}
      confirmLabel={t('order.arrival.confirm')}
      cancelLabel={t('order.arrival.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {formatKilometers} from '@/entities/location/model/distance';
import {useDistanceKm} from '@/entities/location/model/locationStore';
import {getCustomerPosition, isPickedUp, type CurrentOrder} from '@/entities/order/model/orderRules';
import {CashBanner} from '@/entities/order/ui/CashBanner';
import {isolateText, joinDetails} from '@/shared/i18n/bidi';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {IconBadge} from '@/shared/ui/IconBadge';
import {Text} from '@/shared/ui/Text';

import {ContactRow} from './ContactRow';

export function CustomerCard({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const isDestination = isPickedUp(order);
  const tone = isDestination ? 'positive' : 'neutral';
  const address = isolateText(order.customerAddress ?? '');

  return (
    <Card>
      <ContactRow
        badge={<IconBadge icon={UserRound} tone={tone} />}
        name={order.customerName}
        phone={order.customerPhone}
        callLabel={t('order.callCustomer')}
      />
      {isDestination ? (
        <>
          <Divider />
          <Column gap="xs">
            <DistanceCaption order={order} />
            <Text variant="heading">{address}</Text>
          </Column>
        </>
      ) : (
        <Text>{address}</Text>
      )}
      <CashBanner order={order} field="collectCustomerAmount" tone={tone} isLarge={isDestination} />
    </Card>
  );
}

function DistanceCaption({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const distanceKm = useDistanceKm(getCustomerPosition(order));
  const distanceText =
    distanceKm === null ? null : t('order.distanceAway', {distance: formatKilometers(distanceKm, t)});

  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails([t('order.deliverTo'), distanceText])}
    </Text>
  );
}

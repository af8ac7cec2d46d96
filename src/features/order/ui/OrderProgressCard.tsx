import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {isPickedUp, type CurrentOrder} from '@/entities/order/model/orderRules';
import {CashBanner} from '@/entities/order/ui/CashBanner';
import {StepBar} from '@/entities/order/ui/StepBar';
import {isolateText, joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column} from '@/shared/ui/Column';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

export function OrderProgressCard({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWithCurrency} = useMoneyFormatter();
  const hasRoomForDetails = !useCompactLayout();

  return (
    <Card>
      {hasRoomForDetails && (
        <Row gap="sm" isWrapping>
          <Text weight="medium" color="textSecondary" isFlexible>
            {joinDetails([t('order.current'), order.reference])}
          </Text>
          <Chip label={formatWithCurrency(order.fee, order.currency)} tone="positive" />
        </Row>
      )}
      <Column>
        <Text variant="title">{t(`order.states.${order.state}`)}</Text>
        <Text color="textSecondary">
          {t('order.route', {store: isolateText(order.storeName), customer: isolateText(order.customerName)})}
        </Text>
      </Column>
      <StepBar state={order.state} />
      {hasRoomForDetails && (
        <CashBanner
          order={order}
          field={isPickedUp(order) ? 'collectCustomerAmount' : 'payStoreAmount'}
          tone="neutral"
        />
      )}
      <Button label={t('order.open')} onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})} />
    </Card>
  );
}

import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import PackageX from 'lucide-react-native/icons/package-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatOrderReference} from '@/entities/order/model/formatOrderReference';
import {hasPickupEvent} from '@/entities/order/model/orderRules';
import type {Order} from '@/shared/api/generated';
import {isolateText, joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import type {ScreenProps} from '@/shared/navigation/routes';
import {radius, spacing} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Divider} from '@/shared/ui/Divider';
import {IconBadge} from '@/shared/ui/IconBadge';
import {LoadFailure} from '@/shared/ui/LoadFailure';
import {MessageCard} from '@/shared/ui/MessageCard';
import {Screen, ScreenBody, ScreenHeader} from '@/shared/ui/Screen';
import {Skeleton} from '@/shared/ui/Skeleton';
import {TitleBar} from '@/shared/ui/TitleBar';
import {Touchable} from '@/shared/ui/Touchable';
import {ValueRow} from '@/shared/ui/ValueRow';

import {useOrderRecord} from '../model/useOrderRecord';
import {OrderTimeline} from './OrderTimeline';
import {ProofImage} from './ProofImage';

export function OrderRecordScreen({route}: ScreenProps<'OrderRecord'>) {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();
  const {order, error, reloadOrder} = useOrderRecord(route.params.orderId);
  const lastEvent = order?.events.at(-1);
  const subtitle =
    order &&
    lastEvent &&
    joinDetails([formatOrderReference(order, t), formatInstant(lastEvent.occurredAt, 'longDate')]);

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar title={order ? isolateText(order.storeName) : t('record.title')} subtitle={subtitle} exit="back" />
      </ScreenHeader>
      <ScreenBody hasBottomInset>
        {!order && !error && <Skeleton rowCount={4} />}
        {!order && error && <LoadFailure title={t('record.failedTitle')} error={error} onRetry={reloadOrder} />}
        {order && (
          <>
            <OutcomeCard order={order} />
            <AmountsCard order={order} />
            <OrderTimeline events={order.events} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

function OutcomeCard({order: {id, deliveredAt}}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatInstant} = useTimeFormatter();
  if (!deliveredAt) {
    return (
      <MessageCard
        icon={PackageX}
        tone="neutral"
        title={t('order.cancellation.title')}
        body={t('record.cancelledBody')}
      />
    );
  }

  return (
    <View>
      <Touchable aria-label={t('record.viewPhoto')} onPress={() => navigation.navigate('ProofPhoto', {orderId: id})}>
        <ProofImage orderId={id} size="full" style={styles.photo} />
        <View style={styles.expandIcon}>
          <IconBadge icon={Maximize2} tone="card" size={48} />
        </View>
      </Touchable>
      <View style={styles.status}>
        <Chip
          icon={Check}
          label={t('record.deliveredAt', {time: formatInstant(deliveredAt, 'time')})}
          tone="positive"
        />
      </View>
    </View>
  );
}

function AmountsCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const {formatWithCurrency} = useMoneyFormatter();
  const isDelivered = order.state === 'delivered';
  const fee = isDelivered ? order.fee : 0;
  const collectedAmount = isDelivered ? order.collectCustomerAmount : 0;
  const paidAmount = hasPickupEvent(order) ? order.payStoreAmount : 0;

  return (
    <Card>
      <ValueRow label={t('order.fee')} value={formatWithCurrency(fee, order.currency)} isEmphasized />
      <Divider />
      <ValueRow label={t('statement.cashCollected')} value={formatWithCurrency(collectedAmount, order.currency)} />
      <ValueRow label={t('order.paidToStore')} value={formatWithCurrency(paidAmount, order.currency)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {height: 214, borderRadius: radius.card},
  status: {position: 'absolute', top: spacing.md, start: spacing.md, pointerEvents: 'none'},
  expandIcon: {position: 'absolute', bottom: spacing.md, end: spacing.md},
});

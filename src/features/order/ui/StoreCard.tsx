import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import {isPickedUp, type CurrentOrder} from '@/entities/order/model/orderRules';
import {CashBanner} from '@/entities/order/ui/CashBanner';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconBadge} from '@/shared/ui/IconBadge';
import {ValueRow} from '@/shared/ui/ValueRow';

import {ContactRow} from './ContactRow';

export function StoreCard({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const {formatWithCurrency} = useMoneyFormatter();
  const badge = isPickedUp(order) ? <IconBadge icon={Check} /> : <IconBadge icon={Store} tone="positive" />;

  return (
    <Card>
      <ContactRow badge={badge} name={order.storeName} phone={order.storePhone} callLabel={t('order.callStore')} />
      {isPickedUp(order) ? (
        <>
          <Divider />
          <ValueRow label={t('order.paidToStore')} value={formatWithCurrency(order.payStoreAmount, order.currency)} />
          <ValueRow label={t('order.fee')} value={formatWithCurrency(order.fee, order.currency)} />
        </>
      ) : (
        <CashBanner order={order} field="payStoreAmount" tone="warning" isLarge={order.state === 'at_store'} />
      )}
    </Card>
  );
}

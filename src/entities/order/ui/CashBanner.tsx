import {useTranslation} from 'react-i18next';

import type {Order} from '@/shared/api/generated';
import type {Tone} from '@/shared/theme/colors';
import {AmountBanner} from '@/shared/ui/AmountBanner';

const CASH_LABELS = {
  payStoreAmount: {due: 'order.payStore', zero: 'order.nothingToPay'},
  collectCustomerAmount: {due: 'order.collect', zero: 'order.nothingToCollect'},
} as const;

interface CashBannerProps {
  order: Order;
  field: keyof typeof CASH_LABELS;
  tone: Tone;
  isLarge?: boolean;
}

export function CashBanner({order, field, tone, isLarge}: CashBannerProps) {
  const {t} = useTranslation();
  const amount = order[field];
  const label = t(CASH_LABELS[field][amount === 0 ? 'zero' : 'due']);
  return <AmountBanner label={label} amount={amount} currency={order.currency} tone={tone} isLarge={isLarge} />;
}

import type {Shift, ShiftEarnings} from '@/shared/api/generated';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';

/** Before the first delivery, the earnings are zero in the platform's first currency. */
export function useShiftEarnings({earnings}: Shift): ShiftEarnings[] {
  const {primaryCurrency} = useMoneyFormatter();
  return earnings.length > 0 ? earnings : [{currency: primaryCurrency, deliveredCount: 0, feeTotal: 0}];
}

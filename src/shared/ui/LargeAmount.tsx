import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import type {ColorName} from '@/shared/theme/colors';

import {Text, type TextProps} from './Text';

const MAX_DISPLAY_LENGTH = 9;

interface LargeAmountProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  amount: number;
  currency: string;
  currencyColor?: ColorName;
}

export function LargeAmount({amount, currency, currencyColor = 'textSecondary', ...textProps}: LargeAmountProps) {
  const {formatAmount, getCurrencyLabel} = useMoneyFormatter();
  const digits = formatAmount(amount, currency);

  return (
    <Text variant={digits.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'} {...textProps}>
      {digits}{' '}
      <Text variant="caption" weight="medium" color={currencyColor}>
        {getCurrencyLabel(currency)}
      </Text>
    </Text>
  );
}

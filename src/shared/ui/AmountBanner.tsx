import {StyleSheet, View} from 'react-native';

import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {tones, type Tone} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';

import {LargeAmount} from './LargeAmount';
import {Row} from './Row';
import {Text} from './Text';

interface AmountBannerProps {
  /** Stands alone when `amount` is zero, so it then says that nothing is due. */
  label: string;
  amount: number;
  currency: string;
  tone: Tone;
  isLarge?: boolean;
}

export function AmountBanner({label, amount, currency, tone, isLarge}: AmountBannerProps) {
  const colors = useColors();
  const {formatWithCurrency} = useMoneyFormatter();
  const {background, foreground} = tones[tone];
  const hasAmount = amount !== 0;

  return (
    <View accessible style={[styles.banner, isLarge && styles.large, {backgroundColor: colors[background]}]}>
      <Row gap="sm" isWrapping>
        <Text variant={isLarge && !hasAmount ? 'title' : 'body'} weight="medium" color={foreground} isFlexible>
          {label}
        </Text>
        {hasAmount && !isLarge && (
          <Text variant="heading" color={foreground}>
            {formatWithCurrency(amount, currency)}
          </Text>
        )}
      </Row>
      {hasAmount && isLarge && (
        <LargeAmount amount={amount} currency={currency} color={foreground} currencyColor={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.md, borderRadius: radius.button},
  large: {padding: spacing.lg},
});

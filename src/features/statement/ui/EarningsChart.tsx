import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useToday} from '@/entities/statement/model/useStatement';
import {joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing, typography} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

import {sumEarnings, type StatementDay} from '../model/statementRows';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const DAYS_PER_WEEK = 7;

interface EarningsChartProps {
  days: StatementDay[];
  currency: string;
  onSelectDay: (dayStart: number) => void;
}

export function EarningsChart({days, currency, onSelectDay}: EarningsChartProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const {formatInstant} = useTimeFormatter();
  const {formatWithCurrency} = useMoneyFormatter();
  const bars = days.map(({period, items}) => ({dayStart: period.start, amount: sumEarnings(items, currency)}));
  const maxAmount = Math.max(1, ...bars.map(bar => bar.amount));

  function formatAxisLabel(dayStart: number, index: number): string {
    if (days.length === DAYS_PER_WEEK) {
      return formatInstant(dayStart, 'weekday');
    }
    return index % DAYS_PER_WEEK === 0 ? formatInstant(dayStart, 'day') : '';
  }

  return (
    <View role="group" aria-label={t('statement.earnings')} style={styles.chart}>
      {bars.map(({dayStart, amount}, index) => (
        <Touchable
          key={dayStart}
          aria-label={joinDetails([formatInstant(dayStart, 'longDate'), formatWithCurrency(amount, currency)])}
          disabled={dayStart > today}
          style={styles.column}
          onPress={() => onSelectDay(dayStart)}>
          <View
            style={[
              styles.bar,
              dayStart === today && styles.todayBar,
              dayStart > today && styles.futureBar,
              {height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amount) / maxAmount)},
            ]}
          />
          <View style={styles.axisLabel}>
            <Text
              weight={dayStart === today ? 'semibold' : 'regular'}
              color={dayStart === today ? 'text' : 'textSecondary'}
              align="center"
              style={styles.axisText}>
              {formatAxisLabel(dayStart, index)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {flexDirection: 'row', height: MAX_BAR_HEIGHT + spacing.xs + typography.caption.lineHeight},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs},
  bar: {width: '80%', borderRadius: spacing.sm, backgroundColor: colors.primaryMuted},
  todayBar: {backgroundColor: colors.primary},
  futureBar: {backgroundColor: colors.controlBackground},
  // Wider than a month's column, so it must not take the presses of the neighboring days.
  axisLabel: {width: 48, height: typography.caption.lineHeight, pointerEvents: 'none'},
  // The columns do not grow with the text size.
  axisText: {fontSize: 13, lineHeight: typography.caption.lineHeight},
}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useToday} from '@/entities/statement/model/useStatement';
import {joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing, typography} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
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

  return (
    <Column gap="xs">
      <View role="group" aria-label={t('statement.earnings')} style={styles.bars}>
        {bars.map(({dayStart, amount}) => (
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
          </Touchable>
        ))}
      </View>
      <DayAxis dayStarts={bars.map(bar => bar.dayStart)} />
    </Column>
  );
}

function DayAxis({dayStarts}: {dayStarts: number[]}) {
  const styles = useStyles();
  const today = useToday();
  const {formatInstant} = useTimeFormatter();

  function formatLabel(dayStart: number, index: number): string {
    if (dayStarts.length === DAYS_PER_WEEK) {
      return formatInstant(dayStart, 'weekday');
    }
    return index % DAYS_PER_WEEK === 0 ? formatInstant(dayStart, 'day') : '';
  }

  return (
    <View aria-hidden style={styles.axis}>
      {dayStarts.map((dayStart, index) => (
        <View key={dayStart} style={styles.column}>
          <Text
            weight={dayStart === today ? 'semibold' : 'regular'}
            color={dayStart === today ? 'text' : 'textSecondary'}
            align="center"
            style={styles.axisLabel}>
            {formatLabel(dayStart, index)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: {flexDirection: 'row', height: MAX_BAR_HEIGHT},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {width: '80%', borderRadius: spacing.sm, backgroundColor: colors.primaryMuted},
  todayBar: {backgroundColor: colors.primary},
  futureBar: {backgroundColor: colors.controlBackground},
  axis: {flexDirection: 'row'},
  // A label is wider than a month's column, and the columns do not grow with the text size.
  axisLabel: {width: 48, fontSize: 13, lineHeight: typography.caption.lineHeight},
}));

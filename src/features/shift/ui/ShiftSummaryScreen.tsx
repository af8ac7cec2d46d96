import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {countDeliveries, getShiftDurations, getShiftInterval} from '@/entities/shift/model/shiftRules';
import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {BALANCE_TONES, getBalanceStatus} from '@/entities/statement/model/balance';
import {getPeriod} from '@/entities/statement/model/period';
import {useStatement, useToday} from '@/entities/statement/model/useStatement';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import type {Shift} from '@/shared/api/generated';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import type {ScreenProps, TabRoutes} from '@/shared/navigation/routes';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Circle} from '@/shared/ui/Circle';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {IconBadge} from '@/shared/ui/IconBadge';
import {LabeledValue} from '@/shared/ui/LabeledValue';
import {LargeAmount} from '@/shared/ui/LargeAmount';
import {Row} from '@/shared/ui/Row';
import {Screen, ScreenBody, ScreenFooter, ScreenHeader} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';

import {useShiftEarnings} from '../model/useShiftEarnings';

export function ShiftSummaryScreen({navigation}: ScreenProps<'ShiftSummary'>) {
  const {t} = useTranslation();
  const shiftStore = useShiftStore();
  // Read once, so that the content stays while the screen animates out.
  const [shift] = useState(shiftStore.getState().completedShift);
  if (!shift) {
    return null;
  }

  function closeSummary(screen: keyof TabRoutes): void {
    navigation.replace('Tabs', {screen});
    shiftStore.dismissSummary();
  }

  return (
    <Screen>
      <SummaryHeader shift={shift} />
      <ScreenBody>
        <EmergencyCard />
        <EarningsCard shift={shift} />
        <BalanceCards />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => closeSummary('HomeTab')} />
        <Button label={t('summary.viewStatement')} tone="neutral" onPress={() => closeSummary('StatementTab')} />
      </ScreenFooter>
    </Screen>
  );
}

function SummaryHeader({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTimeRange} = useTimeFormatter();
  const isCompact = useCompactLayout();
  const {start, end} = getShiftInterval(shift);

  return (
    <ScreenHeader>
      <Column isCentered style={!isCompact && styles.header}>
        {!isCompact && (
          <Circle size={96} color="header" style={styles.badge}>
            <Icon icon={Check} size={48} color="onHeader" />
          </Circle>
        )}
        <Text role="heading" variant="title" color="onHeader">
          {t('summary.title')}
        </Text>
        <Text color="onHeaderMuted">{formatTimeRange(start, end)}</Text>
      </Column>
    </ScreenHeader>
  );
}

function EarningsCard({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const {formatDuration} = useTimeFormatter();
  const earnings = useShiftEarnings(shift);
  const {dutyMs, breakMs} = getShiftDurations(shift);

  return (
    <Card>
      <Column accessible isCentered>
        <Text variant="caption" color="textSecondary">
          {t('summary.earned')}
        </Text>
        {earnings.map(({currency, feeTotal}) => (
          <LargeAmount key={currency} amount={feeTotal} currency={currency} />
        ))}
      </Column>
      <Divider />
      <Row isWrapping>
        <LabeledValue label={t('summary.orders')} value={String(countDeliveries(shift))} align="center" />
        <LabeledValue label={t('shift.onDuty')} value={formatDuration(dutyMs)} align="center" />
        <LabeledValue label={t('shift.onBreak')} value={formatDuration(breakMs)} align="center" />
      </Row>
    </Card>
  );
}

function BalanceCards() {
  const {t} = useTranslation();
  const {formatWithCurrency} = useMoneyFormatter();
  // The courier hands in cash by this figure, so a saved one from earlier in the day is left out.
  const {totals, error} = useStatement(getPeriod('day', useToday()), {isCached: false});
  if (error) {
    return null;
  }

  return totals?.map(({currency, closingBalance}) => {
    const status = getBalanceStatus(closingBalance);
    return (
      <Card key={currency}>
        <Row>
          <IconBadge icon={Banknote} tone={BALANCE_TONES[status]} size={48} />
          <LabeledValue
            label={t(`balance.long.${status}`)}
            value={formatWithCurrency(Math.abs(closingBalance), currency)}
            variant="title"
          />
        </Row>
      </Card>
    );
  });
}

const useStyles = createThemedStyles(colors => ({
  header: {paddingTop: spacing.xl, paddingBottom: spacing.lg},
  badge: {marginBottom: spacing.md, borderWidth: 7, borderColor: colors.accent},
}));

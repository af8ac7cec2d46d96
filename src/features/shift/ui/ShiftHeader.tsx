import {useNavigation} from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';

import {
  countDeliveries,
  getElapsedPercent,
  getShiftInterval,
  isPastPlannedEnd,
} from '@/entities/shift/model/shiftRules';
import type {Shift} from '@/shared/api/generated';
import {joinDetails} from '@/shared/i18n/bidi';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {useClockValue} from '@/shared/time/clock';
import {Circle} from '@/shared/ui/Circle';
import {Column} from '@/shared/ui/Column';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {LargeAmount} from '@/shared/ui/LargeAmount';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Row} from '@/shared/ui/Row';
import {ScreenHeader} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';

import {useShiftEarnings} from '../model/useShiftEarnings';
import {ElapsedTime} from './ElapsedTime';

export function ShiftHeader({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();

  return (
    <ScreenHeader>
      <Column gap={isCompact ? 'xs' : 'md'}>
        <Row gap="sm">
          <DutyStatus isOnBreak={shift.state === 'on_break'} />
          <IconButton
            icon={Wallet}
            label={t('tabs.statement')}
            tone="header"
            onPress={() => navigation.navigate('Statement')}
          />
          <IconButton
            icon={Settings}
            label={t('tabs.settings')}
            tone="header"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
        <Row style={styles.figures}>
          <ShiftTimes shift={shift} isCompact={isCompact} />
          <EarningsSoFar shift={shift} />
        </Row>
        {!isCompact && <ShiftProgress shift={shift} />}
        <Row gap="xs">
          <Icon icon={MapPin} size={16} color="onHeader" />
          <Text variant="caption" weight="medium" color="onHeader" isFlexible>
            {joinDetails(shift.zoneNames)}
          </Text>
        </Row>
      </Column>
    </ScreenHeader>
  );
}

function DutyStatus({isOnBreak}: {isOnBreak: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="sm" style={[styles.status, isOnBreak && styles.breakStatus]}>
      {isOnBreak ? <Icon icon={Coffee} size={18} color="onAccent" /> : <Circle size={10} color="statusActive" />}
      <Text role="heading" weight="medium" color={isOnBreak ? 'onAccent' : 'onHeader'}>
        {t(isOnBreak ? 'shift.onBreak' : 'shift.onDuty')}
      </Text>
    </Row>
  );
}

function ShiftTimes({shift, isCompact}: {shift: Shift; isCompact: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatInstant} = useTimeFormatter();
  const isOvertime = useClockValue(now => isPastPlannedEnd(shift, now));

  return (
    <Column accessible style={styles.figure}>
      <ElapsedTime
        since={getShiftInterval(shift).start}
        hasHours
        variant={isCompact ? 'title' : 'display'}
        color="onHeader"
      />
      <Text variant="caption" color={isOvertime ? 'accent' : 'onHeaderMuted'}>
        {t(isOvertime ? 'shift.wasDueAt' : 'shift.endsAt', {time: formatInstant(shift.plannedEnd, 'time')})}
      </Text>
    </Column>
  );
}

function EarningsSoFar({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const earnings = useShiftEarnings(shift);

  return (
    <Column accessible style={styles.figure}>
      {earnings.map(({currency, feeTotal}) => (
        <LargeAmount
          key={currency}
          amount={feeTotal}
          currency={currency}
          variant="title"
          color="onHeader"
          currencyColor="onHeaderMuted"
          align="end"
        />
      ))}
      <Text variant="caption" color="onHeaderMuted" align="end">
        {t('shift.deliveredCount', {count: countDeliveries(shift)})}
      </Text>
    </Column>
  );
}

function ShiftProgress({shift}: {shift: Shift}) {
  const percent = useClockValue(now => getElapsedPercent(shift, now));
  return <ProgressBar percent={percent} color="accent" trackColor="headerControl" />;
}

const useStyles = createThemedStyles(colors => ({
  status: {
    marginEnd: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.headerControl,
  },
  breakStatus: {backgroundColor: colors.accent},
  figures: {alignItems: 'flex-end', justifyContent: 'space-between'},
  figure: {flexShrink: 1},
}));

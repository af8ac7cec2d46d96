import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PERIOD_UNITS} from '@/entities/statement/model/period';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {radius, spacing, TOUCH_TARGET_SIZE} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

import type {PeriodSelection} from '../model/usePeriodSelection';

export function PeriodPicker({selection}: {selection: PeriodSelection}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = usePeriodLabel(selection);
  const {period, isCurrent, selectUnit, selectPrevious, selectNext} = selection;

  return (
    <Column gap="xs" style={styles.picker}>
      <View role="tablist" style={styles.segments}>
        {PERIOD_UNITS.map(unit => (
          <Touchable
            key={unit}
            role="tab"
            aria-selected={unit === period.unit}
            style={styles.segment}
            onPress={() => selectUnit(unit)}>
            <Column isFlexible isCentered style={unit === period.unit && styles.selectedSegment}>
              <Text weight="medium" color={unit === period.unit ? 'text' : 'onHeader'}>
                {t(`statement.periods.${unit}`)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </View>
      <Row gap="xs">
        <Touchable aria-label={t(`statement.previous.${period.unit}`)} style={styles.stepper} onPress={selectPrevious}>
          <Icon icon={ChevronLeft} size={24} color="onHeader" />
        </Touchable>
        <Text aria-live="polite" variant="heading" weight="medium" color="onHeader" align="center" isFlexible>
          {label}
        </Text>
        <Touchable
          aria-label={t(`statement.next.${period.unit}`)}
          disabled={isCurrent}
          style={[styles.stepper, isCurrent && styles.disabled]}
          onPress={selectNext}>
          <Icon icon={ChevronRight} size={24} color="onHeader" />
        </Touchable>
      </Row>
    </Column>
  );
}

function usePeriodLabel({period: {unit, start, end}, isCurrent}: PeriodSelection): string {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();

  if (unit === 'day') {
    return isCurrent
      ? t('statement.today', {date: formatInstant(start, 'dayAndMonth')})
      : formatInstant(start, 'longDate');
  }
  if (unit === 'month') {
    return formatInstant(start, 'monthAndYear');
  }
  const lastInstant = end - 1;
  const isWithinOneMonth = dayjs(start).isSame(lastInstant, 'month');
  return `${formatInstant(start, isWithinOneMonth ? 'weekdayAndDay' : 'shortDate')} – ${formatInstant(lastInstant, 'shortDate')}`;
}

const useStyles = createThemedStyles(colors => ({
  picker: {marginBottom: -spacing.md},
  segments: {flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.headerControl},
  segment: {flex: 1, height: TOUCH_TARGET_SIZE, padding: spacing.xs},
  selectedSegment: {borderRadius: radius.button - spacing.xs, backgroundColor: colors.card},
  stepper: {width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.4},
}));

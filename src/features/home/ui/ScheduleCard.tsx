import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveRight from 'lucide-react-native/icons/move-right';
import {useTranslation} from 'react-i18next';

import {getShiftInterval, getStartAvailability} from '@/entities/shift/model/shiftRules';
import type {Shift} from '@/shared/api/generated';
import {joinDetails} from '@/shared/i18n/bidi';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {useClockValue} from '@/shared/time/clock';
import {MINUTE_MS} from '@/shared/time/units';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

export function ScheduleCard({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const isCompact = useCompactLayout();
  const {start, end} = getShiftInterval(shift);

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <ShiftDate shift={shift} />
        <AvailabilityChip shift={shift} />
      </Row>
      <Row gap="sm">
        <ShiftTime label={t('home.start')} instant={start} align="start" />
        <Icon icon={MoveRight} size={24} color="textSecondary" />
        <ShiftTime label={t('home.end')} instant={end} align="end" />
      </Row>
      {!isCompact && <Divider />}
      <Row gap="sm" isWrapping>
        {shift.zoneNames.map((zoneName, index) => (
          <Chip key={index} icon={MapPin} label={zoneName} />
        ))}
      </Row>
    </Card>
  );
}

function ShiftDate({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();
  // The saved shift of an earlier day shows until the app is online again.
  const isOutdated = useClockValue(now => dayjs(shift.plannedEnd).isBefore(now, 'day'));
  const title = t(isOutdated ? 'home.otherDayShift' : 'home.todayShift');

  return (
    <Text weight="medium" color="textSecondary" isFlexible>
      {joinDetails([title, formatInstant(shift.plannedStart, 'dayAndMonth')])}
    </Text>
  );
}

function AvailabilityChip({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const {formatDuration} = useTimeFormatter();
  const availability = useClockValue(now => getStartAvailability(shift, now));
  const minutesToStart = useClockValue(now =>
    Math.max(0, Math.ceil((Date.parse(shift.plannedStart) - now) / MINUTE_MS)),
  );

  if (availability === 'ended') {
    return <Chip icon={Check} label={t('home.ended')} />;
  }
  if (availability === 'missed') {
    return <Chip icon={CircleAlert} label={t('home.missed')} tone="warning" />;
  }
  const label =
    minutesToStart > 0 ? t('home.startsIn', {duration: formatDuration(minutesToStart * MINUTE_MS)}) : t('home.ready');
  return availability === 'ready' ? <Chip icon={Clock} label={label} tone="positive" /> : <Chip label={label} />;
}

function ShiftTime({label, instant, align}: {label: string; instant: string; align: 'start' | 'end'}) {
  const {formatInstant} = useTimeFormatter();

  return (
    <Column accessible isFlexible>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant="headline" align={align}>
        {formatInstant(instant, 'hourAndMinute')}{' '}
        <Text variant="caption" weight="medium" color="textSecondary">
          {formatInstant(instant, 'meridiem')}
        </Text>
      </Text>
    </Column>
  );
}

import {useTranslation} from 'react-i18next';

import type {Shift} from '@/shared/api/generated';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';

export function useNextShiftText(nextShift: Shift | null): string {
  const {t} = useTranslation();
  const {formatInstant, formatTimeRange} = useTimeFormatter();
  if (!nextShift) {
    return t('home.noNextShift');
  }

  return t('home.nextShift', {
    date: formatInstant(nextShift.plannedStart, 'shortDate'),
    timeRange: formatTimeRange(nextShift.plannedStart, nextShift.plannedEnd),
  });
}

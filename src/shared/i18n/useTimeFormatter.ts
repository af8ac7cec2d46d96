import dayjs from 'dayjs';
import iraqiArabic from 'dayjs/locale/ar-iq';
import {useTranslation} from 'react-i18next';

import {MINUTE_MS} from '@/shared/time/units';

import {useLanguage} from './i18n';
import type {en} from './locales/en';

// dayjs's ar-iq locale has a leading space in November and labels 12:00 to 12:59 as morning.
const arabicMonths = iraqiArabic.months?.map(month => month.trim());
const dayjsLocales = {
  en: 'en',
  ar: {
    ...iraqiArabic,
    months: arabicMonths,
    monthsShort: arabicMonths,
    meridiem: (hour: number) => (hour < 12 ? 'ص' : 'م'),
  },
};

/** Returns `m:ss`, or `h:mm:ss` from one hour or with `hasHours`. */
export function formatTimer(totalSeconds: number, {hasHours = false} = {}): string {
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hasHours || hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats in the app's language and the phone's time zone. */
export function useTimeFormatter() {
  const {t} = useTranslation();
  const locale = dayjsLocales[useLanguage()];

  function formatInstant(instant: string | number, pattern: keyof typeof en.datePatterns): string {
    return dayjs(instant)
      .locale(locale)
      .format(t(`datePatterns.${pattern}`));
  }

  function formatTimeRange(start: string, end: string): string {
    return `${formatInstant(start, 'time')} – ${formatInstant(end, 'time')}`;
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return hours > 0 ? t('units.hoursAndMinutes', {hours, minutes}) : t('units.minutes', {minutes});
  }

  return {formatInstant, formatTimeRange, formatDuration};
}

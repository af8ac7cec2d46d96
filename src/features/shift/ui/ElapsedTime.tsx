import {formatTimer} from '@/shared/i18n/useTimeFormatter';
import {useClockValue} from '@/shared/time/clock';
import {SECOND_MS} from '@/shared/time/units';
import {Text, type TextProps} from '@/shared/ui/Text';

interface ElapsedTimeProps extends Pick<TextProps, 'variant' | 'color'> {
  since: string;
  hasHours?: boolean;
}

export function ElapsedTime({since, hasHours, ...textProps}: ElapsedTimeProps) {
  const seconds = useClockValue(now => Math.max(0, Math.floor((now - Date.parse(since)) / SECOND_MS)));
  return (
    <Text isTabular {...textProps}>
      {formatTimer(seconds, {hasHours})}
    </Text>
  );
}

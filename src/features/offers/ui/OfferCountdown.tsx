import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDerivedValue, withTiming} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/shared/theme/tokens';
import {useClockValue} from '@/shared/time/clock';
import {getSecondsUntil} from '@/shared/time/units';
import {ProgressRing} from '@/shared/ui/ProgressRing';
import {Text} from '@/shared/ui/Text';

const OFFER_DURATION_SECONDS = 45;
const URGENT_SECONDS = 10;

export function OfferCountdown({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation();
  const seconds = useClockValue(now => Math.min(getSecondsUntil(Date.parse(expiresAt), now), OFFER_DURATION_SECONDS));
  const progress = useDerivedValue(() => withTiming(seconds / OFFER_DURATION_SECONDS, {duration: MOTION_DURATION_MS}));

  return (
    <View accessible role="timer" aria-label={t('offers.secondsLeft', {count: seconds})}>
      <ProgressRing
        progress={progress}
        size={56}
        strokeWidth={5}
        color={seconds <= URGENT_SECONDS ? 'error' : 'primary'}
        trackColor="controlBackground">
        <Text variant="heading" isTabular>
          {seconds}
        </Text>
      </ProgressRing>
    </View>
  );
}

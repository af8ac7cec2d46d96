import Power from 'lucide-react-native/icons/power';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {SHIFT_HOLD_DURATION_MS} from '@/entities/shift/model/shiftRules';
import {createThemedStyles} from '@/shared/theme/theme';
import {ButtonSurface} from '@/shared/ui/ButtonSurface';
import {Column} from '@/shared/ui/Column';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {HoldControl, useHold} from '@/shared/ui/HoldControl';

interface EndShiftControlProps {
  isDisabled: boolean;
  isEnding: boolean;
  onEnd: () => void;
}

export function EndShiftControl({isDisabled, isEnding, onEnd}: EndShiftControlProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const hold = useHold({
    testID: 'end-shift',
    durationMs: SHIFT_HOLD_DURATION_MS,
    isDisabled: isDisabled || isEnding,
    onComplete: onEnd,
    earlyReleaseHint: t('shift.endHint'),
  });
  const {progress} = hold;
  const fillStyle = useAnimatedStyle(() => ({width: `${progress.get() * 100}%`}));

  return (
    <Column isFlexible>
      <HoldControl hold={hold} label={t('shift.holdToEnd')} onAccessibilityActivate={() => setIsConfirming(true)}>
        <ButtonSurface
          label={t('shift.holdToEnd')}
          icon={Power}
          tone="neutral"
          isCompact
          isDisabled={isDisabled}
          isLoading={isEnding}
          underlay={<Animated.View style={[styles.fill, fillStyle]} />}
        />
      </HoldControl>
      {isConfirming && (
        <ConfirmationSheet
          icon={Power}
          tone="warning"
          title={t('shift.confirmEndTitle')}
          body={t('shift.confirmEndBody')}
          confirmLabel={t('shift.confirmEnd')}
          onConfirm={onEnd}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {position: 'absolute', top: 0, bottom: 0, start: 0, opacity: 0.45, backgroundColor: colors.accent},
}));

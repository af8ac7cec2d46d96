import {useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, useLongPressGesture} from 'react-native-gesture-handler';
import {Easing, ReduceMotion, useSharedValue, withTiming} from 'react-native-reanimated';

import {useServices} from '@/shared/services/services';
import {MOTION_DURATION_MS} from '@/shared/theme/tokens';
import {useToastStore} from '@/shared/toast/toastStore';

const MAX_FINGER_TRAVEL = 40;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface HoldOptions {
  testID: string;
  durationMs: number;
  isDisabled?: boolean;
  onComplete: () => void;
  /** Shown as a toast when the courier lets go too early. */
  earlyReleaseHint?: string;
}

export function useHold({testID, durationMs, isDisabled = false, onComplete, earlyReleaseHint}: HoldOptions) {
  const {haptics} = useServices();
  const {showToast, hideToast} = useToastStore();
  const isComplete = useRef(false);
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);

  const gesture = useLongPressGesture({
    testID,
    enabled: !isDisabled,
    minDuration: durationMs,
    maxDistance: MAX_FINGER_TRAVEL,
    runOnJS: true,
    onBegin: () => {
      isComplete.current = false;
      setIsHolding(true);
      hideToast();
      haptics.playEffect('tap');
      // The animation shows progress, so it also runs under reduced motion.
      progress.set(withTiming(1, {duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never}));
    },
    onActivate: () => {
      isComplete.current = true;
      haptics.playEffect('success');
      onComplete();
    },
    onFinalize: () => {
      setIsHolding(false);
      progress.set(withTiming(0, {duration: MOTION_DURATION_MS}));
      if (earlyReleaseHint && !isComplete.current) {
        showToast(earlyReleaseHint);
      }
    },
  });

  return {gesture, progress, isHolding, isDisabled};
}

interface HoldControlProps {
  hold: ReturnType<typeof useHold>;
  label: string;
  /** A screen reader cannot hold, so its double tap opens a confirmation instead. */
  onAccessibilityActivate: () => void;
  children: ReactNode;
}

export function HoldControl({hold, label, onAccessibilityActivate, children}: HoldControlProps) {
  const handleActivation = hold.isDisabled ? undefined : () => onAccessibilityActivate();

  return (
    <GestureDetector gesture={hold.gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={hold.isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleActivation}
        onAccessibilityTap={handleActivation}>
        {children}
      </View>
    </GestureDetector>
  );
}

import {useEffect} from 'react';
import {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

const PULSE_DURATION_MS = 1_000;

/** Fades a view out and in repeatedly. Reanimated leaves it still under reduced motion. */
export function usePulseStyle(isEnabled: boolean) {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(isEnabled ? withRepeat(withTiming(0.4, {duration: PULSE_DURATION_MS}), -1, true) : 1);
  }, [isEnabled, opacity]);

  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}

import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import type {ColorName} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {MOTION_DURATION_MS, radius} from '@/shared/theme/tokens';

interface ProgressBarProps {
  percent: number;
  color: ColorName;
  trackColor: ColorName;
}

/** Decorative: the text beside it carries the same information. */
export function ProgressBar({percent, color, trackColor}: ProgressBarProps) {
  const colors = useColors();
  const widthStyle = useAnimatedStyle(() => ({width: withTiming(`${percent}%`, {duration: MOTION_DURATION_MS})}));

  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <Animated.View style={[styles.bar, {backgroundColor: colors[color]}, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, alignSelf: 'stretch', borderRadius: radius.full},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps, type DerivedValue} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import type {ColorName} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';

import {Column} from './Column';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  size: number;
  strokeWidth: number;
  color: ColorName;
  trackColor: ColorName;
  children: ReactNode;
}

export function ProgressRing({progress, size, strokeWidth, color, trackColor, children}: ProgressRingProps) {
  const colors = useColors();
  const geometry = {cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none'};
  const circumference = 2 * Math.PI * geometry.r;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round line cap draws a dot even at zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Column isCentered style={{width: size, height: size}}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...geometry} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...geometry}
            animatedProps={animatedProps}
            stroke={colors[color]}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  startAtTop: {transform: [{rotate: '-90deg'}]},
});

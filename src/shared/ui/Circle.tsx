import {StyleSheet, View, type ViewProps} from 'react-native';

import type {ColorName} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {radius} from '@/shared/theme/tokens';

interface CircleProps extends ViewProps {
  size: number;
  color: ColorName;
}

export function Circle({size, color, style, ...props}: CircleProps) {
  const colors = useColors();
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor: colors[color]}, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.full},
});

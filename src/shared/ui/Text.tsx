import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {useLayoutDirection} from '@/shared/i18n/i18n';
import type {ColorName} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import type {FontWeight, TextVariant} from '@/shared/theme/tokens';
import {useFont} from '@/shared/theme/useFont';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Takes the remaining width of a row and wraps inside it. */
  isFlexible?: boolean;
  /** Gives every digit the same width, so that a timer does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  isFlexible,
  isTabular,
  style,
  ...props
}: TextProps) {
  const font = useFont(variant, weight);
  const colors = useColors();
  const writingDirection = useLayoutDirection();

  return (
    <NativeText
      allowFontScaling={false}
      style={[
        font,
        {color: colors[color], textAlign: align, writingDirection},
        isFlexible && styles.flexible,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flexGrow: 1, flexShrink: 1},
  tabular: {fontVariant: ['tabular-nums']},
});

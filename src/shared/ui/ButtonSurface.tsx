import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {tones, type Tone} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {CONTROL_HEIGHT, radius, spacing} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

export interface ButtonSurfaceProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Drawn behind the label. */
  underlay?: ReactNode;
}

/** The look of a button, shared by pressed and held controls. */
export function ButtonSurface({
  label,
  icon,
  tone = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  underlay,
}: ButtonSurfaceProps) {
  const colors = useColors();
  const {background, foreground} = tones[tone];

  return (
    <View style={[styles.surface, {backgroundColor: colors[background]}, isDisabled && styles.disabled]}>
      {underlay}
      <Row gap="sm" style={[styles.content, isCompact && styles.compact, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} color={foreground} />}
        <Text
          variant={isCompact ? 'caption' : 'body'}
          weight="medium"
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  content: {justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  compact: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
  disabled: {opacity: 0.45},
  hidden: {opacity: 0},
});

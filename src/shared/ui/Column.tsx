import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing, type SpacingName} from '@/shared/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  isCentered?: boolean;
}

export function Column({gap, isFlexible, isCentered, style, ...props}: ColumnProps) {
  return (
    <View
      style={[gap && {gap: spacing[gap]}, isFlexible && styles.flexible, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
});

import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing, type SpacingName} from '@/shared/theme/tokens';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  /** Moves a child that does not fit to the next line. */
  isWrapping?: boolean;
}

export function Row({gap = 'md', isWrapping, style, ...props}: RowProps) {
  return <View style={[styles.row, {columnGap: spacing[gap]}, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
});

import {View, type ViewProps} from 'react-native';

import {createThemedStyles} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';

interface CardProps extends ViewProps {
  /** For rows that bring their own vertical padding. */
  isList?: boolean;
}

export function Card({isList, style, ...props}: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isList && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  padded: {paddingVertical: spacing.lg, gap: spacing.md},
}));

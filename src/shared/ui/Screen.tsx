import type {PropsWithChildren} from 'react';
import {RefreshControl, ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PullToRefresh} from '@/shared/lib/useScreenRefresh';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';

export function Screen({children}: PropsWithChildren) {
  return <View style={useStyles().screen}>{children}</View>;
}

interface ScreenBarProps extends PropsWithChildren {
  isTransparent?: boolean;
}

export function ScreenHeader({isTransparent, children}: ScreenBarProps) {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
  return <View style={[styles.header, !isTransparent && styles.headerFill, {paddingTop}]}>{children}</View>;
}

interface ScreenBodyProps extends PropsWithChildren {
  /** Set when no footer or tab bar keeps the content clear of the home indicator. */
  hasBottomInset?: boolean;
  pullToRefresh?: PullToRefresh;
  style?: StyleProp<ViewStyle>;
}

export function ScreenBody({hasBottomInset, pullToRefresh, style, children}: ScreenBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      contentContainerStyle={[styles.body, style, hasBottomInset && {paddingBottom: insets.bottom + spacing.lg}]}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({isTransparent, children}: ScreenBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
  return <View style={[styles.footer, !isTransparent && styles.footerFill, {paddingBottom}]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {gap: spacing.md, paddingHorizontal: spacing.lg},
  headerFill: {paddingBottom: spacing.lg, backgroundColor: colors.header},
  body: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footer: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  footerFill: {borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.card},
}));

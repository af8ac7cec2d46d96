import {StyleSheet, type ImageStyle, type TextStyle, type ViewStyle} from 'react-native';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import {darkColors, lightColors, type ThemeColors} from './colors';

interface Theme {
  isDark: boolean;
  /** The app's text size setting, applied on top of the system's font scale. */
  textScale: number;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export function useColors(): ThemeColors {
  return useTheme().isDark ? darkColors : lightColors;
}

/** Creates a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

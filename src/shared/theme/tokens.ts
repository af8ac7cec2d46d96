export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export type SpacingName = keyof typeof spacing;

export const radius = {thumbnail: 12, button: 16, card: 24, sheet: 28, full: 999};

export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const MOTION_DURATION_MS = 200;

// One family per weight: with fontWeight, Android can fall back to the system font.
export const fontFamilies = {regular: 'Rubik-Regular', medium: 'Rubik-Medium', semibold: 'Rubik-SemiBold'};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: {fontSize: 36, lineHeight: 42, weight: 'semibold'},
  headline: {fontSize: 30, lineHeight: 36, weight: 'semibold'},
  title: {fontSize: 24, lineHeight: 30, weight: 'semibold'},
  heading: {fontSize: 18, lineHeight: 24, weight: 'semibold'},
  body: {fontSize: 16, lineHeight: 22, weight: 'regular'},
  caption: {fontSize: 14, lineHeight: 20, weight: 'regular'},
} satisfies Record<string, {fontSize: number; lineHeight: number; weight: FontWeight}>;

export type TextVariant = keyof typeof typography;

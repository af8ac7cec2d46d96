export const lightColors = {
  header: '#0B4A45',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B5D9D3',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  primary: '#087A62',
  onPrimary: '#FFFFFF',
  primaryMuted: '#B5D7D0',
  primaryContainer: '#E1F3EE',
  onPrimaryContainer: '#066450',
  accent: '#FFC53D',
  onAccent: '#2E2100',
  statusActive: '#4BE3A8',
  background: '#F3F6F7',
  card: '#FFFFFF',
  controlBackground: '#E9EFF0',
  outline: '#DCE4E6',
  text: '#122326',
  textSecondary: '#55686C',
  error: '#C9271D',
  onError: '#FFFFFF',
  errorContainer: '#FDECEA',
  onErrorContainer: '#A81E16',
  warningContainer: '#FFF3D6',
  onWarningContainer: '#6E4600',
  courierMarker: '#2F7BF6',
  courierMarkerHalo: 'rgba(47, 123, 246, 0.22)',
  shadow: 'rgba(18, 35, 38, 0.06)',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

export const darkColors: ThemeColors = {
  ...lightColors,
  header: '#0C302E',
  primary: '#35C9A2',
  onPrimary: '#04221B',
  primaryMuted: '#1F5348',
  primaryContainer: '#11332D',
  onPrimaryContainer: '#62DDBC',
  background: '#0A1112',
  card: '#152022',
  controlBackground: '#202E31',
  outline: '#28383B',
  text: '#EEF4F4',
  textSecondary: '#9DB0B3',
  error: '#D9382E',
  errorContainer: '#391815',
  onErrorContainer: '#FF9C94',
  warningContainer: '#33270C',
  onWarningContainer: '#FFD87A',
  shadow: 'transparent',
};

/** Pairs of a background and the color of the content on it. */
export const tones = {
  neutral: {background: 'controlBackground', foreground: 'text'},
  positive: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  warning: {background: 'warningContainer', foreground: 'onWarningContainer'},
  error: {background: 'errorContainer', foreground: 'onErrorContainer'},
  primary: {background: 'primary', foreground: 'onPrimary'},
  danger: {background: 'error', foreground: 'onError'},
  destructive: {background: 'controlBackground', foreground: 'onErrorContainer'},
  accent: {background: 'accent', foreground: 'onAccent'},
  header: {background: 'headerControl', foreground: 'onHeader'},
  card: {background: 'card', foreground: 'text'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof tones;

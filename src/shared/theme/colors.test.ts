import {darkColors, lightColors, tones} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'onPrimaryContainer', 'onErrorContainer'],
  card: ['textSecondary', 'onPrimaryContainer', 'onErrorContainer'],
  controlBackground: ['textSecondary'],
  primaryContainer: ['text', 'textSecondary'],
  warningContainer: ['onPrimaryContainer'],
  header: ['onHeader', 'onHeaderMuted', 'accent'],
  text: ['background'],
};

const COLOR_PAIRS = [
  ...Object.values(tones),
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map(foreground => ({background, foreground})),
  ),
];

function parseColor(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map(channel => parseInt(channel, 16))
    : color.match(/[\d.]+/g).map(Number);
}

/** Returns the relative luminance, as WCAG 2 defines it, of `color` drawn over `backdrop`. */
function computeLuminance(color, backdrop) {
  const channels = parseColor(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseColor(backdrop)
    .map((backdropChannel, index) => (alpha * channels[index] + (1 - alpha) * backdropChannel) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// The only translucent background, headerControl, is drawn on the header.
function computeContrast(colors, {background, foreground}) {
  const luminances = [background, foreground].map(name => computeLuminance(colors[name], colors.header));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives every text a contrast of at least 4.5:1 in the %s theme', (_theme, colors) => {
  const pairs = COLOR_PAIRS.map(pair => ({...pair, contrast: computeContrast(colors, pair)}));

  expect(pairs.filter(({contrast}) => contrast >= MIN_TEXT_CONTRAST)).toEqual(pairs);
});

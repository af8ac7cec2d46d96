import {useWindowDimensions} from 'react-native';

import {useTheme} from './theme';
import {fontFamilies, typography, type FontWeight, type TextVariant} from './tokens';

// Text that is large already grows less, so that amounts and timers stay on one line.
const MAX_SCALES: Record<TextVariant, number> = {
  display: 1.1,
  headline: 1.1,
  title: 1.2,
  heading: 1.4,
  body: 1.5,
  caption: 1.5,
};

/** The sizes include the system's font scale, so the component sets `allowFontScaling={false}`. */
export function useFont(variant: TextVariant, weight: FontWeight = typography[variant].weight) {
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(useTheme().textScale * fontScale, MAX_SCALES[variant]);
  return {
    fontFamily: fontFamilies[weight],
    fontSize: Math.round(typography[variant].fontSize * scale),
    lineHeight: Math.round(typography[variant].lineHeight * scale),
  };
}

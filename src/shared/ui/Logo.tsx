import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {lightColors} from '@/shared/theme/colors';

export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M32 5a27 27 0 1 1-27 27" stroke={lightColors.accent} strokeWidth={6} />
        <Circle cx={12.9} cy={12.9} r={4} fill={lightColors.onHeader} />
        <Path d="M18.5 25l6.5 17 7-13 7 13 6.5-17" stroke={lightColors.onHeader} strokeWidth={5.5} />
      </Svg>
    </View>
  );
}

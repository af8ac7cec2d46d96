import type {PropsWithChildren} from 'react';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/shared/theme/tokens';

const entering = FadeIn.duration(MOTION_DURATION_MS);
const exiting = FadeOut.duration(MOTION_DURATION_MS);

export function FadeView({children}: PropsWithChildren) {
  return (
    <Animated.View entering={entering} exiting={exiting}>
      {children}
    </Animated.View>
  );
}

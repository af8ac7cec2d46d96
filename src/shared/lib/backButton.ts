import {BackHandler} from 'react-native';

import type {Unsubscribe} from '@/shared/services/subscription';

/** Replaces the effect of Android's back button and gesture with `onPress`. */
export function interceptBackButton(onPress?: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress?.();
    return true;
  });
  return () => subscription.remove();
}

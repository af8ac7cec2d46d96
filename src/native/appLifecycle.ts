import {AppState} from 'react-native';

import type {AppLifecycle} from '@/shared/services/device';

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

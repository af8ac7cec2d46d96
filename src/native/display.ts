import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

import type {Display} from '@/shared/services/device';

export function createDisplay(): Display {
  let isKeepAwakeEnabled = false;
  void SplashScreen.preventAutoHideAsync();

  async function applyKeepAwake(): Promise<void> {
    // On Android, an activation left by a destroyed activity makes the library skip the new activity's window.
    await deactivateKeepAwake();
    if (isKeepAwakeEnabled) {
      await activateKeepAwakeAsync();
    }
  }

  return {
    hideSplashScreen: () => SplashScreen.hide(),
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
      applyKeepAwake().catch(() => {
        // Android rejects when there is no activity, and therefore no window to keep awake.
      });
    },
  };
}

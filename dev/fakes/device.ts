import type {AppLifecycle, DeviceLocale, Display, HapticEffect, Haptics, NetworkStatus} from '@/shared/services/device';

import {createEmitter} from './emitter';

interface FakeNetworkStatus extends NetworkStatus {
  /** Changes only the reported status. An `httpAdapter` reads `isConnected` to fail its requests. */
  setConnected(isConnected: boolean): void;
  isConnected(): boolean;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  return {
    onChange(listener) {
      listener(isConnected);
      return changes.addListener(listener);
    },
    setConnected(nextIsConnected) {
      if (nextIsConnected !== isConnected) {
        isConnected = nextIsConnected;
        changes.emitValue(isConnected);
      }
    },
    isConnected: () => isConnected,
  };
}

interface FakeAppLifecycle extends AppLifecycle {
  moveToForeground(): void;
  moveToBackground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundEvents = createEmitter();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    onForeground: foregroundEvents.addListener,
    moveToForeground() {
      isInForeground = true;
      foregroundEvents.emitValue();
    },
    moveToBackground() {
      isInForeground = false;
    },
  };
}

interface FakeHaptics extends Haptics {
  getPlayedEffects(): HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];

  return {
    playEffect(effect) {
      playedEffects.push(effect);
    },
    getPlayedEffects: () => [...playedEffects],
  };
}

interface FakeDisplay extends Display {
  isSplashScreenVisible(): boolean;
  isKeepAwakeEnabled(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
  let isSplashScreenVisible = true;
  let isKeepAwakeEnabled = false;

  return {
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
  };
}

interface FakeDeviceLocale extends DeviceLocale {
  setLanguageCodes(languageCodes: string[]): void;
}

export function createFakeDeviceLocale(): FakeDeviceLocale {
  let languageCodes = ['en'];

  return {
    getLanguageCodes: () => languageCodes,
    setLanguageCodes(nextLanguageCodes) {
      languageCodes = nextLanguageCodes;
    },
  };
}

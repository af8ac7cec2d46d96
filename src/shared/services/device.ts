import type {Unsubscribe} from './subscription';

export interface NetworkStatus {
  /** Reports the current value, then each change. An unknown state counts as connected. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export type PhonePlatform = 'ios' | 'android';

export interface ExternalLinks {
  platform: PhonePlatform;
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export type HapticEffect = 'tap' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Display {
  hideSplashScreen(): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface DeviceLocale {
  /** ISO 639-1 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
}

import type {ExternalLinks, PhonePlatform} from '@/shared/services/device';
import type {Unsubscribe} from '@/shared/services/subscription';

import {createEmitter} from './emitter';

/** Apple Maps is absent because its links are https URLs, which always open. */
type InstallableApp = 'waze' | 'google' | 'dialer';

const APP_URL_SCHEMES: Record<PhonePlatform, Record<InstallableApp, string>> = {
  ios: {waze: 'waze:', google: 'comgooglemaps:', dialer: 'tel:'},
  android: {waze: 'waze:', google: 'google.navigation:', dialer: 'tel:'},
};

const SYSTEM_URL_SCHEMES: Record<PhonePlatform, string[]> = {
  ios: ['https:'],
  android: ['https:', 'geo:'],
};

interface FakeExternalLinks extends ExternalLinks {
  setInstalled(app: InstallableApp, isInstalled: boolean): void;
  getOpenedUrls(): string[];
  onUrlOpened(listener: (url: string) => void): Unsubscribe;
}

export function createFakeExternalLinks(platform: PhonePlatform = 'ios'): FakeExternalLinks {
  const appSchemes = APP_URL_SCHEMES[platform];
  const handledSchemes = new Set([...SYSTEM_URL_SCHEMES[platform], ...Object.values(appSchemes)]);
  const openedUrls: string[] = [];
  const openEvents = createEmitter<string>();

  function hasHandler(url: string): boolean {
    return [...handledSchemes].some(scheme => url.startsWith(scheme));
  }

  return {
    platform,
    canOpenUrl: async url => hasHandler(url),
    async openUrl(url) {
      if (!hasHandler(url)) {
        throw new Error(`No installed app handles ${url}`);
      }
      openedUrls.push(url);
      openEvents.emitValue(url);
    },
    setInstalled(app, isInstalled) {
      if (isInstalled) {
        handledSchemes.add(appSchemes[app]);
      } else {
        handledSchemes.delete(appSchemes[app]);
      }
    },
    getOpenedUrls: () => [...openedUrls],
    onUrlOpened: openEvents.addListener,
  };
}

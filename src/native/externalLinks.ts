import {Linking, Platform} from 'react-native';

import type {ExternalLinks} from '@/shared/services/device';

/** `canOpenUrl` detects only the schemes that AndroidManifest.xml and Info.plist declare. */
export function createExternalLinks(): ExternalLinks {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    canOpenUrl: url => Linking.canOpenURL(url),
    openUrl: url => Linking.openURL(url),
  };
}

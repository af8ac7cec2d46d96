import {Image} from 'expo-image';

import type {RemoteImageProps} from '@/shared/services/components';

export function RemoteImage({url, sessionToken, contentFit, accessibilityLabel, style, onError}: RemoteImageProps) {
  return (
    <Image
      source={{uri: url, cacheKey: url, headers: {Authorization: `Bearer ${sessionToken}`}}}
      // Without it, a recycled list row shows the previous order's photo until the next one loads.
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible
      accessibilityLabel={accessibilityLabel}
      style={style}
      onError={onError}
    />
  );
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

import {useEffect, useEffectEvent, useState} from 'react';
import {Image} from 'react-native';

import type {RemoteImageProps} from '@/shared/services/components';

import {loadImage} from '../device/imageCache';

export function RemoteImage(props: RemoteImageProps) {
  // The key keeps a recycled list row from showing the previous row's image.
  return <AuthenticatedImage key={props.url} {...props} />;
}

function AuthenticatedImage({url, sessionToken, contentFit, accessibilityLabel, style, onError}: RemoteImageProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleLoadError = useEffectEvent(onError);

  useEffect(() => {
    loadImage(url, sessionToken).then(setObjectUrl, () => handleLoadError());
  }, [url, sessionToken]);

  return <Image source={{uri: objectUrl}} resizeMode={contentFit} aria-label={accessibilityLabel} style={style} />;
}

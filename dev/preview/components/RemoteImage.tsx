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
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    loadImage(url, sessionToken).then(setObjectUrl, () => reportError());
  }, [url, sessionToken]);

  return <Image source={{uri: objectUrl}} resizeMode={contentFit} aria-label={accessibilityLabel} style={style} />;
}

import {Platform} from 'react-native';

import type {MapViewProps} from '@/shared/services/components';
import {PlainMap} from '@/shared/ui/PlainMap';

import {GoogleMap} from './GoogleMap';

export function MapView(props: MapViewProps) {
  const mapsKey =
    Platform.OS === 'ios' ? process.env.EXPO_PUBLIC_IOS_MAPS_KEY : process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;

  // The Google Maps SDK crashes the app when it starts without a key.
  if (!mapsKey) {
    return <PlainMap {...props} />;
  }
  // Android reads the color scheme only when it creates the map, so a theme change remounts it.
  return <GoogleMap key={props.isDark ? 'dark' : 'light'} {...props} />;
}

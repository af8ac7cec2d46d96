import {Image, StyleSheet, View} from 'react-native';

import type {DirectionViewProps, MapViewProps, RemoteImageProps} from '@/shared/services/components';

export function FakeMapView({storeMarker, courierMarker, courierPosition}: MapViewProps) {
  return (
    <View testID="map-view" style={StyleSheet.absoluteFill}>
      {storeMarker}
      {courierPosition && courierMarker}
    </View>
  );
}

export function FakeRemoteImage({url, sessionToken, contentFit, ...imageProps}: RemoteImageProps) {
  const source = {uri: url, headers: {Authorization: `Bearer ${sessionToken}`}};
  return <Image accessible source={source} resizeMode={contentFit} {...imageProps} />;
}

export function FakeDirectionView({direction, children}: DirectionViewProps) {
  return (
    <View testID="direction-view" style={[StyleSheet.absoluteFill, {direction}]}>
      {children}
    </View>
  );
}

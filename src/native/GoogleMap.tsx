import {useEffect, useRef, useState} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import NativeMap, {Marker, Polyline, PROVIDER_GOOGLE, type LatLng} from 'react-native-maps';

import type {Position} from '@/shared/api/generated';
import type {MapViewProps} from '@/shared/services/components';
import {MAP_LINE, MAP_PADDING} from '@/shared/ui/PlainMap';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const STREET_ZOOM_LEVEL = 16;
const METERS_PER_DEGREE = 111_000;
const IOS_LINE_SEGMENT_COUNT = 40;

export function GoogleMap({
  storePosition,
  courierPosition,
  storeMarker,
  courierMarker,
  lineColor,
  isDark,
}: MapViewProps) {
  const mapRef = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const store = convertToLatLng(storePosition);
  const courier = courierPosition && convertToLatLng(courierPosition);

  useEffect(() => {
    // Android throws when it fits coordinates into a map that has no size yet.
    if (isReady && hasLayout) {
      const coordinates = [storePosition, courierPosition ?? storePosition].map(convertToLatLng);
      mapRef.current?.fitToCoordinates(coordinates, {edgePadding: MAP_PADDING, animated: false});
    }
  }, [isReady, hasLayout, storePosition, courierPosition]);

  return (
    <View style={styles.container}>
      <NativeMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        initialCamera={{center: store, zoom: STREET_ZOOM_LEVEL, heading: 0, pitch: 0}}
        maxZoomLevel={STREET_ZOOM_LEVEL}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        onLayout={() => setHasLayout(true)}
        onMapReady={() => setIsReady(true)}>
        {courier && (
          <>
            <Polyline
              coordinates={[courier, store]}
              strokeColor={lineColor}
              strokeWidth={MAP_LINE.width}
              lineCap="round"
              lineDashPattern={getDashPattern(courier, store)}
            />
            <Marker coordinate={courier} anchor={CENTER_ANCHOR}>
              {courierMarker}
            </Marker>
          </>
        )}
        <Marker coordinate={store} anchor={CENTER_ANCHOR} zIndex={1}>
          {storeMarker}
        </Marker>
      </NativeMap>
    </View>
  );
}

function convertToLatLng({lat, lng}: Position): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Returns the dash and gap lengths, which Android reads as pixels and iOS as meters on the ground. */
function getDashPattern(from: LatLng, to: LatLng): number[] {
  if (Platform.OS === 'android') {
    return [1, PixelRatio.getPixelSizeForLayoutSize(MAP_LINE.dotSpacing - MAP_LINE.width)];
  }
  const lineLengthDegrees = Math.hypot(to.latitude - from.latitude, to.longitude - from.longitude);
  const segmentLengthM = Math.max(1, (lineLengthDegrees * METERS_PER_DEGREE) / IOS_LINE_SEGMENT_COUNT);
  return [segmentLengthM, segmentLengthM];
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  map: {flex: 1},
});

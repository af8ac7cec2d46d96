import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {Position} from '@/shared/api/generated';
import type {MapViewProps} from '@/shared/services/components';

/** The minimum distance from a marker's center to each edge. The bottom also clears the distance label. */
export const MAP_PADDING = {top: 32, right: 56, bottom: 68, left: 56};
export const MAP_LINE = {width: 4, dotSpacing: 9};

/** About 300 m. Closer positions are drawn at this scale, so the markers converge on arrival. */
const MIN_SPAN_DEGREES = 0.003;

interface Size {
  width: number;
  height: number;
}

/** An offset from the center of the view, in points. */
interface Point {
  x: number;
  y: number;
}

/** Draws the markers with north up on a transparent background, without map tiles. */
export function PlainMap({storePosition, courierPosition, storeMarker, courierMarker, lineColor}: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  const points = size && projectPositions(storePosition, courierPosition ?? storePosition, size);

  return (
    <View style={styles.map} onLayout={event => setSize(event.nativeEvent.layout)}>
      {points && courierPosition && (
        <>
          <DottedLine from={points.courier} to={points.store} color={lineColor} viewSize={size} />
          <CenteredMarker point={points.courier} marker={courierMarker} />
        </>
      )}
      {points && <CenteredMarker point={points.store} marker={storeMarker} />}
    </View>
  );
}

function DottedLine({from, to, color, viewSize}: {from: Point; to: Point; color: string; viewSize: Size}) {
  const {width, height} = viewSize;
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Path
        d={`M ${from.x} ${from.y} L ${to.x} ${to.y}`}
        stroke={color}
        strokeWidth={MAP_LINE.width}
        strokeLinecap="round"
        strokeDasharray={[0.1, MAP_LINE.dotSpacing]}
      />
    </Svg>
  );
}

// A transform, unlike `left`, is not mirrored in a right-to-left layout, so east stays on the right.
function CenteredMarker({point, marker}: {point: Point; marker: ReactElement}) {
  return (
    <View style={[styles.markerLayer, {transform: [{translateX: point.x}, {translateY: point.y}]}]}>{marker}</View>
  );
}

/** Centers both positions inside `MAP_PADDING` with an equirectangular projection, which is accurate at city scale. */
function projectPositions(store: Position, courier: Position, size: Size): {store: Point; courier: Point} {
  const width = size.width - MAP_PADDING.left - MAP_PADDING.right;
  const height = size.height - MAP_PADDING.top - MAP_PADDING.bottom;
  const center = {x: (MAP_PADDING.left - MAP_PADDING.right) / 2, y: (MAP_PADDING.top - MAP_PADDING.bottom) / 2};

  const degreesEast = (store.lng - courier.lng) * Math.cos((store.lat * Math.PI) / 180);
  const degreesNorth = store.lat - courier.lat;
  const pointsPerDegree = Math.min(
    width / Math.max(Math.abs(degreesEast), MIN_SPAN_DEGREES),
    height / Math.max(Math.abs(degreesNorth), MIN_SPAN_DEGREES),
  );
  const offset = {x: (degreesEast * pointsPerDegree) / 2, y: (-degreesNorth * pointsPerDegree) / 2};

  return {
    store: {x: center.x + offset.x, y: center.y + offset.y},
    courier: {x: center.x - offset.x, y: center.y - offset.y},
  };
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  markerLayer: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});

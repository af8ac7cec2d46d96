import {fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet, Text} from 'react-native';

import {MAP_PADDING, PlainMap} from './PlainMap';

const MAP_SIZE = {width: 358, height: 170};
const STORE_POSITION = {lat: 33.3, lng: 44.4};

async function renderMap(courierPosition) {
  await render(
    <PlainMap
      storePosition={STORE_POSITION}
      courierPosition={courierPosition}
      storeMarker={<Text>Store</Text>}
      courierMarker={<Text>Courier</Text>}
      lineColor="green"
    />,
  );
  await fireEvent(screen.root, 'layout', {nativeEvent: {layout: MAP_SIZE}});
}

function getMarkerCenter(markerText) {
  const [{translateX}, {translateY}] = StyleSheet.flatten(screen.getByText(markerText).parent.props.style).transform;
  return {x: MAP_SIZE.width / 2 + translateX, y: MAP_SIZE.height / 2 + translateY};
}

it('draws a courier in the southwest below and to the left of the store', async () => {
  await renderMap({lat: 33.29, lng: 44.38});

  expect(getMarkerCenter('Courier').x).toBeLessThan(getMarkerCenter('Store').x);
  expect(getMarkerCenter('Courier').y).toBeGreaterThan(getMarkerCenter('Store').y);
});

it('keeps distant markers inside the padding', async () => {
  await renderMap({lat: 30.5, lng: 44.4});

  expect(getMarkerCenter('Store').y).toBeCloseTo(MAP_PADDING.top);
  expect(getMarkerCenter('Courier').y).toBeCloseTo(MAP_SIZE.height - MAP_PADDING.bottom);
});

it('centers both markers when the courier is at the store', async () => {
  await renderMap(STORE_POSITION);

  expect(getMarkerCenter('Store').x).toBe(MAP_SIZE.width / 2);
  expect(getMarkerCenter('Courier')).toEqual(getMarkerCenter('Store'));
});

it("shows only the store when the courier's position is unknown", async () => {
  await renderMap(null);

  expect(screen.root).toHaveTextContent('Store');
});

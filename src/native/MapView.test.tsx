import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';

import {MapView} from './MapView';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');

  function MockMap({ref, ...props}) {
    useImperativeHandle(ref, () => ({fitToCoordinates: mockFitToCoordinates}));
    return <View testID="google-map" {...props} />;
  }

  return {__esModule: true, default: MockMap, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google'};
});

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 358, height: 170}}};
const MAP_PROPS = {
  storePosition: {lat: 33.31, lng: 44.42},
  courierPosition: {lat: 33.3, lng: 44.4},
  storeMarker: <Text>Store</Text>,
  courierMarker: <Text>Courier</Text>,
  lineColor: 'green',
  isDark: false,
};

describe('with a Maps key', () => {
  async function renderReadyMap(props) {
    await render(<MapView {...MAP_PROPS} {...props} />);
    await fireEvent(screen.getByTestId('google-map'), 'layout', LAYOUT_EVENT);
    await fireEvent(screen.getByTestId('google-map'), 'mapReady');
  }

  beforeEach(() => {
    Platform.OS = 'android';
    process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = 'key';
  });

  it('does not move the camera before the map has a size', async () => {
    await render(<MapView {...MAP_PROPS} />);

    await fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });

  it('keeps both markers in view when the courier moves', async () => {
    await renderReadyMap();

    await screen.rerender(<MapView {...MAP_PROPS} courierPosition={{lat: 33.2, lng: 44.3}} />);

    expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
      {latitude: 33.31, longitude: 44.42},
      {latitude: 33.2, longitude: 44.3},
    ]);
  });

  it("shows only the store when the courier's position is unknown", async () => {
    await renderReadyMap({courierPosition: null});

    expect(screen.root).toHaveTextContent('Store');
  });

  it('uses the dark map style in the dark theme', async () => {
    await renderReadyMap({isDark: true});

    expect(screen.getByTestId('google-map')).toHaveProp('userInterfaceStyle', 'dark');
  });
});

it('draws the markers without Google Maps when only the other platform has a key', async () => {
  Platform.OS = 'ios';
  process.env.EXPO_PUBLIC_IOS_MAPS_KEY = '';
  process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = 'key';

  await render(<MapView {...MAP_PROPS} />);
  await fireEvent(screen.root, 'layout', LAYOUT_EVENT);

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByText('Store')).toBeOnTheScreen();
});

import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {clearImageCache, RemoteImage} from './RemoteImage';

jest.mock('expo-image', () => {
  const {View} = jest.requireActual('react-native');
  return {Image: Object.assign(props => <View {...props} />, {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()})};
});

const PHOTO_URL = 'https://api.example.com/orders/1/proof';

async function renderImage({onError = jest.fn()} = {}) {
  await render(<RemoteImage url={PHOTO_URL} sessionToken="token" accessibilityLabel="Photo" onError={onError} />);
  return screen.getByLabelText('Photo');
}

it('sends the session token as a bearer header', async () => {
  const image = await renderImage();

  expect(image.props.source.headers).toEqual({Authorization: 'Bearer token'});
});

it('identifies the image by its URL in the cache and in recycled rows', async () => {
  const image = await renderImage();

  expect(image.props).toMatchObject({source: {cacheKey: PHOTO_URL}, recyclingKey: PHOTO_URL});
});

it('reports an image that fails to load', async () => {
  const onError = jest.fn();

  await fireEvent(await renderImage({onError}), 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});

it('clears both the memory cache and the disk cache', async () => {
  await clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

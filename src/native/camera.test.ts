import {launchCamera} from 'react-native-image-picker';

import {createCamera} from './camera';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));

const PHOTO_URI = 'file:///cache/photo.jpg';

beforeEach(() => {
  launchCamera.mockResolvedValue({assets: [{uri: PHOTO_URI}]});
});

it('returns the URI of the captured photo', async () => {
  expect(await createCamera().capturePhoto()).toEqual({status: 'captured', uri: PHOTO_URI});
});

it('limits the photo to 1280 px at quality 0.7', async () => {
  await createCamera().capturePhoto();

  expect(launchCamera.mock.lastCall[0]).toMatchObject({maxWidth: 1280, maxHeight: 1280, quality: 0.7});
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
  [{assets: []}, 'unavailable'],
  [{assets: [{}]}, 'unavailable'],
])('reports the response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await createCamera().capturePhoto()).toEqual({status});
});

it('opens one camera for two concurrent calls', async () => {
  const camera = createCamera();

  await Promise.all([camera.capturePhoto(), camera.capturePhoto()]);

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

it('opens the camera again for a retake', async () => {
  const camera = createCamera();

  await camera.capturePhoto();
  await camera.capturePhoto();

  expect(launchCamera).toHaveBeenCalledTimes(2);
});

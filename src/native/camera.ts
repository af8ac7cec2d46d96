import {launchCamera, type CameraOptions} from 'react-native-image-picker';

import type {Camera, CameraResult} from '@/shared/services/photos';

const LONG_EDGE_PX = 1280;

const CAMERA_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: LONG_EDGE_PX,
  maxHeight: LONG_EDGE_PX,
  quality: 0.7,
  presentationStyle: 'fullScreen',
};

export function createCamera(): Camera {
  // image-picker stores one callback, so a second launch would leave the first promise pending forever.
  let pendingResult: Promise<CameraResult> | null = null;

  return {
    capturePhoto() {
      pendingResult ??= requestCameraResult().finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
  };
}

async function requestCameraResult(): Promise<CameraResult> {
  // A failure resolves the promise, with an errorCode and no asset.
  const {didCancel, assets} = await launchCamera(CAMERA_OPTIONS);
  if (didCancel) {
    return {status: 'cancelled'};
  }
  const uri = assets?.[0]?.uri;
  return uri ? {status: 'captured', uri} : {status: 'unavailable'};
}

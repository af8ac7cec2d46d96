import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '@/shared/services/services';

export interface CapturedPhoto {
  cameraUri: string;
  fileName: string;
}

export type CameraProblem = 'denied' | 'unavailable';

/** Opens the camera on mount. `onAbandon` is called when the courier closes it without any photo. */
export function useCamera(onAbandon: () => void) {
  const {camera, permissions, appLifecycle, generateId} = useServices();
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);
  const [problem, setProblem] = useState<CameraProblem | null>(null);

  async function capturePhoto(): Promise<void> {
    const permission = await permissions.requestPermission('camera');
    if (permission !== 'granted') {
      setProblem(permission === 'unavailable' ? 'unavailable' : 'denied');
      return;
    }
    setProblem(null);

    const result = await camera.capturePhoto();
    if (result.status === 'captured') {
      setPhoto({cameraUri: result.uri, fileName: `${generateId()}.jpg`});
    } else if (result.status === 'unavailable') {
      setProblem('unavailable');
    } else if (!photo) {
      onAbandon();
    }
  }

  const openCamera = useEffectEvent(capturePhoto);
  useEffect(() => void openCamera(), []);

  // A check, not a request: Android's prompt also counts as leaving the foreground, so a request would loop.
  const resumeIfGranted = useEffectEvent(async () => {
    if (problem === 'denied' && (await permissions.checkPermission('camera')) === 'granted') {
      await capturePhoto();
    }
  });
  useEffect(() => appLifecycle.onForeground(() => void resumeIfGranted()), [appLifecycle]);

  return {photo, problem, capturePhoto: () => void capturePhoto()};
}

import type {Camera, CameraResult, PhotoFiles} from '@/shared/services/photos';

import {createFakeKeyValueStorage, type StorageBackend, type StorageFailureControls} from './storage';

type CameraStatus = CameraResult['status'];

interface FakeCamera extends Camera {
  setResultStatus(status: CameraStatus): void;
  getLaunchCount(): number;
}

interface FakePhotoFiles extends PhotoFiles, StorageFailureControls {
  getFileNames(): string[];
  setMoveDuration(durationMs: number): void;
}

function createTemporaryUri(launchCount: number): string {
  return `file:///cache/photo-${launchCount}.jpg`;
}

export function createFakeCamera(createPhotoUri = createTemporaryUri): FakeCamera {
  let status: CameraStatus = 'captured';
  let launchCount = 0;

  return {
    async capturePhoto() {
      launchCount += 1;
      return status === 'captured' ? {status, uri: createPhotoUri(launchCount)} : {status};
    },
    setResultStatus(nextStatus) {
      status = nextStatus;
    },
    getLaunchCount: () => launchCount,
  };
}

/** A file's content is the URI that the camera returned, so a test can tell which photo was uploaded. */
export function createFakePhotoFiles(backend: StorageBackend = new Map()): FakePhotoFiles {
  const storage = createFakeKeyValueStorage(backend);
  let moveDurationMs = 0;

  return {
    async moveFromCamera(temporaryUri, fileName) {
      if (moveDurationMs > 0) {
        await new Promise(resolve => setTimeout(resolve, moveDurationMs));
      }
      await storage.setItem(fileName, temporaryUri);
    },
    hasFile: async fileName => (await storage.getItem(fileName)) !== null,
    removeFile: fileName => storage.removeItem(fileName),
    getUri: fileName => backend.get(fileName) ?? `file:///documents/${fileName}`,
    async createUploadPart(fileName) {
      const content = await storage.getItem(fileName);
      if (content === null) {
        throw new Error(`Photo file ${fileName} does not exist`);
      }
      return new Blob([content], {type: 'image/jpeg'});
    },
    getFileNames: () => [...backend.keys()],
    setMoveDuration(durationMs) {
      moveDurationMs = durationMs;
    },
    setReadFailure: storage.setReadFailure,
    setWriteFailure: storage.setWriteFailure,
  };
}

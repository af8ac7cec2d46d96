import {DocumentDirectoryPath, exists, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';

import type {PhotoFiles} from '@/shared/services/photos';

// iOS changes DocumentDirectoryPath when the app is updated, so callers store file names instead of paths.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/proof`;

export function createPhotoFiles(): PhotoFiles {
  return {
    async moveFromCamera(temporaryUri, fileName) {
      await mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
      await moveFile(temporaryUri, getPath(fileName));
    },
    hasFile,
    async removeFile(fileName) {
      if (await hasFile(fileName)) {
        await unlink(getPath(fileName));
      }
    },
    getUri,
    createUploadPart(fileName) {
      const part = {uri: getUri(fileName), name: fileName, type: 'image/jpeg'};
      // React Native's FormData takes this descriptor where the generated client declares a Blob.
      return Promise.resolve(part as unknown as Blob);
    },
  };
}

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

function hasFile(fileName: string): Promise<boolean> {
  return exists(getPath(fileName));
}

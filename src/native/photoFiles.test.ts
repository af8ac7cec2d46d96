import {exists, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';

import {createPhotoFiles} from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const CAMERA_URI = 'file:///cache/capture.jpg';
const photoFiles = createPhotoFiles();

it('moves a photo from the cache to the documents directory', async () => {
  await photoFiles.moveFromCamera(CAMERA_URI, '1.jpg');

  expect(moveFile).toHaveBeenCalledWith(CAMERA_URI, '/documents/proof/1.jpg');
});

it('excludes the photo directory from backups', async () => {
  await photoFiles.moveFromCamera(CAMERA_URI, '1.jpg');

  expect(mkdir).toHaveBeenCalledWith('/documents/proof', {NSURLIsExcludedFromBackupKey: true});
});

it('rejects when the photo cannot be moved', async () => {
  moveFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(photoFiles.moveFromCamera(CAMERA_URI, '1.jpg')).rejects.toThrow('ENOSPC');
});

it('removes a file that exists', async () => {
  exists.mockResolvedValue(true);

  await photoFiles.removeFile('1.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/proof/1.jpg');
});

it('does not unlink a missing file, which would reject', async () => {
  exists.mockResolvedValue(false);

  await photoFiles.removeFile('1.jpg');

  expect(unlink).not.toHaveBeenCalled();
});

it('creates an upload part with a file URI, a name and the JPEG type', async () => {
  const part = await photoFiles.createUploadPart('1.jpg');

  expect(part).toEqual({uri: 'file:///documents/proof/1.jpg', name: '1.jpg', type: 'image/jpeg'});
});

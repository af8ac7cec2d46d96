import sharp from 'sharp';
import type {MediaGateway} from '../../gateways/media.js';
import {ApiError} from '../../http/errors.js';
import type {PhotoSize} from './schemas.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 64_000_000;
const MAX_LONG_EDGE_PX = 1280;
// Small enough that even pure noise encodes to less than 10 KB.
const THUMBNAIL_EDGE_PX = 144;

// Each upload is decoded once, so libvips's cache of operations would only hold memory.
sharp.cache(false);

export type Photo = Record<PhotoSize, Buffer>;

/** Decodes an upload, and encodes it upright and without metadata in both sizes. */
export async function processPhoto(upload: Buffer): Promise<Photo> {
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_photo', upload.length === 0 ? 'photo is missing or empty' : 'photo is not a JPEG');
  }

  // Some phone cameras write JPEGs that decode completely but with warnings, which sharp rejects by default.
  const image = sharp(upload, {autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS});
  try {
    const [full, thumbnail] = await Promise.all([
      image
        .clone()
        .resize(MAX_LONG_EDGE_PX, MAX_LONG_EDGE_PX, {fit: 'inside', withoutEnlargement: true})
        .jpeg({quality: 70})
        .toBuffer(),
      image.clone().resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX).jpeg({quality: 55, mozjpeg: true}).toBuffer(),
    ]);
    return {full, thumbnail};
  } catch (error) {
    throw new ApiError('invalid_photo', `photo cannot be decoded (${String(error)})`);
  }
}

export function createPhotoKey(orderId: string, now: Date): string {
  return `proof/${orderId}/${now.getTime()}.jpg`;
}

export async function writePhoto(media: MediaGateway, key: string, photo: Photo): Promise<void> {
  await Promise.all([media.write(key, photo.full), media.write(getThumbnailKey(key), photo.thumbnail)]);
}

export function readPhoto(media: MediaGateway, key: string, size: PhotoSize): Promise<Buffer> {
  return media.read(size === 'full' ? key : getThumbnailKey(key));
}

function getThumbnailKey(key: string): string {
  return key.replace(/\.jpg$/, '.thumbnail.jpg');
}

import {readdir} from 'node:fs/promises';
import sharp from 'sharp';
import {server} from './server.js';

/** Noise is the worst case for JPEG compression. */
export function createNoiseImage(width: number, height: number) {
  return sharp({
    create: {width, height, channels: 3, background: 'gray', noise: {type: 'gaussian', mean: 128, sigma: 120}},
  });
}

export const SAMPLE_JPEG = await createNoiseImage(64, 48).jpeg().toBuffer();

/** Returns the keys of the stored photos, either all or those of one order. */
export async function listPhotoKeys(orderId = '') {
  const paths = await readdir(server.context.config.MEDIA_DIRECTORY, {recursive: true});
  return paths.filter(path => path.endsWith('.jpg') && path.includes(orderId)).sort();
}

import {existsSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type {Context} from '../../src/context.js';
import {orders} from '../../src/db/schema/index.js';
import {processPhoto, writePhoto, type Photo} from '../../src/features/orders/photos.js';
import {pickRandom} from './orders.js';

const DOOR_COLORS = ['#5b7c8a', '#7d5140', '#4f7052', '#8a6d3f', '#5d5f78'];

/** Writes a drawing for each photo key that has no file: seeded orders, and a database that outlived its clone. */
export async function writeMissingPhotos({db, media, config}: Context): Promise<void> {
  const photos = await Promise.all(DOOR_COLORS.map(drawPhoto));
  for (const {key} of await db.select({key: orders.proofPhotoKey}).from(orders)) {
    if (key && !existsSync(path.join(config.MEDIA_DIRECTORY, key))) {
      await writePhoto(media, key, pickRandom(photos));
    }
  }
}

/** Draws a paper bag in front of a door. */
async function drawPhoto(doorColor: string): Promise<Photo> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="#d9cbb5"/>
      <rect y="300" width="300" height="100" fill="#a79b8a"/>
      <rect x="48" width="204" height="300" fill="${doorColor}"/>
      <rect x="73" y="18" width="154" height="104" rx="4" opacity="0.14"/>
      <rect x="73" y="150" width="154" height="126" rx="4" opacity="0.14"/>
      <circle cx="238" cy="138" r="6" fill="#e8c468"/>
      <ellipse cx="151" cy="330" rx="66" ry="9" opacity="0.2"/>
      <path d="M128 226c0-34 44-34 44 0" fill="none" stroke="#93622f" stroke-width="5"/>
      <path d="M104 224h92l9 106H95z" fill="#c9955a"/>
      <rect x="130" y="255" width="40" height="46" fill="#fbf6ec"/>
    </svg>`;
  return processPhoto(await sharp(Buffer.from(svg)).jpeg({quality: 95}).toBuffer());
}

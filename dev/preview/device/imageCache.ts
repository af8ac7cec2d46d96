import axios from 'axios';

import {httpAdapter} from './httpAdapter';

const objectUrls = new Map<string, string>();

/** Returns an object URL for the image at `url`, because an `<img>` element cannot send a bearer token. */
export async function loadImage(url: string, sessionToken: string): Promise<string> {
  const cachedUrl = objectUrls.get(url);
  if (cachedUrl) {
    return cachedUrl;
  }

  const response = await axios.get<Blob>(url, {
    adapter: httpAdapter,
    headers: {Authorization: `Bearer ${sessionToken}`},
    responseType: 'blob',
  });
  const objectUrl = URL.createObjectURL(response.data);
  objectUrls.set(url, objectUrl);
  return objectUrl;
}

export async function clearImageCache(): Promise<void> {
  objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
  objectUrls.clear();
}

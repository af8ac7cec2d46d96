import {access, constants, mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

export interface MediaGateway {
  /** Resolves once the content is on disk. */
  write(key: string, content: Buffer): Promise<void>;
  read(key: string): Promise<Buffer>;
}

export async function openMediaDirectory(directory: string): Promise<MediaGateway> {
  try {
    await mkdir(directory, {recursive: true});
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY ${directory} is not a writable directory`, {cause});
  }

  return {
    async write(key, content) {
      const filePath = path.join(directory, key);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, content, {flush: true});
    },
    read: key => readFile(path.join(directory, key)),
  };
}

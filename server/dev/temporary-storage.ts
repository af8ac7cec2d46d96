import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabaseIfMissing, dropDatabase, generateDatabaseUrl} from './databases.js';

interface TemporaryStorage {
  environment: {DATABASE_URL: string; MEDIA_DIRECTORY: string};
  remove(): Promise<void>;
}

/** Creates an empty database and an empty media directory, both with unique names. */
export async function createTemporaryStorage(namePrefix: string): Promise<TemporaryStorage> {
  const databaseUrl = generateDatabaseUrl(namePrefix);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), `${namePrefix}_`));
  return {
    environment: {DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory},
    async remove() {
      await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, {recursive: true, force: true})]);
    },
  };
}

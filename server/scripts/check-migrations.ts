import {readdir, readFile} from 'node:fs/promises';
import {generateDrizzleJson, generateMigration} from 'drizzle-kit/api';
import * as schema from '../src/db/schema/index.js';

const snapshotDirectory = new URL('../migrations/meta/', import.meta.url);
const fileNames = await readdir(snapshotDirectory);
const latestFileName = fileNames.sort().findLast(fileName => fileName.endsWith('_snapshot.json')) ?? '';
const latestSnapshot: unknown = JSON.parse(await readFile(new URL(latestFileName, snapshotDirectory), 'utf8'));

const schemaSnapshot: unknown = generateDrizzleJson(schema, undefined, undefined, 'snake_case');
const missingStatements = await generateMigration(latestSnapshot, schemaSnapshot);

if (missingStatements.length > 0) {
  console.error(
    ['The migrations lack these statements. Run `npm run generate:migration`.', ...missingStatements].join('\n'),
  );
  process.exitCode = 1;
}

import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {format, resolveConfig} from 'prettier';
import {createOpenApiDocument} from '../src/http/openapi.js';
import {routes} from '../src/routes.js';

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
const filepath = fileURLToPath(new URL('../openapi.json', import.meta.url));
const document = JSON.stringify(createOpenApiDocument(routes));
const expectedText = await format(document, {...(await resolveConfig(filepath)), filepath});

if (!options.check) {
  await writeFile(filepath, expectedText);
} else if ((await readFile(filepath, 'utf8')) !== expectedText) {
  console.error('openapi.json differs from the route definitions. Run `npm run generate:openapi`.');
  process.exitCode = 1;
}

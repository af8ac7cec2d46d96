// Compiles the release JavaScript of both platforms to Hermes bytecode, and checks its contents and size.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const MAX_BYTECODE_MB = 6;
// Gradle and Xcode build the bundles that ship, so these need no real address.
const EXAMPLE_API_URL = 'https://api.wardiya.example';

function compileBundle(platform) {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${bytecodePath}.map`;
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--bytecode',
      `--bundle-output=${bytecodePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {EXPO_PUBLIC_API_URL: EXAMPLE_API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env},
      stdio: 'inherit',
    },
  );
  return {bytecodePath, sourceMapPath};
}

function assertNoDevModules(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Each source is a path from the project directory.
  const devModules = sources.filter(source => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function checkBytecodeSize(bytecodePath) {
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  const summary = `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMb.toFixed(2)} MB`;
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(`${summary} exceeds the limit of ${MAX_BYTECODE_MB} MB`);
  }
  console.log(summary);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const {bytecodePath, sourceMapPath} = compileBundle(platform);
  assertNoDevModules(sourceMapPath);
  checkBytecodeSize(bytecodePath);
}

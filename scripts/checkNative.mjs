// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

function runScript(scriptPath, args) {
  return execFileSync(process.execPath, [scriptPath, ...args], {cwd: PROJECT_DIRECTORY, encoding: 'utf8'});
}

function verifyAutolinking() {
  const {duplicates} = JSON.parse(runScript('node_modules/expo/bin/autolinking', ['verify', '--json']));
  if (duplicates.length > 0) {
    throw new Error(`Native modules are installed more than once: ${duplicates.map(({name}) => name).join(', ')}`);
  }
  console.log('Autolinking found one version of each native module.');
}

function runCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wardiya-codegen-'));
  try {
    runScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
      `--path=${PROJECT_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
  console.log('Codegen succeeded for Android and iOS.');
}

verifyAutolinking();
runCodegen();

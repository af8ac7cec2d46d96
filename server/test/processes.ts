import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect, onTestFinished} from 'vitest';
import {DEV_ENVIRONMENT} from '../dev/config.js';
import {WEBHOOK_SECRET} from './http-receiver.js';
import {server} from './server.js';

const STARTUP_TIMEOUT_MS = 50_000;

/** Returns a valid environment that uses the test server's database, and `gatewayUrl` for SMS and webhooks. */
export function createProductionEnvironment(gatewayUrl: string) {
  return {
    ...DEV_ENVIRONMENT,
    ...server.environment,
    PORT: '0',
    LOG_LEVEL: 'info',
    SMS_GATEWAY_URL: gatewayUrl,
    MANAGEMENT_WEBHOOK_URL: gatewayUrl,
    MANAGEMENT_WEBHOOK_SECRET: WEBHOOK_SECRET,
  };
}

/** Runs an entry point, for the current test, with `environment` as its only variables. */
export function spawnEntryPoint(filePath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', filePath], {env: environment});
  const exitCode = once(child, 'close').then(([code]) => code);
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));

  async function terminateProcess() {
    child.kill('SIGTERM');
    await exitCode;
  }
  onTestFinished(terminateProcess);

  /** Returns the first capture group once `pattern` matches the standard output. */
  async function waitForOutput(pattern: RegExp) {
    await expect.poll(() => output.stdout, {timeout: STARTUP_TIMEOUT_MS}).toMatch(pattern);
    return output.stdout.match(pattern)[1];
  }

  return {output, exitCode, terminateProcess, waitForOutput};
}

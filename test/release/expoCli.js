import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const PRELOAD_PATH = fileURLToPath(new URL('disableLanProbe.cjs', import.meta.url));

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client');

export const RELEASE_ENVIRONMENT = {
  KAKOU_SERVER_URL: 'https://content.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
};

export function createTemporaryDirectory() {
  return mkdtemp(path.join(tmpdir(), 'kakou-release-'));
}

/** Runs Expo's CLI offline and resolves to its stdout. `environment` overrides the defaults. */
export async function runExpo(args, { projectDirectory = CLIENT_DIRECTORY, environment } = {}) {
  const nodeArgs = ['--require', PRELOAD_PATH, EXPO_CLI_PATH, ...args];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArgs, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
      ...RELEASE_ENVIRONMENT,
      ...environment,
    },
  });
  return stdout;
}

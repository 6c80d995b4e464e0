import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './expoCli.js';

const PLATFORMS = ['ios', 'android'];
const EXPORT_TIMEOUT_MS = 900_000;

let outputDirectory;

async function readOutputJson(filePath) {
  return JSON.parse(await readFile(path.join(outputDirectory, filePath), 'utf8'));
}

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(PLATFORMS)('the production %s bundle', (platform) => {
  // Paths from the repository root, with a leading slash.
  let sources;

  beforeAll(async () => {
    const { fileMetadata } = await readOutputJson('metadata.json');
    ({ sources } = await readOutputJson(`${fileMetadata[platform].bundle}.map`));
  });

  test('contains the app and the device services', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['/client/index.js', '/client/src/services/createDeviceServices.js']),
    );
  });

  test('contains no source from dev/, test/ or server/', () => {
    expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
  });

  test('does not contain react-native-web', () => {
    expect(sources.filter((source) => source.includes('/react-native-web/'))).toEqual([]);
  });
});

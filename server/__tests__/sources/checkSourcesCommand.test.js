import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getHawaiiDate, shiftDate } from '@kakou/core';
import Papa from 'papaparse';
import { buildCoupon, buildPlace } from '../../../test/builders/index.js';
import { buildRssFeed, startSite, stopSites } from './testSites.js';

const CLI_PATH = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

let workingDirectory;
let site;

function writeSheet(name, rows) {
  return writeFile(join(workingDirectory, 'sheets', `${name}.csv`), Papa.unparse(rows));
}

async function readSheetFiles() {
  const directory = join(workingDirectory, 'sheets');
  const fileNames = await readdir(directory);
  return Promise.all(fileNames.map((fileName) => readFile(join(directory, fileName), 'utf8')));
}

async function runCommand(...options) {
  const commandArguments = [CLI_PATH, 'check-sources', 'sheets', ...options];
  const { stdout } = await promisify(execFile)(process.execPath, commandArguments, {
    cwd: workingDirectory,
  });
  return stdout;
}

beforeEach(async () => {
  workingDirectory = await mkdtemp(join(tmpdir(), 'kakou-sources-'));
  site = await startSite({ '/feed': buildRssFeed() });
  await mkdir(join(workingDirectory, 'sheets'));
  await writeSheet('places', [buildPlace({ verifiedOn: '2020-01-01' })]);
  await writeSheet('feeds', [{ name: 'Island news', url: `${site.url}/feed` }]);
});

afterEach(async () => {
  stopSites();
  await rm(workingDirectory, { recursive: true });
});

test('reports a feed entry that appeared since the previous run', async () => {
  await runCommand();
  site.routes['/feed'] = buildRssFeed('<title>Road reopens</title>');

  expect(await runCommand()).toContain('+ Road reopens');
});

test('reports expiring coupons and overdue places from the sheets', async () => {
  const expiresOn = shiftDate(getHawaiiDate(new Date()), 20);
  await writeSheet('coupons', [buildCoupon({ expiresOn, percentOff: 10 })]);

  const output = await runCommand('--coupon-days', '30');

  expect(output).toContain(`${expiresOn} Reef Cruise: Book direct and save (coupon-1)`);
  expect(output).toContain('2020-01-01 Reef Cruise (place-1)');
});

test('prints the report as JSON with --json', async () => {
  expect(JSON.parse(await runCommand('--json'))).toMatchObject({ feedCount: 1, failures: [] });
});

test('leaves the sheets directory unchanged', async () => {
  const expectedFiles = await readSheetFiles();

  await runCommand();

  expect(await readSheetFiles()).toEqual(expectedFiles);
});

test('creates the directory of --state-file', async () => {
  await runCommand('--state-file', 'state/sources.json');

  expect(await readdir(join(workingDirectory, 'state'))).toEqual(['sources.json']);
});

test('writes no state file with --dry-run', async () => {
  await runCommand('--dry-run');

  expect(await readdir(workingDirectory)).toEqual(['sheets']);
});

test('refuses to overwrite a file that is not a state file', async () => {
  const expectedFiles = await readSheetFiles();

  await expect(runCommand('--state-file', 'sheets/places.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Cannot read the state file sheets/places.csv'),
  });
  expect(await readSheetFiles()).toEqual(expectedFiles);
});

test('rejects an option value that is out of range', async () => {
  await expect(runCommand('--concurrency', '0')).rejects.toMatchObject({
    stderr: expect.stringContaining('Expected an integer from 1 to 32'),
  });
});

import { appendFile, cp } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../release/expoCli.js';
import { waitForVersion } from '../support/api.js';
import { createTestDatabase } from '../support/database.js';
import { startServerProcess } from '../support/processes.js';
import { publishPath } from '../support/sheets.js';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../support/temporaryDirectory.js';
import { expect, test } from './fixtures.js';

let database;
let server;

test.beforeEach(async ({ page }) => {
  database = await createTestDatabase();
  server = await startServerProcess({ databaseUrl: database.url });
  // The server sends no CORS headers, since phones need none; Playwright adds them to its answers.
  await page.route(`${server.url}/**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { 'access-control-allow-origin': '*' } });
  });
});

test.afterEach(async () => {
  await server?.stop();
  await database?.drop();
  await removeTemporaryDirectories();
});

test('the app shows a change that the curator publishes', async ({ app, page }) => {
  const sheetDirectory = await createTemporaryDirectory();
  await cp(path.join(ROOT_DIRECTORY, 'content'), sheetDirectory, { recursive: true });
  await publishPath(sheetDirectory, database.url);
  await waitForVersion(server.url, 1);
  await app.loadApp(server.url);
  await app.pressButton('Start exploring');
  await app.pressButton(/^Island tips/);
  await expect(app.getControl('heading', 'Ocean safety')).toBeVisible();

  await appendFile(
    path.join(sheetDirectory, 'tips.csv'),
    'rain,Weather,Pack a shell,Showers pass quickly.\n',
  );
  await publishPath(sheetDirectory, database.url);
  await waitForVersion(server.url, 2);
  await page.reload();
  await app.pressButton(/^Island tips/);

  await expect(app.getText('Showers pass quickly.')).toBeVisible();
});

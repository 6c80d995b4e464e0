import { expect, test } from './fixtures.js';

test('the preview starts once an earlier page releases the database files', async ({
  app,
  page,
}) => {
  await app.launchApp();
  const nextPage = await page.context().newPage();
  await nextPage.goto(page.url(), { waitUntil: 'load' });
  await nextPage.waitForTimeout(1500);

  await page.close();

  await expect(nextPage.getByText(/^Guide updated/)).toBeVisible();
});

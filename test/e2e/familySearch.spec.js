import { expect, test } from './fixtures.js';
import { FAVORITES } from './scenes/visitors.js';

test('a new family finds what all of them can do and its price, and keeps it after a restart', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Family Search');
  await app.addPerson({ Nickname: 'Mom', Age: '38' });
  await app.addPerson({ Nickname: 'Kai', Age: '5' });
  await app.addPerson({ Nickname: 'Tūtū', Age: '72', choices: [/^Wheelchair/] });
  await app.pressButton('Next: dates');
  await app.pickDate('Start date', '2027-12-27');
  await app.pickDate('End date', '2028-01-02');
  await app.pressButton('See results');

  await expect(app.getText('3 people · Dec 27 – Jan 2')).toBeVisible();
  await app.getControl('radio', 'Free').click();
  await expect(app.getControl('button', /^Spouting Horn/)).toBeVisible();
  await app.getControl('radio', 'Hikes').click();
  await expect(app.getText('Kalalau Trail')).toBeHidden();

  await page.reload();
  await app.openPlace('Kalalau Trail');
  await expect(app.getText('Kai is 5. The minimum age is 12.')).toBeVisible();
  await expect(app.getText('Tūtū uses a wheelchair.')).toBeVisible();

  await app.returnToTabs();
  await app.openPlace('Oceanfront lūʻau');
  await app.pressButton(/^Compare all/);
  // Torchlight Lūʻau: 2 × $165 + $45.
  await expect(app.getText('$375.00 for 3')).toBeVisible();
});

test('a swipe removes a saved place, and Undo brings back its note', async ({ app }) => {
  await app.launchApp({ favorites: FAVORITES });
  await app.openTab('Saved');

  await app.swipeLeft(app.getText('Old Mill Noodle House'));
  await expect(app.getText('bring cash')).toBeHidden();
  await app.pressButton('Undo');

  await expect(app.getText('bring cash')).toBeVisible();
});

test('a restart while the server is down opens the stored guide', async ({ app, page }) => {
  await app.launchApp();
  await app.setServerSwitches({ failure: 'refuse' });

  await page.reload();
  await app.openTab('Food');

  await expect(app.getText('Offline – data from Dec 18, 2027')).toBeVisible();
  await expect(app.getText(/^\d+ places to eat$/)).toBeVisible();
});

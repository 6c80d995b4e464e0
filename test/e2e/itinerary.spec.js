import { expect, test } from './fixtures.js';

async function addStop(app, placeName, { operator, day, excludedNames = [] }) {
  await app.openPlace(placeName);
  await app.pressButton('Add to trip');
  if (operator) await app.getControl('radio', new RegExp(`^${operator}`)).click();
  for (const name of excludedNames) await app.getControl('checkbox', `${name} is going`).uncheck();
  await app.getControl('radio', day).click();
  await app.pressButton(/^Add to (Dec|Jan)/);
  await app.getText(/^Added to/).waitFor();
  await app.returnToTabs();
}

test('six people plan a week offline, with one tour for three of them', async ({ app }) => {
  await app.launchApp();
  await app.setOffline();

  await app.pressButton('Family Search');
  await app.addPerson({ Nickname: 'Tūtū', Age: '72', choices: [/^Wheelchair/] });
  await app.addPerson({ Nickname: 'Mom', Age: '34', isPregnant: true });
  await app.addPerson({
    Nickname: 'Dad',
    Age: '41',
    'Weight in lb': '260',
    choices: ['ft/in and lb'],
  });
  await app.addPerson({ Nickname: 'Lani', Age: '15' });
  await app.addPerson({ Nickname: 'Kai', Age: '5' });
  await app.addPerson({ Nickname: 'Pua', Age: '0' });
  await app.pressButton('Next: dates');
  await app.pickDate('Start date', '2027-12-27');
  await app.pickDate('End date', '2028-01-02');
  await app.pressButton('See results');
  await app.pressButton('Close');

  await addStop(app, 'Oceanfront lūʻau', { operator: 'Torchlight', day: 'Mon, Dec 27' });
  await addStop(app, 'Waimea Canyon Lookout', { day: 'Mon, Dec 27' });
  await addStop(app, 'Nā Pali snorkel sail', {
    operator: 'Koa Wind',
    day: 'Wed, Dec 29',
    excludedNames: ['Tūtū', 'Mom', 'Pua'],
  });
  await addStop(app, 'Spouting Horn', { day: 'Sat, Jan 1' });
  await app.pressButton(/^Itinerary/);

  // Lūʻau: 3 × $165 + $115 + $45 = $655. Canyon: 5 × $5 + $10 for the car = $35.
  await expect(app.getText('2 stops · Day total $690.00')).toBeVisible();
  // Sail: (2 × $189 + $119) less 10% = $447.30.
  await app.openTab(/^Wednesday, December 29/);
  await expect(app.getText('1 stop · Day total $447.30')).toBeVisible();
  await expect(app.getText('$1,137.30')).toBeVisible();
});

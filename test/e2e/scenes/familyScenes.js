import { buildMember } from '../../builders/index.js';
import { FAMILY, LARGE_FAMILY } from './visitors.js';

async function openGroup(app, visitorData) {
  await app.launchApp(visitorData);
  await app.pressButton('Family Search');
}

async function openResults(app, visitorData) {
  await app.launchApp(visitorData);
  await app.pressButton('See what fits');
}

async function openTripDates(app, startDate, endDate) {
  await app.launchApp();
  await app.pressButton('Add trip dates');
  await app.pickDate('Start date', startDate);
  await app.pickDate('End date', endDate);
}

export const FAMILY_SCENES = {
  'family-empty': (app) => openGroup(app),
  'family-group': (app) => openGroup(app, FAMILY),
  'family-large-group': (app) => openGroup(app, LARGE_FAMILY),
  async 'member-form'(app) {
    await openGroup(app, FAMILY);
    await app.pressButton(/^Dad/);
    await app.getControl('radio', 'ft/in and lb').click();
  },
  async 'member-form-end'(app) {
    await openGroup(app, FAMILY);
    await app.pressButton(/^Dad/);
    await app.scrollToText('Remove from group');
  },
  async 'member-form-errors'(app) {
    await openGroup(app);
    await app.pressButton('Add a person');
    await app.fillField('Height in cm', '1.8');
    await app.pressButton('Save person');
  },
  async 'family-dates'(app) {
    await openGroup(app, FAMILY);
    await app.pressButton('Next: dates');
  },
  'family-results': (app) => openResults(app, FAMILY),
  async 'family-results-left-out'(app) {
    await openResults(app, LARGE_FAMILY);
    await app.getControl('checkbox', 'Pua is going').click();
  },
  async 'family-results-ruled-out'(app) {
    await openResults(app, LARGE_FAMILY);
    await app.pressButton('What’s ruled out');
  },
  async 'family-results-none'(app) {
    await app.overrideCatalog(({ restrictions }) => ({
      restrictions: restrictions.map((row) => ({ ...row, minAge: row.minAge || 1 })),
    }));
    await openResults(app, {
      members: [buildMember(), buildMember({ id: 'pua', nickname: 'Pua', ageYears: 0 })],
    });
  },
  async 'almost-fits'(app) {
    await openResults(app, FAMILY);
    await app.pressButton(/^Almost fits/);
  },
  async 'trip-dates-empty'(app) {
    await app.launchApp();
    await app.pressButton('Add trip dates');
    await app.pressButton(/^Start date/);
  },
  'trip-dates-error': (app) => openTripDates(app, '2027-12-27', '2027-12-24'),
  'trip-dates-past': (app) => openTripDates(app, '2027-06-01', '2027-06-07'),
};

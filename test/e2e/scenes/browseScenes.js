import { parseCatalog } from '@kakou/core';
import { buildCatalog } from '../../builders/index.js';
import { CHANGED_STOPS, FAMILY, FAVORITES, LARGE_FAMILY } from './visitors.js';

async function openHomeAt(app, text) {
  await app.launchApp(FAMILY);
  await app.scrollToText(text);
}

async function openTab(app, name, visitorData) {
  await app.launchApp(visitorData);
  await app.openTab(name);
}

async function startFirstDownload(app, switches) {
  await app.setServerSwitches(switches);
  await app.loadApp();
  await app.pressButton('Start exploring');
}

async function searchGuide(app, query) {
  await app.launchApp();
  await app.searchGuide(query);
}

export const BROWSE_SCENES = {
  'home-new-visitor': (app) => app.launchApp(),
  home: (app) => app.launchApp(FAMILY),
  'home-free-places': (app) => openHomeAt(app, 'Free, and fits everyone'),
  'home-regions': (app) => openHomeAt(app, 'Canyon & Kōkeʻe'),
  'home-end': (app) => openHomeAt(app, 'Good to know'),
  async 'home-offline-with-changes'(app) {
    await app.launchApp({ ...LARGE_FAMILY, stops: CHANGED_STOPS });
    await app.setOffline();
  },
  'first-download': (app) => startFirstDownload(app, { failure: 'stall' }),
  'first-download-failed': (app) => startFirstDownload(app, { failure: 'refuse' }),
  activities: (app) => openTab(app, 'Activities', FAMILY),
  async 'activities-near-me'(app) {
    await openTab(app, 'Activities');
    await app.getControl('radio', 'Beaches').click();
    await app.getControl('switch', 'Near me').click();
  },
  async 'activities-location-denied'(app) {
    await openTab(app, 'Activities');
    await app.page.evaluate(() => {
      window.kakouDev.services.location.getPosition = async () => ({ status: 'denied' });
    });
    await app.getControl('switch', 'Near me').click();
  },
  async 'activities-empty'(app) {
    await app.launchApp(LARGE_FAMILY);
    await app.pressButton(/^Canyon & Kōkeʻe:/);
    await app.getControl('radio', 'Beaches').click();
  },
  food: (app) => openTab(app, 'Food'),
  async 'food-empty'(app) {
    await openTab(app, 'Food');
    await app.getControl('checkbox', 'Shave ice').click();
    await app.getControl('checkbox', 'Price level 4 of 4').click();
  },
  deals: (app) => openTab(app, 'Deals', FAMILY),
  async 'deals-empty'(app) {
    await app.overrideCatalog(() => ({ coupons: [] }));
    await openTab(app, 'Deals');
  },
  async 'food-not-in-guide'(app) {
    await app.overrideCatalog(() => parseCatalog(buildCatalog()));
    await openTab(app, 'Food');
  },
  async 'tips-empty'(app) {
    await app.overrideCatalog(() => ({ tips: [] }));
    await app.launchApp();
    await app.pressButton(/^Island tips/);
  },
  'search-suggestions': (app) => searchGuide(app, ''),
  'search-results': (app) => searchGuide(app, 'kokee'),
  'search-no-match': (app) => searchGuide(app, 'ski lift'),
  'saved-empty': (app) => openTab(app, 'Saved'),
  saved: (app) => openTab(app, 'Saved', { favorites: FAVORITES }),
  async 'saved-swiping'(app) {
    await openTab(app, 'Saved', { favorites: FAVORITES });
    await app.swipeLeft(app.getText('Harbor Poke Counter'), { isReleased: false });
  },
  async 'saved-undo'(app) {
    await openTab(app, 'Saved', { favorites: FAVORITES });
    await app.swipeLeft(app.getText('Old Mill Noodle House'));
    await app.getText('Undo').waitFor();
  },
  async note(app) {
    await openTab(app, 'Saved', { favorites: FAVORITES });
    await app.pressButton('bring cash');
  },
  async 'note-too-long'(app) {
    await openTab(app, 'Saved', { favorites: FAVORITES });
    await app.pressButton('bring cash');
    await app.fillField('Note', 'Park behind the mill and bring cash. '.repeat(14));
  },
  async tips(app) {
    await app.launchApp();
    await app.pressButton(/^Island tips/);
  },
};

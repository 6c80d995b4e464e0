import { FAMILY, LARGE_FAMILY } from './visitors.js';

const SAIL = 'Nā Pali snorkel sail';
const RESTAURANT = 'Harbor Poke Counter';

async function openPlace(app, name, visitorData = FAMILY) {
  await app.launchApp(visitorData);
  await app.openPlace(name);
}

async function openPlaceAt(app, name, text) {
  await openPlace(app, name);
  await app.scrollToText(text);
}

async function openPrices(app, name, visitorData) {
  await openPlace(app, name, visitorData);
  await app.pressButton(/^Compare all/);
}

export const PLACE_SCENES = {
  'place-tour': (app) => openPlace(app, SAIL),
  'place-prices': (app) => openPlaceAt(app, SAIL, /^Koa Wind Charters$/),
  'place-videos': (app) => openPlaceAt(app, SAIL, /^Videos$/),
  async 'place-video-playing'(app) {
    await openPlace(app, SAIL);
    await app.pressButton(/Play from YouTube/);
  },
  async 'place-photos-unavailable'(app) {
    await app.page.route('**/photos/*', (route) => route.abort());
    await openPlace(app, SAIL);
  },
  'place-good-to-know': (app) => openPlaceAt(app, 'Waimea Canyon Lookout', /^State park fee$/),
  'place-hazard': (app) => openPlace(app, 'Kalalau Trail'),
  'place-free': (app) => openPlace(app, 'Lydgate Beach Park', {}),
  'place-many-failures': (app) => openPlace(app, 'Valley zipline course', LARGE_FAMILY),
  async 'place-long-name-closed'(app) {
    await app.launchApp(FAMILY);
    await app.searchGuide('plantation railway');
    await app.pressButton(/Temporarily closed/);
  },
  'place-food': (app) => openPlace(app, RESTAURANT),
  'place-hours': (app) => openPlaceAt(app, RESTAURANT, /^Thursday$/),
  async 'place-saved'(app) {
    await openPlace(app, RESTAURANT);
    await app.pressButton('Save');
  },
  async 'place-offline'(app) {
    await openPlace(app, SAIL);
    await app.setOffline();
    await app.getText(/^Offline/).waitFor();
    await app.pressButton('Book');
  },
  async 'place-no-longer-listed'(app) {
    await openPlace(app, SAIL);
    await app.overrideCatalog(({ places }) => ({
      places: places.map((place) =>
        place.name === SAIL ? { ...place, status: 'permanentlyClosed' } : place,
      ),
    }));
    await app.page.evaluate(() => window.kakouDev.controls['Server: bump the version']());
    await app.setOffline();
    await app.getText(/^Offline/).waitFor();
    await app.page.context().setOffline(false);
    await app.getText('No longer listed').waitFor();
  },
  'price-compare': (app) => openPrices(app, SAIL),
  async 'price-compare-best'(app) {
    await openPrices(app, SAIL);
    await app.scrollToText('Best for your group');
  },
  'price-compare-no-group': (app) => openPrices(app, 'Oceanfront lūʻau', {}),
  'price-compare-many-failures': (app) => openPrices(app, 'Valley zipline course', LARGE_FAMILY),
  'price-compare-large-total': (app) => openPrices(app, 'Island helicopter flight'),
  async directions(app) {
    await openPlace(app, 'Spouting Horn');
    await app.pressButton('Navigate');
  },
  async 'directions-offline-dirt-road'(app) {
    await openPlace(app, 'Polihale State Park');
    await app.setOffline();
    await app.pressButton('Navigate');
  },
};

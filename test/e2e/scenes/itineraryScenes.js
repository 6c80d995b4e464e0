import { CHANGED_STOPS, FAMILY, LARGE_FAMILY, STOPS } from './visitors.js';

async function openItinerary(app, visitorData) {
  await app.launchApp(visitorData);
  await app.pressButton(/^Itinerary/);
}

async function openStopForm(app, placeName, visitorData) {
  await app.launchApp(visitorData);
  await app.openPlace(placeName);
  await app.pressButton('Add to trip');
}

export const ITINERARY_SCENES = {
  'itinerary-no-dates': (app) => openItinerary(app),
  'itinerary-free-day': (app) => openItinerary(app, FAMILY),
  itinerary: (app) => openItinerary(app, { ...FAMILY, stops: STOPS }),
  'itinerary-changes': (app) => openItinerary(app, { ...FAMILY, stops: CHANGED_STOPS }),
  async 'itinerary-day-pass'(app) {
    await openStopForm(app, 'Waimea Canyon Lookout', FAMILY);
    await app.pressButton('Add to Dec 27');
    await app.getText(/^Added to/).waitFor();
    await app.returnToTabs();
    await app.openPlace('Kalalau Lookout');
    await app.pressButton('Add to trip');
    await app.getText('Included').waitFor();
    await app.pressButton('Add to Dec 27');
    await app.pressButton('View');
    await app.getText(/Paid at an earlier stop/).waitFor();
  },
  async 'itinerary-undo'(app) {
    await openItinerary(app, { ...FAMILY, stops: STOPS });
    await app.pressButton('Remove Harbor Poke Counter');
  },
  'add-to-trip-tour': (app) =>
    openStopForm(app, 'Nā Pali snorkel sail', { ...FAMILY, stops: STOPS }),
  'add-to-trip-split-group': (app) => openStopForm(app, 'Valley zipline course', LARGE_FAMILY),
  'add-to-trip-beach': (app) => openStopForm(app, 'Lydgate Beach Park', FAMILY),
  async 'move-stop'(app) {
    await openItinerary(app, { ...FAMILY, stops: STOPS });
    await app.pressButton('Move Harbor Poke Counter');
  },
};

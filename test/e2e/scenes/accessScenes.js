import { FAMILY, FAVORITES, STOPS } from './visitors.js';

async function buyPass(app, outcome) {
  await app.loadApp();
  await app.page.evaluate(
    (value) => window.kakouDev.services.billing.setBuyOutcome(value),
    outcome,
  );
  await app.pressButton(/^Buy 30-day pass/);
}

async function openMyData(app) {
  await app.launchApp({ ...FAMILY, favorites: FAVORITES, stops: STOPS });
  await app.pressButton(/^My Data/);
}

async function openWelcomeWithProduct(app, status) {
  await app.page.addInitScript((value) => {
    Object.defineProperty(window, 'kakouDev', {
      set: ({ services }) => services.billing.setProductStatus(value),
    });
  }, status);
  await app.loadApp();
}

export const ACCESS_SCENES = {
  'welcome-first-launch': (app) => app.loadApp(),
  'welcome-price-loading': (app) => openWelcomeWithProduct(app, 'unresponsive'),
  'welcome-price-unavailable': (app) => openWelcomeWithProduct(app, 'unavailable'),
  'welcome-buying': (app) => buyPass(app, 'unanswered'),
  'welcome-pending': (app) => buyPass(app, 'pending'),
  'welcome-store-error': (app) => buyPass(app, 'error'),
  async 'welcome-restored'(app) {
    await app.loadApp();
    await app.page.evaluate(() => window.kakouDev.services.billing.addPurchase());
    await app.pressButton('Restore purchase');
    await app.getText('Your pass is restored.').waitFor();
  },
  async 'welcome-nothing-to-restore'(app) {
    await app.loadApp();
    await app.pressButton('Restore purchase');
  },
  async 'welcome-expired'(app) {
    await app.loadApp();
    await app.page.evaluate(() => void window.kakouDev.controls['Trial: expire']());
    await app.getText('Your free trial has ended').waitFor();
  },
  'my-data': openMyData,
  async 'my-data-request-received'(app) {
    await openMyData(app);
    await app.pressButton('Request server-side deletion');
    await app.scrollToText('Request received');
  },
  async 'my-data-request-queued'(app) {
    await openMyData(app);
    await app.setOffline();
    await app.pressButton('Request server-side deletion');
    await app.scrollToText('Request queued');
  },
  async privacy(app) {
    await app.loadApp();
    await app.pressButton('Privacy');
  },
  async 'unexpected-error'(app) {
    await app.launchApp(FAMILY);
    await app.page.evaluate(() => {
      window.kakouDev.services.ids.createUuid = null;
    });
    await app.pressButton('Family Search');
    await app.pressButton('Add a person');
    await app.getText('Something went wrong').waitFor();
  },
};

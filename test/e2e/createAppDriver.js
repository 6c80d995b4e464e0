/** Returns the actions of a visitor, and of the developer's controls, on the preview in `page`. */
export function createAppDriver(page, serverUrl) {
  // Screens under the top one stay in the page, hidden.
  function getControl(role, name) {
    return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  function getText(text) {
    return page.getByText(text).filter({ visible: true }).last();
  }

  function pressButton(name) {
    return getControl('button', name).click();
  }

  function fillField(label, text) {
    return page.getByLabel(label, { exact: true }).fill(text);
  }

  async function loadApp(contentServerUrl = serverUrl) {
    await page.goto(`${serverUrl}/?server=${contentServerUrl}`);
    await getText('Kauaʻi, for all of you').waitFor();
  }

  async function searchGuide(query) {
    await pressButton('Search the guide');
    await getControl('searchbox', 'Search the guide').fill(query);
  }

  return {
    page,
    serverUrl,
    getControl,
    getText,
    pressButton,
    loadApp,
    searchGuide,
    openTab: (name) => getControl('tab', name).click(),
    fillField,
    scrollToText: (text) =>
      getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    setOffline: () => page.context().setOffline(true),
    setServerSwitches: (data) => page.request.put(`${serverUrl}/dev/switches`, { data }),

    /** From now on, the app downloads the catalog with the collections of `getOverrides(catalog)`. */
    overrideCatalog(getOverrides) {
      return page.route('**/catalog', async (route) => {
        const catalog = await (await route.fetch()).json();
        await route.fulfill({ json: { ...catalog, ...getOverrides(catalog) } });
      });
    },

    /** Opens Home with a downloaded catalog, after storing `{ members, trip, favorites, stops }`. */
    async launchApp(visitorData) {
      await loadApp();
      if (visitorData) {
        await page.evaluate((data) => window.kakouDev.storeVisitorData(data), visitorData);
        await page.reload();
      }
      await pressButton('Start exploring');
      await getText(/^Guide updated/).waitFor();
    },

    async returnToTabs() {
      const backButton = getControl('button', 'Back');
      while (await backButton.isVisible()) await backButton.click();
    },

    async openPlace(name) {
      await searchGuide(name);
      await page.getByRole('button', { name }).filter({ visible: true }).first().click();
      await getControl('heading', name).waitFor();
    },

    /** Fills the member form from step 1. `fields` maps field labels to text; `choices` are radios. */
    async addPerson({ choices = [], isPregnant = false, ...fields }) {
      await pressButton('Add a person');
      for (const choice of choices) await getControl('radio', choice).click();
      for (const [label, text] of Object.entries(fields)) await fillField(label, text);
      if (isPregnant) await getControl('switch', 'Pregnant').click();
      await pressButton('Save person');
    },

    async pickDate(label, date) {
      await pressButton(new RegExp(`^${label}:`));
      await page.getByLabel(`${label} picker`).fill(date);
      await pressButton('Done');
    },

    /** Swipes with touch events: a mouse drag would count as a press. */
    async swipeLeft(locator, { isReleased = true } = {}) {
      const { y, height } = await locator.boundingBox();
      const session = await page.context().newCDPSession(page);
      function sendTouch(type, x) {
        return session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: x ? [{ x, y: y + height / 2 }] : [],
        });
      }
      await sendTouch('touchStart', 300);
      for (let x = 290; x >= 160; x -= 10) await sendTouch('touchMove', x);
      if (isReleased) await sendTouch('touchEnd');
    },
  };
}

import { test } from './fixtures.js';
import { scaleText } from './scaleText.js';
import { SCENES } from './scenes/index.js';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;
const SIZES = { '390x844': { width: 390, height: 844 }, '320x568': { width: 320, height: 568 } };

for (const [sceneName, openScene] of Object.entries(SCENES)) {
  test(sceneName, async ({ app, page }) => {
    async function saveScreenshot(variantName) {
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${sceneName}.png` });
    }

    await openScene(app);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      for (const [sizeName, size] of Object.entries(SIZES)) {
        await page.setViewportSize(size);
        await saveScreenshot(`${sizeName}-${colorScheme}`);
      }
    }

    // Taller than a phone, to show what scrolls.
    await page.setViewportSize({ width: 320, height: 1400 });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scaleText(page, 2);
    await saveScreenshot('320-large-text');
  });
}

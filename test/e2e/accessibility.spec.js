import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures.js';
import { scaleText } from './scaleText.js';
import { SCENES } from './scenes/index.js';

const MIN_TARGET_SIZE = 44;
const LAYOUT_DELAY_MS = 350;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

// A system switch has the platform's size; the text beside it extends its target.
function listSmallTargets(page) {
  return page
    .locator(
      'button, [role=link], [role=tab], [role=radio], [role=checkbox], input:not([role=switch]), textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

/** Lists the texts that extend past the screen's side, outside a sideways scroller. */
function listOverflowingTexts(page) {
  return page
    .locator('[dir]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isInSidewaysScroller(element) {
        if (!element) return false;
        return (
          getComputedStyle(element).overflowX === 'auto' ||
          isInSidewaysScroller(element.parentElement)
        );
      }
      return elements
        .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
        .filter((element) => !isInSidewaysScroller(element))
        .map((element) => element.textContent);
    });
}

for (const [sceneName, openScene] of Object.entries(SCENES)) {
  test(`${sceneName} is accessible`, async ({ app, page }) => {
    await openScene(app);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const seriousViolations = await listSeriousViolations(page);
    const smallTargets = await listSmallTargets(page);

    await page.setViewportSize({ width: 320, height: 568 });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scaleText(page, 2);
    const overflowingTexts = await listOverflowingTexts(page);

    expect({ seriousViolations, smallTargets, overflowingTexts }).toEqual({
      seriousViolations: [],
      smallTargets: [],
      overflowingTexts: [],
    });
  });
}

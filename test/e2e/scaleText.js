/**
 * Imitates a phone's text size setting, which a browser lacks. Like a phone, it honors the
 * `allowFontScaling` and `maxFontSizeMultiplier` props, which it reads from React's tree.
 */
export function scaleText(page, scale) {
  return page.evaluate((requestedScale) => {
    function findTextProps(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      const props = {};
      // The components between this element and the element that contains it.
      for (
        let fiber = element[fiberKey]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        Object.assign(props, fiber.memoizedProps);
      }
      return props;
    }

    const measurements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      },
    );
    for (const { element, fontSize, lineHeight } of measurements) {
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = findTextProps(element);
      if (allowFontScaling === false) continue;
      const factor = Math.min(requestedScale, maxFontSizeMultiplier);
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, scale);
}

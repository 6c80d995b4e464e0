import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/styles/tokens';

extend([a11yPlugin]);

// WCAG 2.2 level AA, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACE_TEXT_COLORS = ['text', 'secondary', 'link', 'primary', 'warning', 'error', 'success'];

const TEXT_COLORS_BY_FILL = [
  ['background', SURFACE_TEXT_COLORS],
  ['card', SURFACE_TEXT_COLORS],
  ['subtle', ['secondary', 'primary', 'success']],
  ['tile', ['text', 'secondary']],
  ['floating', ['secondary']],
  ['floatingSelected', ['primary']],
  // A notice holds body text and a text button beside the color of its tone.
  ...Object.values(TONES).map(({ color, fill }) => [fill, [...new Set([color, 'text', 'link'])]]),
  ['header', ['onHeader', 'onHeaderSecondary', 'accent']],
  ['headerControl', ['onHeader']],
  ['onHeader', ['header']],
  ['onHeaderSecondary', ['onAccent']],
  ['accent', ['onAccent']],
  ['primary', ['onPrimary']],
  ['sea', ['secondary']],
];

const GRAPHIC_COLORS_BY_FILL = [
  ['background', ['inputBorder']],
  ['card', ['inputBorder', 'switchOn', 'star']],
  ['switchOn', ['onHeader']],
  ['inputBorder', ['onHeader']],
];

function listPairs(colorsByFill) {
  return colorsByFill.flatMap(([fill, colorNames]) => colorNames.map((color) => [color, fill]));
}

function calculateContrast(color, fill) {
  const invalidValues = [color, fill].filter((value) => !colord(value).isValid());
  if (invalidValues.length > 0) throw new Error(`Invalid color: ${invalidValues.map(String)}`);
  return colord(color).contrast(fill);
}

/** Returns the color of the translucent `overlay` on white, the brightest that a photo can be. */
function compositeOnWhite(overlay) {
  const { r, g, b, a: alpha } = colord(overlay).toRgb();
  const blendChannel = (channel) => channel * alpha + 255 * (1 - alpha);
  return { r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) };
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each(listPairs(TEXT_COLORS_BY_FILL))('%s text on %s meets AA', (color, fill) => {
    const contrast = calculateContrast(colors[color], colors[fill]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(GRAPHIC_COLORS_BY_FILL))('a %s graphic on %s meets AA', (color, fill) => {
    const contrast = calculateContrast(colors[color], colors[fill]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(colors.avatars)('an initial on the avatar color %s meets AA', (fill) => {
    expect(calculateContrast(colors.onAccent, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('text on the scrim meets AA over a white photo', () => {
    const contrast = calculateContrast(colors.onHeader, compositeOnWhite(colors.scrim));

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('both themes define the same colors', () => {
  expect(Object.keys(DARK_COLORS).sort()).toEqual(Object.keys(LIGHT_COLORS).sort());
});

import { isAdult, MEASUREMENT_FORMATS, parseTypedNumber, validateMember } from '@kakou/core';
import { buildMember } from '../../test/builders/index.js';

const { heightCm: heightFormats, weightKg: weightFormats } = MEASUREMENT_FORMATS;

function convertTexts(texts, fromFormat, toFormat) {
  return toFormat.formatTexts(fromFormat.parseTexts(texts));
}

describe('validateMember', () => {
  test.each([
    { nickname: 'K' },
    { nickname: '🌺'.repeat(30) },
    { ageYears: 0, heightCm: 40, weightKg: 2 },
    { ageYears: 110, heightCm: 230, weightKg: 300 },
    { heightCm: null, weightKg: null },
  ])('accepts %j', (fields) => {
    expect(validateMember(buildMember(fields))).toEqual({});
  });

  test.each([
    ['nickname', '  '],
    ['nickname', 'a'.repeat(31)],
    ['ageYears', -1],
    ['ageYears', 111],
    ['ageYears', 4.5],
    ['ageYears', null],
    ['heightCm', 39.99],
    ['heightCm', 230.01],
    ['heightCm', NaN],
    ['weightKg', 1.99],
    ['weightKg', 300.01],
    ['weightKg', NaN],
    ['mobility', 'any'],
  ])('rejects %s %p', (field, value) => {
    expect(Object.keys(validateMember(buildMember({ [field]: value })))).toEqual([field]);
  });

  test('words a range in the chosen units', () => {
    expect(validateMember(buildMember({ weightKg: 400 }), { weightKg: 'imperial' })).toEqual({
      weightKg: 'Enter a weight from 5 to 661 lb.',
    });
  });

  test.each([
    [['1', '4'], '5'],
    [['7', '6'], '661'],
  ])('accepts the stated imperial bounds %j and %s lb', (height, pounds) => {
    const heightCm = heightFormats.imperial.parseTexts(height);
    const weightKg = weightFormats.imperial.parseTexts([pounds]);

    expect(validateMember(buildMember({ heightCm, weightKg }))).toEqual({});
  });
});

test.each([
  [17, false],
  [18, true],
])('age %i is adult: %s', (ageYears, expected) => {
  expect(isAdult(buildMember({ ageYears }))).toBe(expected);
});

test.each([
  [' 70 ', 70],
  ['70.25', 70.25],
  ['70,5', 70.5],
  ['70.', 70],
  ['', null],
  ['1,000', NaN],
  ['-5', NaN],
  ['1e2', NaN],
  ['5 6', NaN],
])('the typed text %j reads as %p', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

describe('measurement formats', () => {
  test.each(['275', '276'])('%s lb is unchanged after switching units twice', (pounds) => {
    const { imperial, metric } = weightFormats;

    const metricTexts = convertTexts([pounds], imperial, metric);

    expect(convertTexts(metricTexts, metric, imperial)).toEqual([pounds]);
  });

  test.each([
    [['5', '6'], 167.64],
    [['4', ''], 121.92],
    [['', '48'], 121.92],
    [['', ''], null],
    [['5.6', ''], NaN],
    [['5', 'x'], NaN],
  ])('feet and inches %j are %p cm', (texts, expected) => {
    expect(heightFormats.imperial.parseTexts(texts)).toBe(expected);
  });

  test('a height just under six feet reads 6 ft 0 in, not 5 ft 12 in', () => {
    expect(heightFormats.imperial.formatTexts(182.87)).toEqual(['6', '0']);
  });

  test('a missing measurement shows as blank fields', () => {
    expect(heightFormats.imperial.formatTexts(null)).toEqual(['', '']);
    expect(weightFormats.imperial.formatTexts(null)).toEqual(['']);
    expect(weightFormats.metric.formatTexts(null)).toEqual(['']);
  });
});

import { formatJsonReport, formatTextReport } from '../../src/sources/formatReport.js';

const source = { url: 'https://example.com/tour', names: ['Reef Cruise'] };

function buildReport(overrides) {
  return {
    pageCount: 1,
    feedCount: 0,
    firstCheckCount: 0,
    changedPages: [],
    updatedFeeds: [],
    failures: [],
    expiringCoupons: [],
    overduePlaces: [],
    ...overrides,
  };
}

function buildReportWithDiff(diff, omittedLineCount = 0) {
  return buildReport({ changedPages: [{ ...source, diff, omittedLineCount }] });
}

test('says so when there is nothing to review', () => {
  expect(formatTextReport(buildReport())).toBe(
    'Nothing to review.\nPages: 1. Feeds: 0. Read for the first time: 0.',
  );
});

test('prints a diff under the place name and URL', () => {
  const lines = formatTextReport(buildReportWithDiff(['- $89', '+ $99'], 3)).split('\n');

  expect(lines.slice(0, 6)).toEqual([
    'Changed pages (1)',
    '  Reef Cruise',
    '    https://example.com/tour',
    '    - $89',
    '    + $99',
    '    Changed lines not shown: 3',
  ]);
});

test.each([
  ['dead', 'Dead links (1)'],
  ['unreadable', 'Could not be read (1)'],
  ['disallowed', 'Disallowed by robots.txt (1)'],
])('prints a failure of kind %s under "%s"', (kind, title) => {
  const report = buildReport({ failures: [{ ...source, kind, message: 'HTTP 404' }] });

  expect(formatTextReport(report).split('\n')[0]).toBe(title);
});

test('names ten never-verified places and counts the rest', () => {
  const overduePlaces = Array(12).fill({ id: 'reef', name: 'Reef Cruise', verifiedOn: null });

  expect(formatTextReport(buildReport({ overduePlaces }))).toContain('(reef)\n  and 2 more');
});

describe.each([
  ['text', formatTextReport],
  ['JSON', formatJsonReport],
])('the %s report', (_, formatReport) => {
  test.each([
    ['an escape sequence', '\u001b[2J', ''],
    ['a window title sequence', '\u001b]0;title\u0007', ''],
    ['a C1 control character', '\u0090', ' '],
    ['a carriage return', '\r', ' '],
    ['a line feed', '\n', ' '],
    ['a bidirectional override', '\u202e', ' '],
  ])('removes %s from fetched text', (_, controlText, replacement) => {
    const output = formatReport(buildReportWithDiff([`+ Kōkeʻe${controlText}closed`]));

    expect(output).toContain(`+ Kōkeʻe${replacement}closed`);
  });
});

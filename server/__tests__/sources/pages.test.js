import { buildPlace } from '../../../test/builders/index.js';
import {
  checkPageVersions,
  checkUrls,
  createChecker,
  respondWith,
  startSite,
  stopSites,
} from './testSites.js';

afterEach(stopSites);

async function getDiff(...versions) {
  const { changedPages } = await checkPageVersions(...versions);
  return changedPages.flatMap((page) => page.diff);
}

function buildParagraphs(prefix, count) {
  return Array.from({ length: count }, (_, index) => `<p>${prefix} ${index}</p>`).join('');
}

test('stores a page without reporting it on the first check', async () => {
  const report = await checkPageVersions('<p>Adults $89</p>');

  expect(report).toMatchObject({ pageCount: 1, firstCheckCount: 1, changedPages: [] });
});

test('reports only the sentence that changed', async () => {
  const diff = await getDiff(
    '<h1>Tours</h1><p>We sail daily. Adults pay $89. Bring a hat.</p>',
    '<h1>Tours</h1><p>We sail daily. Adults pay $99. Bring a hat.</p>',
  );

  expect(diff).toEqual(['- Adults pay $89.', '+ Adults pay $99.']);
});

test('reports a changed table cell with the rest of its row', async () => {
  const buildTable = (price) =>
    `<table><tr><th>Adult</th><td>$89</td></tr><tr><th>Child</th><td>${price}</td></tr></table>`;

  expect(await getDiff(buildTable('$40'), buildTable('$45'))).toEqual([
    '- Child $40',
    '+ Child $45',
  ]);
});

test('shows a change at the end of a very long sentence', async () => {
  const start = 'word '.repeat(320);

  expect(await getDiff(`${start} $89`, `${start} $99`)).toEqual(['- $89', '+ $99']);
});

test('reports a change once', async () => {
  expect(await getDiff('Open', 'Closed', 'Closed')).toEqual([]);
});

test('ignores changes to markup, scripts, styles, navigation and whitespace', async () => {
  const diff = await getDiff(
    '<nav>Home</nav><script>a=1</script><style>p{}</style><p>Open <a href="/a">daily</a></p>',
    '<nav>Shop</nav><script>a=2</script><p class="new">Open\n  <a href="/b"><b>daily</b></a></p>',
  );

  expect(diff).toEqual([]);
});

test('shortens the diff of a rewritten page to six removed and six added lines', async () => {
  const { changedPages } = await checkPageVersions(
    buildParagraphs('Old', 2000),
    buildParagraphs('New', 2000),
  );

  expect(changedPages[0].diff.map((line) => line[0]).join('')).toBe('------++++++');
  expect(changedPages[0].omittedLineCount).toBe(3988);
});

test('compares with the last successful check after a failure', async () => {
  expect(await getDiff('Open', respondWith(500), 'Closed')).toEqual(['- Open', '+ Closed']);
});

test('reports a changed PDF by its hash', async () => {
  const servePdf = (body) => respondWith(200, { 'content-type': 'application/pdf' }, body);

  const diff = await getDiff(servePdf('%PDF one'), servePdf('%PDF two'));

  expect(diff[1]).toMatch(/^\+ application\/pdf file with SHA-256 [0-9a-f]{64}$/);
});

test.each([
  ['the header', 'text/html; charset=iso-8859-1', Buffer.from('Café', 'latin1')],
  ['a meta element', 'text/html', Buffer.from('<meta charset="iso-8859-1">Café', 'latin1')],
  ['UTF-8 if the charset is unknown', 'text/html; charset=unknown', Buffer.from('Café')],
])('decodes a page by %s', async (_, contentType, body) => {
  expect(await getDiff('', respondWith(200, { 'content-type': contentType }, body))).toEqual([
    '+ Café',
  ]);
});

test('reads a page with very deeply nested elements', async () => {
  const report = await checkPageVersions(`<p>Open</p>${'<div>'.repeat(20_000)}`);

  expect(report).toMatchObject({ firstCheckCount: 1, failures: [] });
});

test('reports a page with over 50,000 elements as unreadable', async () => {
  const { failures } = await checkPageVersions('<div>'.repeat(50_001));

  expect(failures).toMatchObject([{ message: 'The HTML has more than 50000 elements' }]);
});

test('requests a page once when several places share it', async () => {
  const site = await startSite({ '/parks': 'Open' });

  await checkUrls([`${site.url}/parks#canyon`, `${site.url}/parks#beach`]);

  expect(site.requestedPaths).toEqual(['/robots.txt', '/parks']);
});

test('skips permanently closed places and places without a sourceUrl', async () => {
  const site = await startSite();
  const places = [buildPlace(), buildPlace({ status: 'permanentlyClosed', sourceUrl: site.url })];

  await createChecker({ places })();

  expect(site.requestedPaths).toEqual([]);
});

import { compile } from 'html-to-text';
import { calculateHash } from '../calculateHash.js';
import { decodeBody } from './decodeBody.js';
import { SourceError } from './SourceError.js';

const MAX_ELEMENT_COUNT = 50_000;
const START_TAG = /<[a-z]/gi;
const SKIPPED_ELEMENTS = ['nav', 'noscript', 'template', 'iframe', 'svg', 'img', 'hr'];
const BLOCK_ELEMENTS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'dt', 'dd', 'tr'];
const CELL_ELEMENTS = ['td', 'th'];
const SENTENCE_BOUNDARY = /(?<=[.!?]) (?=\p{Lu})/u;
const UP_TO_160_CHARACTERS = /\S.{0,159}(?= |$)|\S{160}/gu;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...SKIPPED_ELEMENTS.map((selector) => ({ selector, format: 'skip' })),
    ...BLOCK_ELEMENTS.map((selector) => ({ selector, format: 'block' })),
    ...CELL_ELEMENTS.map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
  ],
});

/** The parser is quadratic in nesting depth, so this throws SourceError above MAX_ELEMENT_COUNT. */
export function convertHtmlToText(html) {
  if (html.match(START_TAG)?.length > MAX_ELEMENT_COUNT) {
    throw new SourceError('unreadable', `The HTML has more than ${MAX_ELEMENT_COUNT} elements`);
  }
  return convertHtml(html);
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

// Short lines keep a diff short: one changed price does not print its whole paragraph.
function splitLines(text) {
  return text
    .split('\n')
    .flatMap((paragraph) => collapseWhitespace(paragraph).split(SENTENCE_BOUNDARY))
    .flatMap((sentence) => sentence.match(UP_TO_160_CHARACTERS) ?? []);
}

/** Returns the visible text of a response as lines. A binary file gives one line with its hash. */
export function extractLines(response) {
  const mediaType = response.contentType.split(';')[0].trim().toLowerCase();
  if (mediaType.includes('html')) return splitLines(convertHtmlToText(decodeBody(response)));
  if (mediaType.startsWith('text/')) return splitLines(decodeBody(response));
  return [`${mediaType} file with SHA-256 ${calculateHash(response.body)}`];
}

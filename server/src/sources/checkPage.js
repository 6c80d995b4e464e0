import { extractLines } from './extractText.js';
import { summarizeChanges } from './summarizeChanges.js';

/**
 * Compares a page with `previousLines`, which is undefined on the first check.
 * Returns `{ snapshot, change }`; `change` is null when there is nothing to report.
 */
export function checkPage(response, previousLines) {
  const lines = extractLines(response);
  const change = summarizeChanges(previousLines ?? lines, lines);
  return { snapshot: lines, change: change.diff.length > 0 ? change : null };
}

import { formatValue } from '../sheets/errors.js';
import { getRowKey } from './diffContent.js';

const CONTEXT_LENGTH = 20;
const QUALIFYING_FIELDS = ['offeringId', 'from', 'site', 'title', 'daysOfWeek'];

export function formatPublication({ version, diff, isPublished }) {
  if (!isPublished) return `No changes. Version ${version} remains the newest.`;
  return [...diff.map(formatSheetSummary), `Published version ${version}.`].join('\n');
}

export function formatDiff(diff) {
  return diff
    .flatMap((sheetDiff) => [
      formatSheetSummary(sheetDiff),
      ...sheetDiff.added.map((row) => `  + ${describeRow(row)}`),
      ...sheetDiff.removed.map((row) => `  - ${describeRow(row)}`),
      ...sheetDiff.changed.flatMap(describeChange),
    ])
    .join('\n');
}

function formatSheetSummary({ sheetName, added, removed, changed }) {
  if (added.length + removed.length + changed.length === 0) return `${sheetName}: rows reordered`;
  return `${sheetName}: ${added.length} added, ${removed.length} removed, ${changed.length} changed`;
}

function listFields(row) {
  return Object.keys(row).filter((field) => field !== 'updatedAt' && field !== 'thumbnailUrl');
}

function describeRow(row) {
  if (row.id) return `${row.id} (${row.name ?? row.providerName ?? row.title ?? row.description})`;
  return listFields(row)
    .filter((field) => row[field] !== null)
    .map((field) => `${field} ${formatValue(row[field])}`)
    .join(', ');
}

/** Rows without an id share a key, so the label adds the fields that tell them apart. */
function labelRow(row) {
  if (row.id) return row.id;
  const qualifiers = QUALIFYING_FIELDS.filter(
    (field) => row[field] && row[field] !== getRowKey(row),
  );
  const details = qualifiers.map((field) => `${field} ${formatValue(row[field])}`);
  return [getRowKey(row), ...details].join(', ');
}

function describeChange({ before, after }) {
  return listFields(after)
    .filter((field) => JSON.stringify(before[field] ?? null) !== JSON.stringify(after[field]))
    .map((field) => {
      const values = dropCommonPrefix(before[field] ?? null, after[field]).map(formatValue);
      return `  ~ ${labelRow(after)}: ${field} ${values.join(' → ')}`;
    });
}

/** Long values are cut for display, so start shortly before the first difference. */
function dropCommonPrefix(before, after) {
  if (typeof before !== 'string' || typeof after !== 'string') return [before, after];
  let prefixLength = 0;
  while (before[prefixLength] === after[prefixLength]) prefixLength += 1;
  if (prefixLength <= CONTEXT_LENGTH * 2) return [before, after];
  return [before, after].map((text) => `…${text.slice(prefixLength - CONTEXT_LENGTH)}`);
}

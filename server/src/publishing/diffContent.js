import { groupBy } from '../groupBy.js';
import { SHEET_NAMES } from '../sheets/sheetDefinitions.js';

/** A row without an id is identified by what it belongs to. */
export function getRowKey(row) {
  return row.id ?? row.placeId ?? row.offeringId ?? row.url;
}

/** Omits null fields: a version published before the schema gained a field does not have it. */
function serializeRow(row) {
  return JSON.stringify({ ...row, updatedAt: null }, (key, value) => value ?? undefined);
}

function getRows(content, sheetName) {
  return (sheetName === 'feeds' ? content?.feeds : content?.catalog[sheetName]) ?? [];
}

/**
 * Compares two `{ catalog, feeds }`; `previous` may be null. Returns one entry per sheet that
 * differs: `{ sheetName, previousCount, added, removed, changed: [{ before, after }] }`.
 * An entry whose three lists are empty differs only in the order of its rows.
 */
export function diffContent(previous, next) {
  return SHEET_NAMES.flatMap((sheetName) => {
    const [before, after] = [previous, next].map((content) =>
      getRows(content, sheetName).map((row) => ({ row, text: serializeRow(row) })),
    );
    const isUnchanged =
      before.length === after.length &&
      before.every(({ text }, index) => text === after[index].text);
    if (isUnchanged) return [];

    const changes = pairRows(subtractRows(before, after), subtractRows(after, before));
    return { sheetName, previousCount: before.length, ...changes };
  });
}

/** The rows of `entries` that have no identical row in `otherEntries`, counting duplicates. */
function subtractRows(entries, otherEntries) {
  const unmatched = groupBy(otherEntries, ({ text }) => text);
  return entries.filter(({ text }) => !unmatched.get(text)?.pop()).map(({ row }) => row);
}

/** An old and a new row with the same key are one edited row, not a removal and an addition. */
function pairRows(oldRows, newRows) {
  const oldRowsByKey = groupBy(oldRows, getRowKey);
  const added = [];
  const changed = [];
  for (const after of newRows) {
    const before = oldRowsByKey.get(getRowKey(after))?.shift();
    if (before) changed.push({ before, after });
    else added.push(after);
  }
  return { added, removed: [...oldRowsByKey.values()].flat(), changed };
}

/** Describes each sheet of `diff` that loses more than a tenth of its rows. */
export function listLargeRemovals(diff) {
  return diff
    .filter(({ removed, previousCount }) => removed.length * 10 > previousCount)
    .map(
      ({ sheetName, removed, previousCount }) =>
        `${sheetName}: removes ${removed.length} of ${previousCount} rows`,
    );
}

import { diffArrays } from 'diff';

const MAX_LINES_PER_SIGN = 6;
const MAX_EDIT_LENGTH = 1000;

// diffArrays is quadratic in the edit length, so a rewritten page counts as entirely replaced.
function listChangedParts(previousLines, lines) {
  const parts = diffArrays(previousLines, lines, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { removed: true, value: previousLines },
    { added: true, value: lines },
  ];
  return parts.filter((part) => part.added || part.removed);
}

/**
 * Returns `{ diff, omittedLineCount }`. `diff` holds the first removed ("- ") and added ("+ ")
 * lines in page order, and is empty when nothing changed.
 */
export function summarizeChanges(previousLines, lines) {
  const diff = [];
  const lineCounts = { '-': 0, '+': 0 };
  for (const part of listChangedParts(previousLines, lines)) {
    const sign = part.added ? '+' : '-';
    for (const line of part.value) {
      lineCounts[sign] += 1;
      if (lineCounts[sign] <= MAX_LINES_PER_SIGN) diff.push(`${sign} ${line}`);
    }
  }
  return { diff, omittedLineCount: lineCounts['-'] + lineCounts['+'] - diff.length };
}

const MAX_VALUE_LENGTH = 80;

/** A cell's value cannot be read with certainty. The message names the cause and the fix. */
export class CellError extends Error {}

/** One or more problems in the sheets. An issue is `{ sheet, row?, column?, value?, message }`. */
export class SheetError extends Error {
  constructor(issues) {
    super(issues.map(formatIssue).join('\n'));
    this.name = 'SheetError';
    this.issues = issues;
  }
}

export function formatIssue({ sheet, row, column, value, message }) {
  const location = [sheet, row && `row ${row}`, column && `column ${column}`].filter(Boolean);
  if (value !== undefined) location.push(`value ${formatValue(value)}`);
  return `${location.join(', ')}: ${message}`;
}

export function formatValue(value) {
  const text = JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

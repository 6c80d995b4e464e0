// A spreadsheet evaluates CSV text that starts with one of these characters. Text that already
// starts with apostrophes gets one more, so that unescaping restores every input exactly.
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function escapeFormula(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

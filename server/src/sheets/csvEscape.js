// A spreadsheet evaluates CSV text that starts with one of = + - @, and reads 007 as 7. Text that
// already starts with apostrophes gets one more, so that unescaping restores every input exactly.
const CONVERTIBLE_TEXT = /^'*([=+\-@\t\r]|0\d+$)/;

export function escapeCsvText(text) {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeCsvText(text) {
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text) ? text.slice(1) : text;
}

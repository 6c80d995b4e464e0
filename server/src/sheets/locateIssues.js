/**
 * Converts issues with a catalog path (`['places', 3, 'lat']`) to issues with a sheet, row, column
 * and the value as typed. A required column that the sheet lacks is reported at the header.
 */
export function locateIssues(sheets, pathIssues) {
  return pathIssues.map(({ path: [sheetName, recordIndex, fieldName], message }) => {
    const { label, header, records } = sheets[sheetName];
    const { rowNumber, cells } = records[recordIndex];
    const columnIndex = header.columns.findIndex((column) => column?.name === fieldName);
    if (columnIndex === -1) {
      const location = { sheet: label, row: header.headerRowNumber, column: fieldName };
      return { ...location, message: 'The required column is missing' };
    }

    const value = cells[columnIndex]?.text ?? '';
    return {
      sheet: label,
      row: rowNumber,
      column: header.names[columnIndex],
      value,
      message: value === '' ? 'The cell must not be blank' : capitalizeText(message),
    };
  });
}

/** Keeps the first issue of each cell, and none for a row that is broken as a whole. */
export function removeFollowUpIssues(issues) {
  const locations = new Set();
  return issues.filter(({ sheet, row, column = '' }) => {
    const rowLocation = `${sheet}\n${row}\n`;
    if (locations.has(rowLocation) || locations.has(rowLocation + column)) return false;
    locations.add(rowLocation + column);
    return true;
  });
}

export function sortIssues(issues) {
  return [...issues].sort(
    (first, second) => first.sheet.localeCompare(second.sheet) || first.row - second.row || 0,
  );
}

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

import { getHawaiiDate } from '@kakou/core';
import { findPublishingIssues } from '../publishing/findPublishingIssues.js';
import { formatIssue, SheetError } from '../sheets/errors.js';
import { readSheets } from '../sheets/readSheets.js';
import { SHEET_NAMES } from '../sheets/sheetDefinitions.js';
import { addSheetArguments } from './sheetArguments.js';

export function addValidateCommand(program) {
  addSheetArguments(program.command('validate'))
    .description('check the sheets; needs no database')
    .option('--json', 'print the catalog')
    .option('--strict', 'fail on what publish would refuse, instead of warning')
    .action(validateSheets);
}

async function validateSheets(path, { dateOrder, json, strict }) {
  const { catalog, feeds, locateIssues } = await readSheets(path, { dateOrder });
  const issues = locateIssues(findPublishingIssues(catalog, getHawaiiDate(new Date())));
  if (strict && issues.length > 0) throw new SheetError(issues);
  if (issues.length > 0) {
    console.error(
      `Warning: publish will refuse these rows.\n${issues.map(formatIssue).join('\n')}`,
    );
  }

  if (json) {
    console.log(JSON.stringify(catalog, null, 2));
    return;
  }
  const content = { ...catalog, feeds };
  const counts = SHEET_NAMES.map((name) => `${name} ${content[name].length}`);
  console.log(`The sheets are valid. Rows: ${counts.join(', ')}`);
}

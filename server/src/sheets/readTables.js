import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { dirname, extname, join, parse } from 'node:path';
import { SheetError } from './errors.js';
import { hasSheetExtension, isDelimitedPath, isWorkbookPath } from './fileFormats.js';
import { readCsvTable } from './readCsvTable.js';
import { findSheetDefinition, SHEET_NAMES } from './sheetDefinitions.js';

const HIDDEN_OR_LOCK_FILE = /^(\.|~\$)/;
// Google Sheets names a download "Kauai - places.csv", and Numbers "places-Table 1.csv".
const TABLE_NAME_SUFFIX = / ?- ?Table \d+$/;
const DOCUMENT_NAME_PREFIX = /^.* - /;

/** Reads a directory or a workbook as `{ tables, issues, baseDirectory }`. */
export async function readTables(path) {
  if (!existsSync(path)) {
    throw new SheetError([{ sheet: path, message: 'No such file or directory' }]);
  }
  const isDirectory = (await stat(path)).isDirectory();
  if (!isDirectory && !isWorkbookPath(path)) {
    const message = 'Expected a directory of CSV sheets or one .xlsx workbook';
    throw new SheetError([{ sheet: path, message }]);
  }

  const sources = isDirectory ? await listDirectorySources(path) : await listWorkbookSources(path);
  if (sources.length === 0) {
    throw new SheetError([{ sheet: path, message: 'No sheets found, not even places' }]);
  }

  const tables = new Map();
  const issues = [];
  for (const source of sources) {
    try {
      const definition = resolveDefinition(source, tables);
      tables.set(definition.name, await source.readTable(definition));
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      issues.push(...error.issues);
    }
  }
  return { tables, issues, baseDirectory: isDirectory ? path : dirname(path) };
}

function resolveDefinition({ name, label }, tables) {
  const definition = findSheetDefinition(
    name.replace(TABLE_NAME_SUFFIX, '').replace(DOCUMENT_NAME_PREFIX, ''),
  );
  if (!definition) {
    const message = `Unknown sheet name. Expected ${SHEET_NAMES.join(', ')}`;
    throw new SheetError([{ sheet: label, message }]);
  }
  if (tables.has(definition.name)) {
    const message = `Duplicate sheet: ${tables.get(definition.name).label} has the same name`;
    throw new SheetError([{ sheet: label, message }]);
  }
  return definition;
}

async function listWorkbookSources(path) {
  // ExcelJS takes a third of a second to load, so only a workbook imports it.
  const { readWorkbookTables } = await import('./readWorkbookTables.js');
  const tables = await readWorkbookTables(path);
  return tables.map((table) => ({ name: table.label, label: table.label, readTable: () => table }));
}

async function listDirectorySources(directory) {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter(isPossibleSheet)
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => ({
      name: parse(fileName).name,
      label: fileName,
      readTable: (definition) => readSheetFile(join(directory, fileName), definition),
    }));
}

/** A sheet saved in another format is reported: skipping it would read as an empty sheet. */
function isPossibleSheet(entry) {
  if (HIDDEN_OR_LOCK_FILE.test(entry.name) || entry.isDirectory()) return false;
  if (isDelimitedPath(entry.name)) return true;
  const isSheetName = Boolean(findSheetDefinition(entry.name.split('.')[0]));
  return isSheetName && (hasSheetExtension(entry.name) || extname(entry.name) === '');
}

function readSheetFile(path, definition) {
  if (isDelimitedPath(path)) return readCsvTable(path, definition);
  const message = `A directory holds CSV sheets only. Save this one as ${definition.name}.csv`;
  throw new SheetError([{ sheet: parse(path).base, message }]);
}

import { ROW_SCHEMAS } from '@kakou/core';
import { z } from 'zod';
import { parseChoice } from './cells/text.js';
import { getColumnType } from './columnTypes.js';
import { normalizeName } from './normalizeName.js';

export const feedSchema = z.object({
  name: z.string().max(300),
  url: z.url({ protocol: /^https?$/, error: 'expected an http: or https: URL' }),
});

const SHAPES = {
  ...Object.fromEntries(Object.entries(ROW_SCHEMAS).map(([name, schema]) => [name, schema.shape])),
  photos: { placeId: z.string(), file: z.string(), credit: z.string() },
  feeds: feedSchema.shape,
};

// Publishing sets this field. A sheet may have the column, and its cells are ignored.
const GENERATED_COLUMN_NAME = 'updatedAt';

function listChoices(fieldSchema) {
  const jsonSchema = z.toJSONSchema(fieldSchema, { io: 'input' });
  return jsonSchema.enum ?? jsonSchema.anyOf?.[0].enum;
}

function createColumn([name, fieldSchema]) {
  const choices = listChoices(fieldSchema);
  return {
    name,
    isGenerated: name === GENERATED_COLUMN_NAME,
    ...getColumnType(name),
    ...(choices && { parse: (cell) => parseChoice(cell, choices) }),
  };
}

function createDefinition([name, shape]) {
  const columns = Object.entries(shape).map(createColumn);
  return {
    name,
    columns: columns.filter((column) => !column.isGenerated),
    columnsByKey: new Map(columns.map((column) => [normalizeName(column.name), column])),
  };
}

/** One definition per sheet. The columns come from the catalog schema, in its order. */
export const SHEET_DEFINITIONS = Object.entries(SHAPES).map(createDefinition);
export const SHEET_NAMES = Object.keys(SHAPES);

export function findSheetDefinition(name) {
  return SHEET_DEFINITIONS.find((sheet) => normalizeName(sheet.name) === normalizeName(name));
}

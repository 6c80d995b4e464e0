import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

// Valid XML that ExcelJS misreads, and an equivalent that it reads correctly.
const REPLACEMENTS = [
  // LibreOffice writes "true". ExcelJS recognizes only "1", and would shift dates by four years.
  { path: /^xl\/workbook\.xml$/, pattern: /date1904="true"/, replacement: 'date1904="1"' },
  // ExcelJS reports the text result "" as no result. Without its formula, the cell is plain text.
  {
    path: /^xl\/worksheets\/[^/]+\.xml$/,
    pattern: /(<c [^<>]*t="str"[^<>]*>)<f[^<>]*>(?:[^<]*<\/f>)?(?=<v)/g,
    replacement: '$1',
  },
];

/** Returns the bytes of an uncompressed copy of the .xlsx file, with REPLACEMENTS applied. */
export function normalizeWorkbook(bytes) {
  const files = unzipSync(bytes);
  for (const { path, pattern, replacement } of REPLACEMENTS) {
    for (const name of Object.keys(files).filter((fileName) => path.test(fileName))) {
      files[name] = strToU8(strFromU8(files[name]).replace(pattern, replacement));
    }
  }
  return zipSync(files, { level: 0 });
}

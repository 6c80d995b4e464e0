export { SheetError } from './sheets/errors.js';
export { readCatalogSheets, readSheets } from './sheets/readSheets.js';
export { writeSheets } from './sheets/writeSheets.js';

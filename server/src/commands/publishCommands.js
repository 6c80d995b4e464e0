import { findContent } from '../database/catalogVersions.js';
import { resolvePhotos } from '../photos/storePhotos.js';
import { diffContent, listLargeRemovals } from '../publishing/diffContent.js';
import { formatDiff, formatPublication } from '../publishing/formatDiff.js';
import { publishSheets } from '../publishing/publish.js';
import { readSheets } from '../sheets/readSheets.js';
import { addSheetArguments } from './sheetArguments.js';
import { withDatabase } from './withDatabase.js';

export function addPublishCommands(program) {
  addSheetArguments(program.command('diff'))
    .description('show what publishing the sheets would change')
    .action(runDiff);

  addSheetArguments(program.command('publish'))
    .description('publish the sheets as a new version')
    .option('--confirm-removals', "allow removing over a tenth of a sheet's rows")
    .action(runPublish);
}

async function runDiff(path, { dateOrder }) {
  const sheets = await readSheets(path, { dateOrder });
  const diff = await withDatabase(async (pool) => {
    const { content } = await resolvePhotos(pool, sheets);
    return diffContent(await findContent(pool), content);
  });

  console.log(diff.length > 0 ? formatDiff(diff) : 'No changes.');
  const removals = listLargeRemovals(diff);
  if (removals.length > 0) {
    console.error(`Warning: publish will need --confirm-removals.\n${removals.join('\n')}`);
  }
}

async function runPublish(path, { dateOrder, confirmRemovals }) {
  const sheets = await readSheets(path, { dateOrder });
  const result = await withDatabase((pool) => publishSheets(pool, sheets, { confirmRemovals }));
  console.log(formatPublication(result));
}

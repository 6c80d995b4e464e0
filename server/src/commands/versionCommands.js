import { getHawaiiDate, getHawaiiTime } from '@kakou/core';
import { listVersions } from '../database/catalogVersions.js';
import { exportContent } from '../publishing/exportContent.js';
import { formatPublication } from '../publishing/formatDiff.js';
import { rollBackToVersion } from '../publishing/publish.js';
import { createIntegerParser } from './createIntegerParser.js';
import { withDatabase } from './withDatabase.js';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const parseVersion = createIntegerParser(1, MAX_POSTGRES_INTEGER);

export function addVersionCommands(program) {
  program
    .command('export')
    .description('write the published catalog as sheets')
    .argument('<path>', 'a directory for CSV sheets, or an .xlsx workbook')
    .option('--from <version>', 'the version to export (default: the newest)', parseVersion)
    .option('--force', 'overwrite existing sheets')
    .action(runExport);

  program.command('versions').description('list the published versions').action(runVersions);

  program
    .command('rollback')
    .description("publish an earlier version's content as a new version")
    .argument('<version>', 'the version to restore', parseVersion)
    .action(runRollback);
}

async function runExport(path, { from, force }) {
  const version = await withDatabase((pool) => exportContent(pool, path, { version: from, force }));
  console.log(`Exported version ${version} to ${path}.`);
}

async function runVersions() {
  const versions = await withDatabase(listVersions);
  console.log(versions.map(formatVersion).join('\n') || 'Nothing is published yet.');
}

function formatVersion({ version, publishedAt, placeCount, restoredVersion }) {
  const time = `${getHawaiiDate(publishedAt)} ${getHawaiiTime(publishedAt)} HST`;
  const note = restoredVersion ? `  rollback to ${restoredVersion}` : '';
  return `${String(version).padStart(4)}  ${time}  places: ${placeCount}${note}`;
}

async function runRollback(version) {
  console.log(formatPublication(await withDatabase((pool) => rollBackToVersion(pool, version))));
}

import { getHawaiiDate } from '@kakou/core';
import { readSheets } from '../sheets/readSheets.js';
import { findExpiringCoupons, findOverduePlaces } from '../sources/checkDates.js';
import { checkSources } from '../sources/checkSources.js';
import { formatJsonReport, formatTextReport } from '../sources/formatReport.js';
import { readState, writeState } from '../sources/stateFile.js';
import { createIntegerParser } from './createIntegerParser.js';
import { addSheetArguments } from './sheetArguments.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export function addCheckSourcesCommand(program) {
  const parseDayCount = createIntegerParser(0, 3650);
  addSheetArguments(program.command('check-sources'))
    .description('report changed pages, new feed entries, dead links and due dates')
    .option('--state-file <path>', 'what the last run read', '.source-state.json')
    .option('--dry-run', 'leave the state file unchanged')
    .option('--json', 'print the report as JSON')
    .option('--coupon-days <count>', 'report coupons that expire this soon', parseDayCount, 14)
    .option('--verify-days <count>', 'report places verified longer ago', parseDayCount, 180)
    .option('--timeout <seconds>', 'time limit per request', createIntegerParser(1, 300), 10)
    .option('--max-size <megabytes>', 'size limit per response', createIntegerParser(1, 50), 5)
    .option('--concurrency <count>', 'requests in flight', createIntegerParser(1, 32), 4)
    .action(runCheckSources);
}

async function runCheckSources(path, options) {
  const { catalog, feeds } = await readSheets(path, { dateOrder: options.dateOrder });
  const { report: sourceReport, nextState } = await checkSources({
    places: catalog.places,
    feeds,
    state: await readState(options.stateFile),
    limits: {
      timeoutMs: options.timeout * 1000,
      maxBytes: options.maxSize * BYTES_PER_MEGABYTE,
      concurrency: options.concurrency,
    },
  });

  const today = getHawaiiDate(new Date());
  const report = {
    ...sourceReport,
    expiringCoupons: findExpiringCoupons(catalog, { today, dayCount: options.couponDays }),
    overduePlaces: findOverduePlaces(catalog, { today, dayCount: options.verifyDays }),
  };

  // The report comes first, so that an interrupted run repeats a change instead of losing it.
  console.log(options.json ? formatJsonReport(report) : formatTextReport(report));
  if (!options.dryRun) await writeState(options.stateFile, nextState);
}

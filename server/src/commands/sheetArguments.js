import { Option } from 'commander';

/** Adds the `<path>` argument and the options of readSheets to `command`. */
export function addSheetArguments(command) {
  return command
    .argument('<path>', 'a directory of CSV sheets, or an .xlsx workbook')
    .addOption(
      new Option('--date-order <order>', 'how to read dates like 6/1/2027').choices(['mdy', 'dmy']),
    );
}

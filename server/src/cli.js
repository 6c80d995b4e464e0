import { Command } from 'commander';
import { addCheckSourcesCommand } from './commands/checkSourcesCommand.js';
import { addPublishCommands } from './commands/publishCommands.js';
import { addValidateCommand } from './commands/validateCommand.js';
import { addVersionCommands } from './commands/versionCommands.js';
import { SheetError } from './sheets/errors.js';

const program = new Command('catalog').description('Check and publish the Kākou catalog');
addValidateCommand(program);
addPublishCommands(program);
addVersionCommands(program);
addCheckSourcesCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  if (error instanceof SheetError) console.error(`\nProblems found: ${error.issues.length}`);
  process.exitCode = 1;
}

import { Command } from 'commander';
import { printDryRun } from './listFile';

export function buildProgram(): Command {
  const program = new Command('npm run admin --')
    .description('Administers the Kehrtag database at DATABASE_URL.')
    .showHelpAfterError('Add --help for the usage.');
  program
    .command('import')
    .description('import customers and appliances, all or nothing')
    .argument('<file>', 'a CSV or xlsx file')
    .requiredOption('--dry-run', 'print the result as JSON; needs no database')
    .action(printDryRun);
  return program;
}

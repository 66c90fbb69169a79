import { Command, Option } from 'commander';
import { PASSWORD_LENGTH } from '../../src/domain/account/accountSchemas';
import { USER_ROLES } from '../../src/domain/entities/user';
import {
  runCreateDistrict,
  runDeleteDistrict,
  runImport,
  runInvite,
  runMarkRestored,
  runResetPassword,
  runSetRole,
} from './databaseCommands';
import { printDryRun } from './listFile';
import { printStatement } from './statementFile';

const PASSWORD_HELP = `
The password (at least ${PASSWORD_LENGTH.min} characters) is asked for, or read from piped standard input.`;

function createRoleOption(): Option {
  return new Option('--role <role>', "the user's role").choices(USER_ROLES);
}

export function buildProgram(): Command {
  const program = new Command('npm run admin --')
    .description('Administers the Kehrtag server that DATABASE_URL and FILES_DIR name.')
    .showHelpAfterError('Add --help for the usage.');

  program
    .command('create-district')
    .description('create a district and its first master')
    .requiredOption('--name <name>', "the district's name")
    .requiredOption('--master-name <name>', "the master's full name")
    .requiredOption('--email <address>', 'the address with which the master signs in')
    .addHelpText('after', PASSWORD_HELP)
    .action(runCreateDistrict);

  program
    .command('delete-district')
    .description('erase a district with its accounts, files and history')
    .requiredOption('--email <address>', 'the address of any user of the district')
    .addHelpText('after', "\nThe district's name is asked for, or read from piped standard input.")
    .action(runDeleteDistrict);

  program
    .command('invite')
    .description('add a user and print their invitation code, without sending an e-mail')
    .requiredOption('--name <name>', "the user's full name")
    .requiredOption('--email <address>', 'the address with which the user signs in')
    .requiredOption('--colleague <address>', 'the address of any user of the same district')
    .addOption(createRoleOption().default('employee'))
    .action(runInvite);

  program
    .command('set-role')
    .description("change a user's role and sign their devices out")
    .requiredOption('--email <address>', 'the address with which the user signs in')
    .addOption(createRoleOption().makeOptionMandatory())
    .action(runSetRole);

  program
    .command('reset-password')
    .description("set a user's password and sign their devices out")
    .requiredOption('--email <address>', 'the address with which the user signs in')
    .addHelpText('after', PASSWORD_HELP)
    .action(runResetPassword);

  program
    .command('mark-restored')
    .description('mark the database as restored from a backup, so that devices sync afresh')
    .addHelpText('after', '\nRun it after every restore, before the server starts again.')
    .action(runMarkRestored);

  program
    .command('import')
    .description('import customers and appliances, all or nothing')
    .argument('<file>', 'a CSV or xlsx file')
    .option('--dry-run', 'print the list as JSON and write nothing; needs no database')
    .option(
      '--email <address>',
      "the importing master's address, if the server has several masters",
    )
    .action((filePath: string, options: { dryRun?: true; email?: string }) =>
      options.dryRun ? printDryRun(filePath) : runImport(filePath, options.email),
    );

  program
    .command('statement')
    .description('check how a bank statement is read; a master books it in the app')
    .argument(
      '<file>',
      'camt.052, camt.053, the CSV of a Sparkasse or Volksbank, or a ZIP of those',
    )
    .requiredOption('--dry-run', 'print the bookings as JSON and write nothing; needs no database')
    .action(printStatement);

  return program;
}

import { program } from 'commander';
import packageJson from '../../../package.json' with { type: 'json' };
import { StartupError } from '../startup-error.ts';

program
  .name('fishing-permits')
  .description(packageJson.description)
  .version(packageJson.version)
  .showHelpAfterError();

// Each command is loaded only when it runs, so that `serve` never holds the demo's code.
program
  .command('demo')
  .description('run with sample waters, test payments and a test mailbox')
  .addHelpText(
    'after',
    '\nSettings: HOST (127.0.0.1), PORT (8080), DATA_DIR (./data), DATABASE_URL, RATE_LIMITS=off',
  )
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('serve')
  .description('run for real, on Postgres, Stripe and SMTP')
  .addHelpText('after', '\nIt lists the settings that it lacks. docs/operations.md explains each.')
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('reconcile')
  .description('list each difference between the books and the payment provider')
  .option('--since <date>', 'the first day to compare, as YYYY-MM-DD (default: 35 days ago)')
  .option('--repair', 'rebuild lost sales and replay refunds from what the provider holds')
  .action(async (options) => (await import('./reconcile.ts')).reconcile(options));

const operator = program
  .command('operator')
  .description('choose who approves sellers and edits the guides');
operator
  .command('add <email>')
  .description('make an account an operator')
  .action(async (email: string) => (await import('./operator.ts')).setOperator(email, true));
operator
  .command('remove <email>')
  .description('make it an ordinary account again')
  .action(async (email: string) => (await import('./operator.ts')).setOperator(email, false));

program
  .command('secrets')
  .description('print new secrets for `serve`, as environment variables')
  .action(async () => (await import('./secrets.ts')).printSecrets());

program
  .command('backup <folder>')
  .description('copy the database and the uploaded files to a new folder')
  .action(async (folder: string) => (await import('./backup.ts')).backup(folder));

program
  .command('restore <folder>')
  .description('load a backup into an empty installation')
  .action(async (folder: string) => (await import('./backup.ts')).restore(folder));

program
  .command('mark-restored')
  .description('end all sessions and start the repair, after Postgres itself was rolled back')
  .action(async () => (await import('./backup.ts')).markRestored());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

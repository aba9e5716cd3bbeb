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

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

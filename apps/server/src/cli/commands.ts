import { Command } from 'commander';
import { VERSION } from '../config/version.ts';

// Each command loads its own code, so that the others and `--help` start at once.
export const commands = new Command('home-tidying-organizer')
  .description('The server of Home Tidying Organizer. Its settings are environment variables.')
  .version(VERSION)
  .showHelpAfterError();

commands
  .command('serve')
  .description('serve the API, the web app and the console (the default)')
  .action(async () => (await import('./run-server.ts')).runServer());

commands
  .command('check')
  .description('try the settings, database, media, mail, push and backups, and say what to mend')
  .action(async () => (await import('../check/check-command.ts')).checkCommand());

commands
  .command('test-mail')
  .argument('<address>', 'where to send it')
  .description('send a mail through SMTP_URL, and explain any failure')
  .action(async (address: string) => (await import('./send-test-mail.ts')).sendTestMail(address));

commands
  .command('backup')
  .argument('<file>', 'the archive to make, such as tidy.tar.gz')
  .description('save the database and the photos in one archive, also while the server runs')
  .action(async (file: string) =>
    (await import('../backup/backup-command.ts')).backupCommand(file),
  );

commands
  .command('restore')
  .argument('<file>', 'an archive that backup made, or the folder of an automatic backup')
  .option('--replace', 'put it in the place of data that is there')
  .option('--yes', 'go on even if accounts that were deleted since may come back')
  .description('restore a backup into the database that the settings name, with the server stopped')
  .action(async (file: string, options: { replace?: boolean; yes?: boolean }) =>
    (await import('../backup/restore-command.ts')).restoreCommand(file, options),
  );

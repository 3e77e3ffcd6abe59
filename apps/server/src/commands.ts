import { Command } from 'commander';

// Each command loads its own code, so that the others and `--help` start at once.
export const commands = new Command('home-tidying-organizer')
  .description('The server of Home Tidying Organizer. Its settings are environment variables.')
  .showHelpAfterError();

commands
  .command('serve', { isDefault: true })
  .description('serve the API, the web app and the console (the default)')
  .action(async () => (await import('./run-server.ts')).runServer());

commands
  .command('test-mail')
  .argument('<address>', 'where to send it')
  .description('send a mail through SMTP_URL, and explain any failure')
  .action(async (address: string) => (await import('./send-test-mail.ts')).sendTestMail(address));

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isPublic, requireSafeAddress } from '../config/public-address.ts';
import { adviceOf, type Finding } from './finding.ts';
import type { Site } from './site.ts';

export function checkSettings({ settings, publicUrl: url }: Site): Finding {
  const { host, publicUrl, webDir, consoleDir } = settings;
  requireSafeAddress(url, settings);
  const lacksPage = (folder: string): boolean => !existsSync(join(folder, 'index.html'));
  return {
    found: `People reach this server at ${url}.`,
    advice: adviceOf(
      !publicUrl &&
        ['0.0.0.0', '::'].includes(host) &&
        'Links in mails lead to localhost. Set PUBLIC_URL to the address that other devices use.',
      isPublic(url) &&
        settings.editorEmails.length === 0 &&
        'Nobody can answer reports. Set EDITOR_EMAILS.',
      isPublic(url) &&
        !settings.contactEmail &&
        'The contact page names nobody. Set CONTACT_EMAIL.',
      Boolean(settings.databaseUrl) &&
        !settings.secretKey &&
        'The server’s secret is kept in the database. Set SECRET_KEY to keep it apart.',
      lacksPage(webDir) && `There is no web app in ${webDir}. Build it, or mend WEB_DIR.`,
      lacksPage(consoleDir) &&
        `There is no console in ${consoleDir}. Build it, or mend CONSOLE_DIR.`,
    ),
  };
}

import { routes, type Route } from '@tidy/api/routes';
import type { Context } from 'koa';
import { texts } from '../languages/en/texts.ts';
import { pageHtml } from '../services/mail/html.ts';

const table: Record<string, Route> = routes;

/** For a person who opened a link, such as one in a mail. Null for a program, which reads JSON. */
export function errorPage(ctx: Context, message: string): string | null {
  const isOpenedLink =
    table[String(ctx.state.route)]?.document && ctx.accepts('json', 'html') === 'html';
  // A link that fails names no reader, and errors' messages are English.
  const note = { title: 'That link did not work', body: message };
  return isOpenedLink ? pageHtml({ ...texts, language: 'en' }, note) : null;
}

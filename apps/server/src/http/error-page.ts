import { routes, type Route } from '@tidy/api/routes';
import type { Context } from 'koa';
import { pageHtml } from '../services/mail/html.ts';

const table: Record<string, Route> = routes;

/** For a person who opened a link, such as one in a mail. Null for a program, which reads JSON. */
export function errorPage(ctx: Context, message: string): string | null {
  const isOpenedLink =
    table[String(ctx.state.route)]?.document && ctx.accepts('json', 'html') === 'html';
  return isOpenedLink ? pageHtml('That link did not work', message) : null;
}

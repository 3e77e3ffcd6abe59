import { errorStatuses } from '@tidy/api';
import type { ApiDescription, Content, Operation } from '@tidy/api/openapi';
import escapeHtml from 'escape-html';
import { notationOf } from './notation.ts';
import { STYLE } from './style.ts';

interface Entry extends Operation {
  method: string;
  path: string;
}

const anchorOf = (heading: string): string => heading.toLowerCase().replace(/\W+/g, '-');

const block = (heading: string, text: string): string =>
  text && `<h3>${escapeHtml(heading)}</h3><pre>${escapeHtml(text)}</pre>`;

function contentText(content: Content = {}): string {
  return Object.entries(content)
    .map(([mediaType, { schema }]) => (schema ? notationOf(schema) : `Bytes (${mediaType})`))
    .join('\n');
}

function entryHtml(entry: Entry): string {
  const { method, path, summary, description, parameters, requestBody, responses } = entry;
  const given = parameters.map(
    ({ name, required, schema, in: place }) =>
      `${name}${required ? '' : '?'}: ${notationOf(schema)}, in the ${place}`,
  );
  const replies = Object.entries(responses)
    .filter(([status]) => status !== 'default')
    .map(([status, { content }]) => block(`Reply ${status}`, contentText(content) || 'No content'));
  return `<details>
<summary><code><b>${method.toUpperCase()}</b> ${escapeHtml(path)}</code><span>${escapeHtml(summary)}</span></summary>
${escapeHtml(description)}${block('Parameters', given.join('\n'))}${block('Body', contentText(requestBody?.content))}${replies.join('')}
</details>`;
}

function errorsHtml(): string {
  const rows = [...Map.groupBy(Object.entries(errorStatuses), ([, status]) => status)].map(
    ([status, codes]) =>
      `<tr><td>${status}</td><td><code>${codes.map(([code]) => code).join(', ')}</code></td></tr>`,
  );
  return `<p>A refusal is <code>{"error": {"code", "message", "field"?}}</code>. Programs read the code, and people the message.</p>
<table><tr><th>Status</th><th>Codes</th></tr>${rows.join('')}</table>`;
}

/** The whole reference as one page, which runs no script and loads nothing. */
export function referencePage({ info, paths }: ApiDescription): string {
  const entries = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]): Entry => ({ ...operation, method, path })),
  );
  const sections = [
    ...[...Map.groupBy(entries, ({ tags }) => tags.join())].map(([heading, group]) => ({
      heading,
      html: group.map(entryHtml).join('\n'),
    })),
    { heading: 'Errors', html: errorsHtml() },
  ];
  const title = escapeHtml(`${info.title} API ${info.version}`);
  const links = sections.map(({ heading }) => `<a href="#${anchorOf(heading)}">${heading}</a>`);
  return `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title}</title><link rel="icon" href="data:,"><style>${STYLE}</style>
<main><h1>${title}</h1>
<p>${escapeHtml(info.description)} For tools, there is the <a href="/api/openapi.json">OpenAPI description</a>.</p>
<nav aria-label="Sections">${links.join('')}</nav>
${sections.map(({ heading, html }) => `<h2 id="${anchorOf(heading)}">${heading}</h2>${html}`).join('\n')}
</main></html>`;
}

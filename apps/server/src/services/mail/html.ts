import { CATEGORY_KINDS } from '@tidy/domain';
import { palettes, radius, SERIF_FALLBACKS, size, space, stroke, textSizes } from '@tidy/tokens';
import escapeHtml from 'escape-html';
import type { Words } from '../../languages/index.ts';
import type { Note } from '../../languages/texts.ts';
import type { Block, Letter } from './mailer.ts';
import { PRODUCT } from './plain-text.ts';

// Mail programs lay out tables and inline styles reliably, and little else. Those that also read
// a style sheet get the dark look from it.

const { light, dark } = palettes;
const WIDTH = 520;
const SANS = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const SERIF = `Newsreader,${SERIF_FALLBACKS}`;
const TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const GAP = `margin:${space.lg}px 0 0;`;

const DARK_LOOK = `
  .paper{background:${dark.paper}!important}
  .card{background:${dark.card}!important;border-color:${dark.line}!important}
  .sunken{background:${dark.sunken}!important}
  .ink{color:${dark.ink}!important}
  .soft{color:${dark.soft}!important}
  .link{color:${dark.accent}!important}
  .button{background:${dark.accent}!important;color:${dark.onAccent}!important}
  ${CATEGORY_KINDS.map((kind) => `.${kind}{background:${dark[kind]}!important}`).join('')}`;

function font(style: keyof typeof textSizes, family = SANS, weight = 400): string {
  const [fontSize, lineHeight] = textSizes[style];
  return `font-family:${family};font-size:${fontSize}px;line-height:${lineHeight}px;font-weight:${weight};`;
}

const INK = `color:${light.ink};`;
const SOFT = `color:${light.soft};${font('small')}`;
const WELL = `${GAP}padding:${space.lg}px;border-radius:${radius.control}px;background:${light.sunken};`;
const BUTTON = `class="button" style="display:inline-block;border:0;cursor:pointer;text-decoration:none;
  padding:${(size.control - textSizes.input[1]) / 2}px ${space.xl}px;border-radius:${radius.control}px;
  background:${light.accent};color:${light.onAccent};${font('input', SANS, 600)}"`;

const lines = (text: string): string => escapeHtml(text).replaceAll('\n', '<br>');

function link(text: string, url: string): string {
  return `<a class="link" href="${escapeHtml(url)}" style="color:${light.accent};">${lines(text)}</a>`;
}

function bar({ label, percent, color }: (Block & { kind: 'progress' })['rows'][number]): string {
  const shape = `height:${space.sm}px;border-radius:${radius.round}px;`;
  const cell = `padding:${space.xs}px 0;white-space:nowrap;`;
  return `<tr>
    <td class="ink" style="${cell}${INK}${font('body')}">${lines(label)}</td>
    <td width="100%" style="padding:0 ${space.md}px;">
      <div class="sunken" style="${shape}background:${light.sunken};">
        <div class="${color}" style="${shape}width:${percent}%;background:${light[color]};"></div>
      </div>
    </td>
    <td class="soft" align="right" style="${cell}${SOFT}">${percent}%</td>
  </tr>`;
}

function blockHtml(block: Block): string {
  if (block.kind === 'progress') {
    return `<table ${TABLE} style="${GAP}">${block.rows.map(bar).join('')}</table>`;
  }
  const text = lines(block.text);
  if (block.kind === 'button') {
    return `<p style="${GAP}"><a href="${escapeHtml(block.url)}" ${BUTTON}>${text}</a></p>`;
  }
  if (block.kind === 'quote') {
    return `<div class="sunken ink" style="${WELL}${INK}${font('body')}">
      <b dir="auto">${lines(block.by)}</b>
      <div dir="auto" style="margin:${space.xs}px 0 ${space.sm}px;">${text}</div>
      ${link(block.link.text, block.link.url)}
    </div>`;
  }
  return {
    text: `<p class="ink" style="${GAP}${INK}${font('input')}">${text}</p>`,
    small: `<p class="soft" style="margin:${space.xl}px 0 0;${SOFT}">${text}</p>`,
    heading: `<h2 class="ink" style="margin:${space.xxl}px 0 0;${INK}${font('heading', SERIF)}">${text}</h2>`,
    code: `<p class="sunken ink" style="${WELL}${INK}${font('title', SANS, 600)}letter-spacing:${space.sm}px;text-align:center;">${text}</p>`,
  }[block.kind];
}

function framed(language: string, title: string, content: string, footer: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)}</title>
<style>@media (prefers-color-scheme:dark){${DARK_LOOK}}</style>
</head>
<body class="paper" style="margin:0;background:${light.paper};">
<table ${TABLE} class="paper" style="background:${light.paper};"><tr>
<td align="center" style="padding:${space.xxl}px ${space.lg}px;">
<div role="main" style="max-width:${WIDTH}px;text-align:left;overflow-wrap:anywhere;word-break:break-word;">
  <p class="link" style="margin:0 0 ${space.lg}px;color:${light.accent};${font('prose', SERIF)}">${PRODUCT}</p>
  <div class="card" style="padding:${space.xl}px;border:${stroke.hairline}px solid ${light.line};
    border-radius:${radius.card}px;background:${light.card};">
    <h1 class="ink" style="margin:0;${INK}${font('section', SERIF)}">${lines(title)}</h1>
    ${content}
  </div>
  <p class="soft" style="${GAP}${SOFT}">${footer}</p>
</div>
</td></tr></table>
</body>
</html>`;
}

export function htmlOf(
  { title, blocks, unsubscribeUrl }: Letter,
  { language, frame }: Words,
): string {
  const footer = unsubscribeUrl ? link(frame.unsubscribe, unsubscribeUrl) : frame.motto;
  return framed(language, title, blocks.map(blockHtml).join('\n'), footer);
}

/** A web page in the mails' look. Its button, if it has one, posts to the page's own address. */
export function pageHtml(
  { language, frame }: Pick<Words, 'language' | 'frame'>,
  { title, body }: Note,
  button?: string,
): string {
  const form = button
    ? `<form method="post" style="${GAP}"><button ${BUTTON}>${lines(button)}</button></form>`
    : '';
  const content = blockHtml({ kind: 'text', text: body }) + form;
  return framed(language, title, content, link(frame.openApp, '/'));
}

import { palettes, SERIF_FALLBACKS } from '@tidy/tokens';
import { PAPERS, type Paper } from './papers';

const { ink, soft, edge, line } = palettes.light;

/**
 * Printers leave out backgrounds, so all of it is lines and text. WebKit cannot break CSS columns
 * over pages, so the items stand in rows.
 */
export function pageStyle(paper: Paper, fontUrl: string): string {
  return `
@font-face { font-family: Newsreader; font-weight: 500; src: url("${fontUrl}"); }
@page {
  size: ${paper};
  margin: ${PAPERS[paper].margin}pt;
  @top-left { content: ""; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt system-ui, sans-serif; color: ${soft}; }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.3 system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere; line-break: strict; hyphens: auto; hyphenate-limit-chars: 12 4 4; }
h1, h2, h3 { font-family: Newsreader, ${SERIF_FALLBACKS}; font-weight: 500; line-height: 1.15; }
h1 { font-size: 34pt; }
h2 { font-size: 22pt; }
h3 { font-size: 13pt; padding: 10pt 0 3pt; color: var(--color); border-bottom: 0.75pt solid; }
small { display: block; font-size: 8.5pt; color: ${soft}; }
svg { display: block; flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
.together, .row { break-inside: avoid; }

header { display: flex; align-items: center; gap: 16pt; }
header div { flex: 1; min-width: 0; }
section header { margin-top: 20pt; }
.ring { width: 40pt; height: 40pt; stroke: ${line}; stroke-width: 3; }
.ring .arc { stroke: var(--color); }
.ring text { font-size: 9px; font-weight: 600; fill: ${ink}; stroke: none; text-anchor: middle; }
.overview { display: flex; gap: 8pt; margin-top: 16pt; padding: 12pt 8pt; border: 0.75pt solid ${line}; border-radius: 12pt; }
.overview div { flex: 1; min-width: 0; text-align: center; }
.overview .ring { margin: 0 auto 4pt; }

.row { display: flex; gap: 12pt; }
.item { flex: 0 0 calc((100% - 24pt) / 3); min-width: 0; display: flex; gap: 6pt; padding: 4.5pt 0; border-bottom: 0.5pt solid ${line}; }
.item p { flex: 1; min-width: 0; }
.day { float: right; padding: 0.12em 0 0 6pt; }
.box { width: 1.3em; height: 1.3em; stroke: ${edge}; stroke-width: 1.3; }
.done { color: ${soft}; }
.done .box { stroke: var(--color); }
.done path { stroke-width: 2; }

.single { font-size: 11pt; }
.single section header { margin: 0 0 4pt; }
.single header .ring { width: 60pt; height: 60pt; }
.single header small { font-size: 10pt; }
.single h3 { font-size: 15pt; padding-top: 16pt; }
.single .row { gap: 20pt; }
.single .item { flex-basis: calc(50% - 10pt); gap: 8pt; padding: 6.5pt 0; }
`;
}

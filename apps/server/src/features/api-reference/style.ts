import { palettes, radius, size, space, textSizes, type Colors } from '@tidy/tokens';

const variables = (colors: Colors): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const SANS = 'system-ui,sans-serif';
const SERIF = 'Georgia,serif';
const MONO = 'ui-monospace,Menlo,Consolas,monospace';

const font = (style: keyof typeof textSizes, family: string): string =>
  `font:${textSizes[style][0]}px/${textSizes[style][1]}px ${family}`;

export const STYLE = `
:root{color-scheme:light dark;${variables(palettes.light)}}
@media(prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
body{margin:0 auto;max-width:${size.wideWindow}px;padding:${space.margin}px;background:var(--paper);color:var(--ink);${font('body', SANS)}}
h1{${font('title', SERIF)}}
h2{${font('section', SERIF)};margin:${space.xxl}px 0 ${space.sm}px}
h3{${font('small', SANS)};color:var(--soft);margin:${space.md}px 0 ${space.xs}px}
a{color:var(--accent)}
nav{display:flex;flex-wrap:wrap;column-gap:${space.lg}px}
nav a{line-height:${size.touch}px}
code,pre{${font('small', MONO)};overflow-wrap:anywhere}
pre{white-space:pre-wrap;margin:0;padding:${space.md}px;background:var(--sunken);border-radius:${radius.control}px}
details{border-top:thin solid var(--line)}
details[open]{padding-bottom:${space.lg}px}
summary{padding:${space.md}px 0;cursor:pointer}
summary b{color:var(--accent)}
summary span{display:block;color:var(--soft)}
th,td{text-align:left;vertical-align:top;padding:${space.xs}px ${space.lg}px ${space.xs}px 0}`;

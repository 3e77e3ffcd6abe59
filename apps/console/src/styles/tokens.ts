import { opacity, palettes, radius, size, space, stroke, textSizes } from '@tidy/tokens';

/** In rem, so that everything follows the browser's text size. */
const rem = (pixels: number): string => `${pixels / 16}rem`;
const px = (pixels: number): string => `${pixels}px`;

function variables<Value>(
  prefix: string,
  values: Record<string, Value>,
  write: (value: Value) => string = String,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${write(value)};`)
    .join('');
}

/** Gives the style sheets the app's own values, as CSS variables. */
export function applyTokens(): void {
  const { touch, control, dialog, column, roomyPhone, checkbox, switchWidth, textArea } = size;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${variables('', palettes.light)}
      ${variables('space-', space, px)}
      ${variables('radius-', radius, px)}
      ${variables('stroke-', stroke, px)}
      ${variables('opacity-', opacity)}
      ${variables('icon-', size.icon, rem)}
      ${variables('size-', { touch, control, dialog, column, roomyPhone, checkbox, switchWidth, textArea }, px)}
      ${variables('text-', textSizes, ([font, line]) => `${rem(font)}/${rem(line)}`)}
    }
    @media (prefers-color-scheme: dark) { :root { ${variables('', palettes.dark)} } }`);
  document.adoptedStyleSheets = [sheet];
}

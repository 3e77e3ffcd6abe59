// Draws every icon of the app. The results are committed; run this after changing the drawing.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const PAPER = '#FAF7F2';
const ACCENT = '#2F5D50';

/** A house with a tick in it, centred on a 100 × 100 square. */
function icon({ scale, ground }: { scale: number; ground: 'square' | 'rounded' | 'none' }): string {
  const corner = ground === 'rounded' ? 22 : 0;
  const fill = ground === 'none' ? 'none' : ACCENT;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${corner}" fill="${fill}"/>
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="${PAPER}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-25 -7 0 -28 25 -7V20a5 5 0 0 1-5 5H-20a5 5 0 0 1-5-5Z"/>
    <path d="M-10 4-3 11 11-4"/>
  </g>
</svg>
`;
}

const rounded = icon({ scale: 1.1, ground: 'rounded' });

// Launchers crop adaptive and maskable icons, so those keep the drawing well inside.
const PICTURES = [
  { file: 'assets/icon.png', size: 1024, svg: icon({ scale: 1.1, ground: 'square' }) },
  { file: 'assets/adaptive-icon.png', size: 1024, svg: icon({ scale: 0.72, ground: 'none' }) },
  { file: 'assets/splash.png', size: 512, svg: rounded },
  // Status bars draw only a picture's outline.
  { file: 'public/icons/notification.png', size: 96, svg: icon({ scale: 1.5, ground: 'none' }) },
  { file: 'public/icons/icon-192.png', size: 192, svg: rounded },
  { file: 'public/icons/icon-512.png', size: 512, svg: rounded },
  {
    file: 'public/icons/maskable-512.png',
    size: 512,
    svg: icon({ scale: 0.95, ground: 'square' }),
  },
];

await mkdir('public/icons', { recursive: true });
await writeFile('public/icons/icon.svg', rounded);
for (const { file, size, svg } of PICTURES) {
  await sharp(Buffer.from(svg), { density: 800 }).resize(size).png({ palette: true }).toFile(file);
}

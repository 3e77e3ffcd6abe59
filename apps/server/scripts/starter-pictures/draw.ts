// Draws the starter articles' pictures ahead of time, so that a first start needs no image engine.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CATEGORY_KINDS } from '@tidy/domain';
import sharp from 'sharp';
import { cleanImage } from '../../src/features/photos/clean-image.ts';
import { scenes } from './scenes.ts';

const folder = join(import.meta.dirname, '../../src/features/library/starter/pictures');
const scratch = await mkdtemp(join(tmpdir(), 'tidy-pictures-'));

// All are drawn first, because cleaning an image turns sharp's SVG reader off.
for (const kind of CATEGORY_KINDS) {
  await sharp(Buffer.from(scenes[kind]), { density: 96 }).png().toFile(join(scratch, kind));
}

const facts: Record<string, object> = {};
for (const kind of CATEGORY_KINDS) {
  const image = await cleanImage(join(scratch, kind));
  await writeFile(join(folder, `${kind}.jpg`), image.photo);
  await writeFile(join(folder, `${kind}.thumb.jpg`), image.thumbnail);
  facts[kind] = image.facts;
}
await writeFile(join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await rm(scratch, { recursive: true });

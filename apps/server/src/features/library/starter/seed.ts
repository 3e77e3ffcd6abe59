import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ContentDraft } from '@tidy/api';
import { CATEGORY_KINDS } from '@tidy/domain';
import type { Context } from '../../../context.ts';
import { statement } from '../../../db/database.ts';
import { addContentPicture } from '../../photos/index.ts';
import { Content } from '../entities.ts';
import { starterArticles } from './articles.ts';
import facts from './pictures/facts.json' with { type: 'json' };

const claimSeed = statement<[]>(
  `INSERT INTO seeds VALUES ('starter-articles') ON CONFLICT DO NOTHING RETURNING name`,
);

const picture = (name: string): Promise<Buffer> =>
  readFile(join(import.meta.dirname, 'pictures', name));

/** Publishes an article per category, once in a database's life. They are then the editors' own. */
export function seedStarterArticles(context: Context): Promise<void> {
  return context.db.transaction(async (tx) => {
    if ((await claimSeed(tx)).length === 0) return;
    const now = context.clock();
    for (const [index, categoryKind] of CATEGORY_KINDS.entries()) {
      const { body, ...words } = starterArticles[categoryKind];
      const imageId = await addContentPicture(context, tx, {
        photo: await picture(`${categoryKind}.jpg`),
        thumbnail: await picture(`${categoryKind}.thumb.jpg`),
        facts: facts[categoryKind],
      });
      const draft: ContentDraft = {
        kind: 'article',
        categoryKind,
        ...words,
        bodyMarkdown: body,
        imageId,
      };
      // The library lists the newest first, and these should stand in the method's order.
      const at = new Date(now - index);
      await tx.manager.insert(Content, {
        id: randomUUID(),
        draft,
        version: 1,
        published: draft,
        publishedAt: at,
        announced: false,
        updatedAt: at,
      });
    }
  });
}

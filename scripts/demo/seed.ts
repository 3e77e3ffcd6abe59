import { randomUUID } from 'node:crypto';
import { addDays, itemsOf, localDay, type Edit } from '@tidy/domain';
import { addBag, markBagGone } from '@tidy/domain/bags';
import { createMember, upload, type Member } from '../harness/member.ts';
import type { RunningServer } from '../harness/running-server.ts';
import { EDITOR, roles, TIDIER } from './cast.ts';
import { drawPicture } from './pictures.ts';
import { addPair, comment, createSampleMember, encourage, follow, post } from './sample-member.ts';

async function setGoals({ api }: Member): Promise<void> {
  const reached = randomUUID();
  await api('POST /api/goals', {
    body: { id: reached, text: 'Close the wardrobe door without pushing' },
  });
  await api('PATCH /api/goals/:id', { params: { id: reached }, body: { achieved: true } });
  await api('POST /api/goals', {
    body: { id: randomUUID(), text: 'Have six people over for dinner' },
  });
}

async function addSittingsAndBags(member: Member, now: Date): Promise<void> {
  const journey = await member.journey();
  const done = journey.categories.flatMap(itemsOf).filter((item) => item.done);
  const sittings = done.map(({ id: itemId, doneAt }, number): Edit => {
    const counts = { seconds: 900 + (number % 4) * 420, kept: 6 + (number % 5), letGo: number % 9 };
    const startedAt = doneAt ?? now.toISOString();
    return { type: 'sitting', id: randomUUID(), set: { itemId, startedAt, ...counts } };
  });
  const bag = (id: string, label: string, days: number): Edit[] =>
    addBag(journey, id, { label, destination: 'donate', leaveBy: addDays(localDay(now), days) });
  const gone = { id: randomUUID() };
  await member.edit([
    ...sittings,
    ...bag(randomUUID(), 'Paperbacks', 3),
    ...bag(gone.id, 'Winter coats', 0),
  ]);
  await member.edit(markBagGone(gone, now));
}

async function publishNews(editor: Member): Promise<void> {
  const { api } = editor;
  const imageId = randomUUID();
  await upload(
    editor,
    { id: imageId, purpose: 'content' },
    await drawPicture('bookshelf', 'after'),
  );
  const params = { id: randomUUID() };
  const draft = {
    kind: 'news',
    categoryKind: null,
    title: 'Welcome to the sample community',
    bodyMarkdown: [
      'Everyone here is **made up**, and nothing you do is kept. So try things:',
      '1. Tick an item in [your checklists](/checklists).\n2. Encourage someone in [the community](/community).\n3. Open the editor console, and change this very text.',
    ].join('\n\n'),
    imageId,
    imageDescription: 'Two tidy bookshelves, each with a plant',
  } as const;
  const { version } = await api('PUT /api/editor/content/:id', {
    params,
    body: { version: 0, draft },
  });
  await api('PUT /api/editor/content/:id/publication', { params, body: { version } });
}

/** Fills a new server through its public API, as its members would. */
export async function seed(
  server: RunningServer,
  now: Date,
): Promise<{ tidier: Member; editor: Member }> {
  const [tidier, shelf, drawer, attic, billboard, editor] = await Promise.all([
    createSampleMember(server, roles.tidier, now, TIDIER),
    createSampleMember(server, roles.shelf, now),
    createSampleMember(server, roles.drawer, now),
    createSampleMember(server, roles.attic, now),
    createSampleMember(server, roles.billboard, now),
    createMember(server, { email: EDITOR, displayName: 'Sample Editor' }),
  ]);
  await publishNews(editor);
  await setGoals(tidier);
  await addSittingsAndBags(tidier, now);
  await follow(tidier, [shelf, drawer]);
  await follow(shelf, [tidier, attic]);
  await addPair(tidier, 'books', 'bookshelf');

  const advert = await post(billboard, {
    type: 'progress',
    text: 'Buy my storage boxes. This sample advert waits in the editor console, reported.',
  });
  await shelf.api('POST /api/reports', {
    body: { id: randomUUID(), targetType: 'post', targetId: advert, reason: 'spam' },
  });

  const binders = await post(attic, {
    type: 'progress',
    categoryKind: 'papers',
    text: 'Twelve years of papers now fit in eight binders. The shredder needed two rests.',
    photoIds: await addPair(attic, 'papers', 'binders'),
  });
  await encourage(binders, [shelf, drawer]);

  const wardrobe = await post(tidier, {
    type: 'progress',
    categoryKind: 'clothing',
    text: 'Four bags went to the charity shop, and I like everything that is left.',
    photoIds: await addPair(tidier, 'clothing', 'wardrobe'),
  });
  await encourage(wardrobe, [shelf, attic]);
  await comment(drawer, wardrobe, 'This is the push I needed. How long did it take?');
  await comment(tidier, wardrobe, 'Two evenings and a Saturday morning.');
  await follow(drawer, [tidier, shelf]);

  const question = await post(drawer, {
    type: 'question',
    categoryKind: 'papers',
    text: 'Does anyone keep appliance manuals?',
  });
  await comment(attic, question, 'Only the boiler’s. The rest are online.');
  await encourage(question, [shelf]);

  const books = await post(shelf, {
    type: 'progress',
    categoryKind: 'books',
    text: 'Three boxes left for the library sale, and the plant has its shelf back.',
    photoIds: await addPair(shelf, 'books', 'bookshelf'),
  });
  await encourage(books, [attic, drawer]);
  await comment(attic, books, 'Look at all that air.');
  return { tidier, editor };
}

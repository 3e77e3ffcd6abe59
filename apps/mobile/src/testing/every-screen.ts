import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { t } from '@lingui/core/macro';
import { screen } from '@testing-library/react-native';
import { addFarewell, setHome, tickItem } from '@tidy/domain';
import { addBag } from '@tidy/domain/bags';
import { accountOf, addMember, sendMail } from './backend';
import { fill, press } from './gestures';
import { addContent, addNotification } from './member-routes';
import { pass } from './phone';
import { addPost } from './post-routes';
import { renderApp } from './render-app';
import { addInvitation } from './together-routes';

const routeOf = (file: string) =>
  `/${file}`.replaceAll(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/';

/** Every screen of the app as its file names it, such as `/items/[id]`. A new file is a new route. */
export const ROUTES = [
  ...new Set(
    readdirSync(join(__dirname, '../app'), { recursive: true })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map(routeOf),
  ),
].sort((a, b) => a.localeCompare(b));

/** A member who is behind their plan and has something of every kind, so that no screen is empty. */
function busyMember() {
  const ada = addMember({ startDate: '2027-02-01' });
  const ben = addMember({ email: 'ben@example.com', displayName: 'Ben' });
  const journey = ada.server.journey();
  const [list] = journey.categories[0].subCategories;
  const [item, done] = list.items;
  const farewell = { id: randomUUID(), line: 'Old kettle', madeAt: new Date().toISOString() };
  const bag = { label: 'Coats', destination: 'donate', leaveBy: '2027-03-02' };
  ada.server.edit([
    ...tickItem(done, new Date()),
    ...setHome(done, 'Porch'),
    ...addBag(journey, randomUUID(), bag),
    ...addFarewell(journey, farewell),
  ]);
  ada.server.addPhoto(randomUUID(), item.id, 'before');
  ada.server.addPhoto(randomUUID(), item.id, 'after');
  const post = addPost(ben, { text: 'Socks', categoryKind: 'clothing', encourageCount: 2 });
  addNotification({ kind: 'follow', refId: ben.user.id, actor: post.author });
  return { ada, ben, list, item, farewell, post, article: addContent({ title: 'Folding' }) };
}

function pathOf(route: string, { ada, ben, list, item, farewell, post, article }) {
  const path = {
    '/+not-found': '/nowhere',
    '/checklists/[kind]': '/checklists/clothing',
    '/farewells/[id]': `/farewells/${farewell.id}`,
    '/items/[id]': `/items/${item.id}`,
    '/join': `/join#token=${addInvitation(ben, 'helper').token}`,
    '/journeys/[id]/[place]': `/journeys/${ada.user.journeyId}/bags`,
    '/library/[id]': `/library/${article.id}`,
    '/pages/[name]': '/pages/privacy',
    '/posts/[id]': `/posts/${post.id}`,
    '/push/[...parts]': '/push/news',
    '/reorder/[id]': `/reorder/${list.id}`,
    '/share/[itemId]': `/share/${item.id}`,
    '/sign-in/link': `/sign-in/link#token=${sendMail(ben.user.email).linkToken}`,
  }[route];
  const filled = path ?? route.replace('/users/[id]', `/users/${ben.user.id}`);
  if (filled.includes('[')) throw new Error(`Give ${route} a path in testing/every-screen.ts.`);
  return filled;
}

/** Starts the app on one of `ROUTES`, as the kind of visitor that it admits, and lets it load. */
export async function openScreen(route: string): Promise<void> {
  const things = busyMember();
  const newcomer = route === '/onboarding' && accountOf('new@example.com');
  const as = route.startsWith('/sign-in') ? undefined : newcomer || things.ada;
  await renderApp(pathOf(route, things), { as });
  if (route === '/sign-in/code') {
    await fill(t`E-mail address`, 'ada@example.com');
    await press(t`Send me a code`);
  }
  await screen.findAllByRole('heading');
  await pass(3000);
}

const WORDY_PROPS = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

function wordsIn(node): string[] {
  if (typeof node === 'string') return [node];
  const own = WORDY_PROPS.flatMap((name) => node.props[name] ?? []);
  return [...own, ...(node.children ?? []).flatMap(wordsIn)];
}

/** All that the mounted screens show or tell a screen reader, those beneath the open one too. */
export function mountedTexts(): string[] {
  return [screen.toJSON()].flat().flatMap(wordsIn);
}

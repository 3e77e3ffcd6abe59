import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { addMember, addNotification, backend, mockApi, press, renderApp } from '@/testing';
import { notificationRoute } from './notification-route';

test.each([
  ['encourage', 'a', '/posts/a'],
  ['comment', 'a', '/posts/a'],
  ['follow', 'a', '/users/a'],
  ['news', 'a', '/library/a'],
  ['reminder', 'a', '/items/a'],
  ['reminder', null, '/checklists'],
  ['milestone', null, '/profile'],
  ['news', '../settings', '/library/..%2Fsettings'],
  ['hidden', 'a', '/pages/rules'],
  ['from-a-newer-server', 'a', '/notifications'],
  ['comment', null, '/notifications'],
])('%s about %s leads to %s', (kind, refId, route) => {
  expect(notificationRoute({ kind, refId })).toBe(route);
});

test('opening an entry marks it read, even when its target has gone', async () => {
  addNotification({ kind: 'milestone', payload: { categoryKind: 'books' } });
  addNotification({ kind: 'news', refId: randomUUID(), payload: { title: 'Spring' } });
  await renderApp('/', { as: addMember() });
  await press('Notifications, 2 unread');
  await press(/^News: Spring/);
  await screen.findByText('No longer available');
  expect(backend.notifications).toMatchObject([{ read: true }, { read: false }]);
});

test('the bell stops counting at 99', async () => {
  for (let count = 0; count < 100; count++) addNotification({ kind: 'follow' });
  await renderApp('/', { as: addMember() });
  expect(
    await screen.findByRole('button', { name: 'Notifications, 99+ unread' }),
  ).toBeOnTheScreen();
});

test('a reminder names the next small step and opens the checklists', async () => {
  const next = { id: 'a', title: 'Socks' };
  addNotification({ kind: 'reminder', payload: { reason: 'overdue', count: 3, next } });
  await renderApp('/notifications', { as: addMember() });
  await screen.findByText('Start with: Socks');
  await press(/3 items slipped past their date/);
  expect(await screen.findByRole('heading', { name: 'Checklists' })).toBeOnTheScreen();
});

test('an entry of a kind that only a newer server knows spoils no other', async () => {
  addNotification({ kind: 'hidden', excerpt: 'Buy my boxes' });
  addNotification({ kind: 'poll', payload: { question: 'Which?' } });
  const page = { items: backend.notifications, nextCursor: null };
  mockApi.use(http.get('*/api/notifications', () => HttpResponse.json(page)));
  await renderApp('/notifications', { as: addMember() });
  expect(
    await screen.findByRole('button', { name: /^An editor has hidden your post.*Buy my boxes/ }),
  ).toBeOnTheScreen();
});

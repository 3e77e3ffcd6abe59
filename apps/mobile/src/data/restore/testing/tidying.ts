import { waitFor } from '@testing-library/react-native';
import { itemsOf } from '@tidy/domain';
import { backend, fill, pass, press, renderApp, signInByLink } from '@/testing';
import { currentSession } from '../../session/session-state';

export const WORK = { notes: 'Two bags', photos: [{ phase: 'before' }] };

export const firstItem = ({ server }) => itemsOf(server.journey().categories[0])[0];

export async function tidy(account, notes = WORK.notes) {
  await renderApp(`/items/${firstItem(account).id}`, { as: account });
  await fill('Notes', notes);
  await press('Add photo, before');
  await press('Choose from library');
  await waitFor(() => expect(firstItem(account)).toMatchObject({ ...WORK, notes }));
  await pass(1000);
}

export async function afterRestoreSignIn({ user }) {
  const isLost = !backend.accounts.has(user.email);
  backend.sessions.clear();
  await renderApp();
  await waitFor(() => expect(currentSession()).toBeNull());
  await signInByLink(user.email);
  if (isLost) await press('Bring it back');
}

import { QueryClient } from '@tanstack/react-query';
import { createClient, hasErrorCode, type Api, type RouteRequest } from '@tidy/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Session {
  editor: { id: string; email: string; token: string } | null;
  /** Why the sign-in screen is showing, unless by choice. */
  exit: 'ended' | 'not_editor' | null;
}

export const useSession = create(
  persist<Session>(() => ({ editor: null, exit: null }), { name: 'tidy-console:session' }),
);

// Another tab may have signed in or out.
addEventListener('storage', ({ key }) => {
  if (key === useSession.persist.getOptions().name) void useSession.persist.rehydrate();
});

// The client already repeats a read once, and an editor should hear of an outage at once.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe((now, before) => {
  if (now.editor?.id !== before.editor?.id) queryClient.clear();
});

const clientWith = (token?: string): Api =>
  createClient({ baseUrl: location.origin, token: () => token ?? null });

export const api: Api = async (name, ...request) => {
  const token = useSession.getState().editor?.token;
  try {
    return await clientWith(token)(name, ...request);
  } catch (error) {
    const isCurrent = token !== undefined && token === useSession.getState().editor?.token;
    if (isCurrent && hasErrorCode(error, 'unauthenticated', 'account_deleted', 'editors_only')) {
      useSession.setState({
        editor: null,
        exit: error.code === 'editors_only' ? 'not_editor' : 'ended',
      });
    }
    throw error;
  }
};

export async function signIn(body: RouteRequest<'POST /api/sessions'>['body']): Promise<void> {
  const { token, user } = await api('POST /api/sessions', { body });
  if (user.role === 'editor') {
    useSession.setState({ editor: { id: user.id, email: user.email, token }, exit: null });
    return;
  }
  useSession.setState({ exit: 'not_editor' });
  await clientWith(token)('DELETE /api/sessions/current');
}

export async function signOut(): Promise<void> {
  await api('DELETE /api/sessions/current');
  useSession.setState({ editor: null, exit: null });
}

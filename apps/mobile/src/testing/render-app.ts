import { cleanup, configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { saveSession } from '@/data/session/session-state';
import { openSession, resetBackend, type Account } from './backend';
import { mockApi } from './mock-api';
import { resetPhone } from './phone';

// The time is fake, so a long limit costs a passing test nothing.
configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockApi.listen({ onUnhandledFrame: 'error' }));
beforeEach(() => {
  // Storage and syncing update the screen in their own time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00') });
  resetBackend();
  resetPhone();
});
afterEach(async () => {
  await cleanup();
  mockApi.resetHandlers();
});
afterAll(() => mockApi.close());

/**
 * Starts the whole app at a path, signed in `as` an account if one is given. Calling it again is
 * a restart: the phone's storage stays. Each test begins at 9:00 on 1 March 2027.
 */
export async function renderApp(path = '/', { as }: { as?: Account } = {}) {
  await cleanup();
  if (as) saveSession(openSession(as));
  return renderRouter('./src/app', { initialUrl: path });
}

import type { Quote } from '@tidy/api';
import type { Day } from '@tidy/domain';
import { SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { sessionApi, useSession, useUser } from '@/data/session';
import { accountStore } from '@/data/storage/account-store';
import { storedJson } from '@/data/storage/stored-json';
import { afterFirstScreen } from '@/device/first-screen';

const keyFor = (language: Language): string =>
  language === SOURCE_LANGUAGE ? 'quotes' : `quotes-${language}`;

/**
 * The editors' quotes as the device last heard them, or null until its first try has ended. A newer
 * list waits until the screen is left or the day turns, so a quote never changes while it is read.
 */
export function useServerQuotes(today: Day, language: Language): readonly Quote[] | null {
  const token = useSession()?.token;
  const { id } = useUser();
  const stored = useMemo(
    () => storedJson<Quote[]>(accountStore(id), keyFor(language)),
    [id, language],
  );
  const [shown, setShown] = useState(() => ({ today, quotes: stored.read() }));
  if (shown.today !== today) setShown({ today, quotes: stored.read() ?? shown.quotes });

  useFocusEffect(
    useCallback(
      () => () => setShown((now) => ({ ...now, quotes: stored.read() ?? now.quotes })),
      [stored],
    ),
  );

  useEffect(() => {
    if (!token) return undefined;
    let wanted = true;
    const cancel = afterFirstScreen(() => {
      void sessionApi(token)('GET /api/quotes', { query: { language } })
        .then(({ quotes }) => wanted && stored.write(quotes))
        // Without an answer the stored or the bundled quotes serve.
        .catch(() => {})
        .then(() => setShown((now) => ({ ...now, quotes: now.quotes ?? stored.read() ?? [] })));
    });
    return () => {
      wanted = false;
      cancel();
    };
  }, [token, stored, today, language]);

  return shown.quotes;
}

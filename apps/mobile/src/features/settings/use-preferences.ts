import { useLingui } from '@lingui/react/macro';
import type { User } from '@tidy/api';
import { useEffect, useRef, useState } from 'react';
import { useInstantChanges } from '@/data/request';
import { changeUser, currentSession } from '@/data/session';
import { useFreshUser } from '@/data/use-fresh-user';
import { showToast } from '@/ui';

export type Preferences = User['notifyPrefs'] & Pick<User, 'reminderHour'>;
type Change = Partial<Preferences>;

interface PreferenceEditor {
  /** The server's values, with the changes that are still being sent laid over them. */
  preferences: Preferences;
  change: (change: Change) => void;
  /** The changes that failed and have not been made again, and the latest cause. */
  failure: { change: Change; error: unknown } | undefined;
}

export function usePreferences(): PreferenceEditor {
  const { t } = useLingui();
  const user = useFreshUser();
  const [failure, setFailure] = useState<PreferenceEditor['failure']>();
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function send(wanted: Change): Promise<void> {
    if (currentSession()?.user.id !== user.id) return;
    const { reminderHour, ...notifyPrefs } = wanted;
    await changeUser({ notifyPrefs, ...(reminderHour !== undefined && { reminderHour }) });
    setFailure((earlier) => {
      const left = Object.entries(earlier?.change ?? {}).filter(([name]) => !(name in wanted));
      return earlier && left.length > 0
        ? { ...earlier, change: Object.fromEntries(left) }
        : undefined;
    });
  }

  const [preferences, change] = useInstantChanges<Preferences>(
    `${user.id} preferences`,
    { ...user.notifyPrefs, reminderHour: user.reminderHour },
    send,
    (error, wanted) => {
      setFailure((earlier) => ({ change: { ...earlier?.change, ...wanted }, error }));
      if (!shown.current) showToast(t`Your change to Settings was not saved`);
    },
  );
  return { preferences, change, failure };
}

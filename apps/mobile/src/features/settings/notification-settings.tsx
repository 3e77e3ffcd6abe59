import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '@/data/failure-message';
import { PushNotice } from '@/features/push';
import { formatHour } from '@/formats/times';
import { Button, Notice, OpeningRow, RowGroup, Section } from '@/ui';
import { SwitchRow } from '@/ui/forms/switch-row';
import { ReminderHourSheet } from './reminder-hour-sheet';
import { usePreferences, type Preferences } from './use-preferences';

export function NotificationSettings(): ReactElement {
  const { t } = useLingui();
  const { preferences, change, failure } = usePreferences();
  const [choosingHour, setChoosingHour] = useState(false);
  const switchOf = (name: Exclude<keyof Preferences, 'reminderHour'>) => ({
    on: preferences[name],
    onChange: (on: boolean) => change({ [name]: on }),
  });

  return (
    <Section title={t`Notifications`}>
      <PushNotice />
      <RowGroup>
        <SwitchRow
          icon="bell"
          label={t`Reminders`}
          detail={t`What is due, and what has slipped`}
          {...switchOf('reminders')}
        />
        {preferences.reminders && (
          <OpeningRow
            icon="clock"
            label={t`Reminder time`}
            value={formatHour(preferences.reminderHour)}
            onPress={() => setChoosingHour(true)}
          />
        )}
        <SwitchRow
          icon="heart"
          label={t`Community`}
          detail={t`Encouragement, comments, follows`}
          {...switchOf('social')}
        />
        <SwitchRow
          icon="book-open"
          label={t`News`}
          detail={t`From the editors`}
          {...switchOf('news')}
        />
        <SwitchRow
          icon="mail"
          label={t`Weekly mail`}
          detail={t`Progress and replies, on Sundays`}
          {...switchOf('weeklyMail')}
        />
      </RowGroup>
      {failure && (
        <Notice
          tone="danger"
          title={t`Your change was not saved`}
          body={failureMessage(failure.error)}
        >
          <Button
            label={t`Save again`}
            variant="secondary"
            onPress={() => change(failure.change)}
          />
        </Notice>
      )}
      {choosingHour && (
        <ReminderHourSheet
          hour={preferences.reminderHour}
          onChange={(reminderHour) => change({ reminderHour })}
          onClose={() => setChoosingHour(false)}
        />
      )}
    </Section>
  );
}

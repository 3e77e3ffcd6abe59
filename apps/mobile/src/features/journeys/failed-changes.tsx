import { useLingui } from '@lingui/react/macro';
import type { FailedChange } from '@tidy/sync/device';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mayMake, useJourney, useRole, useFailedChanges } from '@/data/journeys';
import { newId } from '@/platform/runtime/ids';
import { Button, Card, ConfirmDialog, Notice, showToast, Text } from '@/ui';
import { remediesFor, type Remedy } from './failed-change-remedies';
import { explainFailedChange } from './failed-change-words';
import { notSavedMessage, useChange } from './use-change';

type Alike = [FailedChange, ...FailedChange[]];

/**
 * Tells of the user's changes that failed: all of them, or only those `about` one item or farewell.
 */
export function FailedChanges({ about }: { about?: string }): ReactElement[] {
  const notices = new Map<string, Alike>();
  for (const failedChange of useFailedChanges().failedChanges) {
    const { id, recordId, parentId, reason, text } = failedChange;
    if (about !== undefined && recordId !== about && parentId !== about) continue;
    // Each text needs its own answer, whereas ten refused ticks need one notice.
    const key = text === null ? reason : id;
    const alike = notices.get(key);
    if (alike) alike.push(failedChange);
    else notices.set(key, [failedChange]);
  }
  return [...notices].map(([key, alike]) => <FailedChangeNotice key={key} alike={alike} />);
}

function FailedChangeNotice({ alike }: { alike: Alike }) {
  const [failedChange] = alike;
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const { dismiss } = useFailedChanges();
  const [asking, setAsking] = useState(false);
  const role = useRole();
  const { id, text } = failedChange;
  const remedies = remediesFor(failedChange, journey).filter(({ toEdits }) =>
    mayMake(role, toEdits(id)),
  );
  const title = explainFailedChange(failedChange, alike.length - 1, journey);
  const letGo = () =>
    void dismiss(...alike.map((each) => each.id)).catch(() => showToast(notSavedMessage()));

  async function apply({ toEdits }: Remedy) {
    if (await change(toEdits(newId()), t`Your text is back`)) letGo();
  }

  if (text === null) {
    return (
      <Notice tone="late" title={title}>
        <Button variant="secondary" label={t`Dismiss`} onPress={letGo} />
      </Notice>
    );
  }
  return (
    <Notice tone="late" title={title} body={t`Here is what you wrote.`}>
      <Card style={styles.text}>
        <Text selectable>{text}</Text>
      </Card>
      {remedies.map((remedy) => (
        <Button
          key={remedy.label}
          variant="secondary"
          label={remedy.label}
          onPress={() => void apply(remedy)}
        />
      ))}
      <Button variant="quiet" label={t`Discard`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          destructive
          title={t`Discard what you wrote?`}
          body={t`This is the only copy of it.`}
          confirmLabel={t`Discard it`}
          onConfirm={letGo}
          onCancel={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ text: { width: '100%' } });

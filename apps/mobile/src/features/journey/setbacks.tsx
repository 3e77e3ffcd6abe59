import { useLingui } from '@lingui/react/macro';
import type { Setback } from '@tidy/sync/device';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mayMake, useJourney, useRole, useSetbacks } from '@/data/journey';
import { newId } from '@/platform/ids';
import { Button, Card, ConfirmDialog, Notice, showToast, Text } from '@/ui';
import { remediesFor, type Remedy } from './setback-remedies';
import { explainSetback } from './setback-words';
import { notSavedMessage, useChange } from './use-change';

type Alike = [Setback, ...Setback[]];

/** What the user did that did not hold, all of it or only that `about` one item or farewell. */
export function Setbacks({ about }: { about?: string }): ReactElement[] {
  const notices = new Map<string, Alike>();
  for (const setback of useSetbacks().setbacks) {
    const { id, recordId, parentId, reason, text } = setback;
    if (about !== undefined && recordId !== about && parentId !== about) continue;
    // Each text needs its own answer, whereas ten refused ticks need one notice.
    const key = text === null ? reason : id;
    const alike = notices.get(key);
    if (alike) alike.push(setback);
    else notices.set(key, [setback]);
  }
  return [...notices].map(([key, alike]) => <SetbackNotice key={key} alike={alike} />);
}

function SetbackNotice({ alike }: { alike: Alike }) {
  const [setback] = alike;
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const { dismiss } = useSetbacks();
  const [asking, setAsking] = useState(false);
  const role = useRole();
  const { id, text } = setback;
  const remedies = remediesFor(setback, journey).filter(({ toEdits }) =>
    mayMake(role, toEdits(id)),
  );
  const title = explainSetback(setback, alike.length - 1, journey);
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

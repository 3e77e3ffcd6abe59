import { useLingui } from '@lingui/react/macro';
import type { Setback } from '@tidy/sync/device';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mayMake, useJourney, useRole, useSetbacks } from '@/data/journey';
import { newId } from '@/platform/ids';
import { Button, Card, ConfirmDialog, Notice, showToast, Text } from '@/ui';
import { explainSetback, remediesFor, type Remedy } from './setback-remedies';
import { notSavedMessage, useChange } from './use-change';

/** What the user did that did not hold, all of it or only that `about` one item and photos. */
export function Setbacks({ about }: { about?: string }): ReactElement[] {
  return useSetbacks()
    .setbacks.filter(
      ({ recordId, type }) => about === undefined || recordId === about || type === 'photo',
    )
    .map((setback) => <SetbackNotice key={setback.id} setback={setback} />);
}

function SetbackNotice({ setback }: { setback: Setback }) {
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
  const letGo = () => void dismiss(id).catch(() => showToast(notSavedMessage()));

  async function apply({ toEdits }: Remedy) {
    if (await change(toEdits(newId()), t`Your text is back`)) letGo();
  }

  if (text === null) {
    return (
      <Notice tone="late" title={explainSetback(setback, journey)}>
        <Button variant="secondary" label={t`Dismiss`} onPress={letGo} />
      </Notice>
    );
  }
  return (
    <Notice tone="late" title={explainSetback(setback, journey)} body={t`Here is what you wrote.`}>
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

import { useLingui } from '@lingui/react/macro';
import { activeCategory, CATEGORY_KINDS, isCategoryKind } from '@tidy/domain';
import type { Added, Source } from '@tidy/domain/import';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJsonDraft } from '@/data/forms/drafts';
import { useForm } from '@/data/forms/use-form';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { goBack } from '@/go-back';
import {
  Button,
  FormFields,
  Header,
  Notice,
  Screen,
  size,
  Stack,
  Text,
  TextField,
  TopBar,
} from '@/ui';
import { refusalWords } from './import-words';
import { LastImport } from './last-import';
import { Preview } from './preview';
import { readChosenFile, readPasted, type Refusal } from './source';

type Origin = 'pasted' | 'file';

export function ImportScreen(): ReactElement {
  const { t } = useLingui();
  const { into } = useLocalSearchParams<{ into?: string }>();
  const journey = useJourney();
  const today = useToday();

  const form = useForm({
    draft: 'pasted-list',
    stored: { text: '' },
    send: ({ values }) => begin('pasted', readPasted(values.text, today)),
    keepsDraft: true,
  });
  const [lastAdded, setLastAdded] = useJsonDraft<Added>(`last-import.${journey.id}`, []);
  const [read, setRead] = useState<{ from: Origin; result: Source | Refusal | 'busy' | null }>();
  const { from, result } = read ?? {};
  const title = t`Bring your list`;

  async function begin(origin: Origin, reading: Promise<Source | Refusal | null>): Promise<void> {
    setRead({ from: origin, result: 'busy' });
    setRead({
      from: origin,
      result: await reading.catch(() => ({ problem: 'unreadable' }) as const),
    });
  }

  if (result && result !== 'busy' && 'tables' in result) {
    const active = activeCategory(journey);
    return (
      <Preview
        guess={result}
        firstKind={isCategoryKind(into) ? into : (active?.kind ?? CATEGORY_KINDS[0])}
        onBack={() => setRead(undefined)}
        onAdded={(added) => {
          if (added.length > 0) setLastAdded(added);
          if (from === 'pasted') form.discard();
        }}
      />
    );
  }

  const busy = result === 'busy';
  const refusal = result && !busy ? refusalWords(result) : undefined;
  return (
    <Screen
      title={title}
      topBar={<TopBar onBack={() => goBack('/checklists')} />}
      footer={<Button label={t`Preview`} busy={busy && from === 'pasted'} onPress={form.submit} />}
    >
      <Header title={title} below={t`You’ll see it all before anything is added.`} />
      <FormFields form={form}>
        <TextField
          {...form.text('text')}
          multiline
          label={t`Paste from your notes`}
          hint={t`One item on each line. Headings become sub-categories, and ticks are kept.`}
          placeholder={t`Hall cupboard:\n- Winter coats\n- Scarves and gloves`}
          error={from === 'pasted' ? refusal : undefined}
          autoCorrect={false}
          style={styles.list}
        />
      </FormFields>
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="file-text"
          label={t`Choose a CSV or Excel file`}
          busy={busy && from === 'file'}
          onPress={() => void begin('file', readChosenFile(today))}
        />
        {from === 'file' && refusal && (
          <Notice tone="danger" title={t`This file wasn’t read`} body={refusal} />
        )}
        <Text variant="small" color="soft">
          {t`A spreadsheet of your own, or an export from another app. You can choose what each column means.`}
        </Text>
      </Stack>
      <LastImport added={lastAdded} />
    </Screen>
  );
}

// A fixed height, so that a long list scrolls in its field and the buttons stay in reach.
const styles = StyleSheet.create({ list: { height: size.textArea * 2 } });

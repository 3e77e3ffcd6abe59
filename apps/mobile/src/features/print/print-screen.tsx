import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, isCategoryKind, itemsOf } from '@tidy/domain';
import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJsonDraft } from '@/data/forms/drafts';
import { useJourney } from '@/data/journeys';
import { useRequest } from '@/data/request';
import { useToday } from '@/data/today';
import { categoryName, JourneySwitch } from '@/features/journeys';
import { goBack } from '@/go-back';
import { print } from '@/platform/sharing/printer';
import { Button, Failure, Header, RowGroup, Screen, Section, TopBar } from '@/ui';
import { Chips, Segmented } from '@/ui/forms/choices';
import { SwitchRow } from '@/ui/forms/switch-row';
import { checklistPage } from './page';
import { PAPERS, usualPaper, type Paper } from './papers';

export function PrintScreen(): ReactElement {
  const { t } = useLingui();
  const { of } = useLocalSearchParams<{ of?: string }>();
  const journey = useJourney();
  const today = useToday();
  const [kind, setKind] = useState(isCategoryKind(of) ? of : null);
  const [paper, setPaper] = useJsonDraft<Paper>('paper', usualPaper(getLocales()[0].regionCode));
  const [withDone, setWithDone] = useState(true);
  const [withBlanks, setWithBlanks] = useState(kind !== null);
  const request = useRequest(() => t`Printing didn’t start. Try again.`);
  const count = journey.categories
    .filter((category) => kind === null || category.kind === kind)
    .flatMap(itemsOf)
    .filter(({ done }) => withDone || !done).length;

  function start(): void {
    const options = { kind, paper, withDone, withBlanks, today };
    request.run(() =>
      print({ ...PAPERS[paper], html: (fontUrl) => checklistPage(journey, options, fontUrl) }),
    );
  }

  const title = t`Print a checklist`;
  return (
    <Screen
      title={title}
      topBar={<TopBar onBack={() => goBack('/checklists')} />}
      footer={
        <>
          <Failure reason={request.failure} />
          <Button
            icon="printer"
            label={plural(count, { 0: 'Print', one: 'Print # item', other: 'Print # items' })}
            busy={request.busy}
            onPress={start}
          />
        </>
      }
    >
      <Header
        title={title}
        below={t`For the fridge door. Your notes and photos stay off it, and you can also save it as a PDF.`}
      />
      <JourneySwitch />
      <Section title={t`What to print`} gap="xs">
        <Chips
          label={t`What to print`}
          options={[
            { value: null, label: t`The whole journey` },
            ...CATEGORY_KINDS.map((value) => ({ value, label: categoryName(value) })),
          ]}
          value={kind}
          onChange={setKind}
        />
      </Section>
      <Section title={t`Paper size`}>
        <Segmented<Paper>
          label={t`Paper size`}
          options={[
            { value: 'A4', label: t`A4` },
            { value: 'Letter', label: t`US Letter` },
          ]}
          value={paper}
          onChange={setPaper}
        />
      </Section>
      <RowGroup>
        <SwitchRow label={t`Include what’s done`} on={withDone} onChange={setWithDone} />
        <SwitchRow label={t`Blank lines to write on`} on={withBlanks} onChange={setWithBlanks} />
      </RowGroup>
    </Screen>
  );
}

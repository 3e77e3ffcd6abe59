import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CATEGORY_KINDS, type CategoryKind } from '@tidy/domain';
import { listFrom, planImport, type Added, type DateOrder, type Source } from '@tidy/domain/import';
import { useMemo, useState, type ReactElement } from 'react';
import { useJourney, useStoredRecords } from '@/data/journeys';
import { useToday } from '@/data/today';
import { deviceTimeZone } from '@/device/time-zone';
import {
  categoryName,
  itemTitle,
  openCategory,
  subCategoryName,
  useChange,
} from '@/features/journeys';
import { Button, Header, RowGroup, Screen, Section, TopBar } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { SwitchRow } from '@/ui/forms/switch-row';
import { ColumnChoices } from './column-choices';
import { summaryWords } from './import-words';
import { NewItems } from './new-items';
import { HeadingLines, KnownLines, LeftOutLines } from './other-lines';
import { DateChoice, Remarks } from './remarks';

interface PreviewProps {
  guess: Source;
  firstKind: CategoryKind;
  onBack: () => void;
  onAdded: (added: Added) => void;
}

export function Preview({ guess, firstKind, onBack, onAdded }: PreviewProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const change = useChange();
  const current = useJourney();
  const { isErased, records } = useStoredRecords();
  // Held still while saving, or the preview would turn into "nothing new" on its way out.
  const [savedOnto, setSavedOnto] = useState<typeof current>();
  const journey = savedOnto ?? current;
  const [source, setSource] = useState(guess);
  const [kind, setKind] = useState(firstKind);
  const [order, setOrder] = useState<DateOrder>();
  const [fills, setFills] = useState(true);
  const [now] = useState(() => new Date());
  const subCategory = t`My list`;

  const list = useMemo(
    () => listFrom(source, { today, timeZone: deviceTimeZone(), order }),
    [source, today, order],
  );
  const { entries, question } = list;
  const plan = useMemo(
    () =>
      planImport(journey, entries, {
        kind,
        subCategory,
        itemTitle,
        subCategoryName,
        now,
        isErased,
        records,
      }),
    [journey, entries, kind, subCategory, now, isErased, records],
  );
  const { newCount, additions } = plan;
  const fillCount = plan.fillings.length;
  const edits = fills ? [...additions, ...plan.fillings] : additions;
  const undecided = question !== null && order === undefined;

  function setIsHeading(number: number, isHeading: boolean): void {
    setSource({ ...source, isHeading: new Map(source.isHeading).set(number, isHeading) });
  }

  async function add(): Promise<void> {
    setSavedOnto(journey);
    const confirmation =
      newCount > 0
        ? plural(newCount, { one: '# item added', other: '# items added' })
        : plural(fillCount, { one: '# item filled in', other: '# items filled in' });
    if (!(await change(edits, confirmation))) return setSavedOnto(undefined);
    onAdded(additions.map(({ id }) => id));
    openCategory(plan.groups[0]?.kind ?? kind);
  }

  const title = t`Check your list`;
  const action =
    newCount > 0
      ? plural(newCount, { one: 'Add # item', other: 'Add # items' })
      : plural(fillCount, { 0: 'Nothing to add', one: 'Fill in # item', other: 'Fill in # items' });
  return (
    <Screen
      title={title}
      topBar={<TopBar onBack={onBack} />}
      footer={
        <Button
          label={undecided ? t`Choose the date first` : action}
          disabled={undecided || edits.length === 0 || plan.overflow !== null}
          busy={savedOnto !== undefined}
          onPress={() => void add()}
        />
      }
    >
      <Header
        title={title}
        below={summaryWords(newCount, plan.known.length, list.leftOut.length)}
      />
      {question && <DateChoice question={question} order={order} onChange={setOrder} />}
      {entries.some((entry) => entry.kind === null) && (
        <Section title={t`Add to`} gap="xs">
          <Chips
            label={t`Add to`}
            options={CATEGORY_KINDS.map((value) => ({ value, label: categoryName(value) }))}
            value={kind}
            onChange={setKind}
          />
        </Section>
      )}
      <Remarks journey={journey} plan={plan} />
      {fillCount > 0 && (
        <RowGroup>
          <SwitchRow
            label={plural(fillCount, {
              one: 'Fill in # item that you already have',
              other: 'Fill in # items that you already have',
            })}
            detail={t`Adds the list’s ticks, notes and homes. Nothing of yours is replaced.`}
            on={fills}
            onChange={setFills}
          />
        </RowGroup>
      )}
      <ColumnChoices source={source} today={today} onChange={setSource} />
      <LeftOutLines list={list} isTable={source.table !== null} />
      <HeadingLines list={list} onMakeItem={(number) => setIsHeading(number, false)} />
      <NewItems
        groups={plan.groups}
        today={today}
        showsDates={!undecided}
        onMakeHeading={
          source.table?.uses.includes('ownList') ? null : (number) => setIsHeading(number, true)
        }
      />
      <KnownLines known={plan.known} />
    </Screen>
  );
}

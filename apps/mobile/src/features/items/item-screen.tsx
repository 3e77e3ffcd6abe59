import { useLingui } from '@lingui/react/macro';
import {
  findItem,
  localDay,
  markNoneOwned,
  setReminder,
  type Item,
  type PlacedItem,
} from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  useFailedChanges,
  useJourney,
  useJourneySummary,
  useMay,
  usePeople,
} from '@/data/journeys';
import { useItemPhotos } from '@/data/photos';
import { useStoredSitting } from '@/data/sitting';
import { hasGuests } from '@/data/storage/journey-list';
import { useToday } from '@/data/today';
import { AlbumRow } from '@/features/farewells';
import {
  categoryName,
  isLate,
  itemTip,
  itemTitle,
  JourneySwitch,
  LockedNotice,
  NoLongerAvailable,
  openShare,
  openSitting,
  FailedChanges,
  subCategoryName,
  SyncPill,
  useChange,
  usePaused,
  useSetDone,
} from '@/features/journeys';
import { SittingsRow } from '@/features/past-sittings';
import { ItemPhotosSection } from '@/features/photos';
import { calendarDay, spokenDay } from '@/formats/days';
import { goBack } from '@/go-back';
import {
  Button,
  Header,
  Icon,
  IconButton,
  Inline,
  Row,
  RowGroup,
  Screen,
  Text,
  TopBar,
} from '@/ui';
import { SwitchRow } from '@/ui/forms/switch-row';
import { AssigneeRow } from './assignee-row';
import { HomeField } from './home-field';
import { ItemElsewhere } from './item-elsewhere';
import { ItemSheets, type ItemSheet } from './item-sheets';
import { NotesField } from './notes-field';
import { useAskBeforeLeaving } from './use-ask-before-leaving';
import { useSavedText } from './use-saved-text';

export function ItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const placed = findItem(useJourney(), id);
  const [seenId, setSeenId] = useState<string>();
  if (placed && seenId !== id) setSeenId(id);
  if (placed) return <ItemDetail key={id} placed={placed} />;
  return seenId === id ? <NoLongerAvailable /> : <ItemElsewhere key={id} id={id} />;
}

function ItemDetail({ placed }: { placed: PlacedItem }) {
  const { item, subCategory, category } = placed;
  const { t } = useLingui();
  const today = useToday();
  const paused = usePaused(today);
  const change = useChange();
  const may = useMay();
  const summary = useJourneySummary();
  const [sheet, setSheet] = useState<ItemSheet>();
  const underWay = useStoredSitting().value?.itemId === item.id;
  const hasPhotos = useItemPhotos(item).length > 0;
  const title = itemTitle(item);
  const tip = itemTip(item);
  const locked = category.status === 'locked';
  const ticks = may.tick && !locked;
  const notes = may.note && !locked;
  const plans = may.plan && !locked;
  const late = isLate(item, locked || paused, today);
  const place = [categoryName(category.kind)];
  if (category.subCategories.length > 1) place.push(subCategoryName(subCategory));
  const homeText = useSavedText(item, 'home');
  const notesText = useSavedText(item, 'notes');
  const { abandon, question } = useAskBeforeLeaving([homeText, notesText]);
  const message = notesText.input.error ?? homeText.input.error;
  // Such a text is offered back beside the fields, since whoever types there cannot see the top.
  const hasLostText = useFailedChanges().failedChanges.some(
    ({ recordId, text }) => recordId === item.id && text !== null,
  );
  const leave = () => goBack(`/checklists/${category.kind}`);

  function leaveDeleted(): void {
    abandon();
    leave();
  }

  const buttons = (
    <Inline gap="xs">
      {hasPhotos && may.share && (
        <IconButton label={t`Share`} icon="share" onPress={() => openShare(item)} />
      )}
      {!locked && may.arrange && (
        <IconButton
          label={t`Options for ${title}`}
          icon="ellipsis"
          onPress={() => setSheet('menu')}
        />
      )}
    </Inline>
  );
  return (
    <Screen
      title={title}
      topBar={
        <TopBar onBack={leave} trailing={buttons}>
          <SyncPill brief={hasPhotos}>
            <Text variant="small" color="soft" centered numberOfLines={2}>
              {place.join(' · ')}
            </Text>
          </SyncPill>
        </TopBar>
      }
      // A field's own error may lie behind the footer or the keyboard, so the footer repeats it.
      footer={
        (ticks || message) && (
          <>
            {message && (
              <Text variant="small" color="danger" aria-hidden>{t`Not saved: ${message}`}</Text>
            )}
            {ticks && <DoneButton item={item} />}
          </>
        )
      }
    >
      <Header title={title} />
      {summary && summary.role !== 'owner' && <JourneySwitch />}
      {item.done && <DoneLine {...placed} />}
      {tip !== undefined && <Text color="soft">{tip}</Text>}
      {!locked && may.sit && !item.done && (
        <Button
          variant="secondary"
          icon="play"
          label={underWay ? t`Go on tidying` : t`Start tidying`}
          onPress={() => openSitting(item)}
        />
      )}
      {locked && <LockedNotice />}
      {!hasLostText && <FailedChanges about={item.id} />}
      <ItemPhotosSection item={item} readOnly={locked || !may.photograph} />
      {category.kind === 'sentimental' && !locked && <AlbumRow />}
      <RowGroup>
        <Row
          icon="calendar"
          label={t`Due date`}
          detail={late && plans ? t`Past its date. Pick a new day.` : undefined}
          value={calendarDay(item.dueDate, today)}
          valueColor={late ? 'late' : 'soft'}
          onPress={plans ? () => setSheet('dueDate') : undefined}
        />
        {summary && hasGuests(summary) && (
          <AssigneeRow item={item} summary={summary} readOnly={locked} />
        )}
        {may.plan && (
          <SwitchRow
            icon="bell"
            label={t`Remind me`}
            on={item.reminderOn}
            disabled={locked}
            onChange={(on) => void change(setReminder(item, on))}
          />
        )}
      </RowGroup>
      {(notes || homeText.input.value !== '') && (
        <HomeField item={item} text={homeText} readOnly={!notes} />
      )}
      {hasLostText && <FailedChanges about={item.id} />}
      {(notes || notesText.input.value !== '') && <NotesField text={notesText} readOnly={!notes} />}
      {!locked && may.sit && <SittingsRow item={item} />}
      {ticks && !item.done && (
        <Button
          variant="quiet"
          icon="circle-slash"
          label={t`I don't have any`}
          onPress={() => void change(markNoneOwned(item, new Date()), t`${title} done`)}
        />
      )}
      {sheet && (
        <ItemSheets placed={placed} sheet={sheet} onSheet={setSheet} onDelete={leaveDeleted} />
      )}
      {question}
    </Screen>
  );
}

function DoneLine({ item, category }: PlacedItem) {
  const { t } = useLingui();
  const today = useToday();
  const day = item.doneAt && spokenDay(localDay(new Date(item.doneAt)), today);
  const name = usePeople()?.find(({ id }) => id === item.doneBy)?.displayName;
  const unnamed = day ? t`Done ${day}` : t`Done`;
  const done = day && name ? t`Done ${day} by ${name}` : unnamed;
  return (
    <Inline gap="sm">
      <Icon name="check" color={category.kind} bold />
      <Text variant="strong" color={category.kind}>
        {item.noneOwned ? t`${done} · I don't have any` : done}
      </Text>
    </Inline>
  );
}

function DoneButton({ item }: { item: Item }) {
  const { t } = useLingui();
  const setDone = useSetDone();
  return (
    <Button
      variant={item.done ? 'secondary' : 'primary'}
      icon={item.done ? 'rotate-ccw' : 'check'}
      label={item.done ? t`Mark not done` : t`Mark done`}
      onPress={() => void setDone(item, !item.done)}
    />
  );
}

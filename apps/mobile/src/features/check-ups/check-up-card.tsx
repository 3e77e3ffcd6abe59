import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  answerCheckUp,
  daysBetween,
  itemsOf,
  type CheckUpAnswer,
  type Day,
  type DueCheckUp,
} from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { itemPhotos, useQueuedPhotos } from '@/data/photos';
import { categoryName, itemTitle, openItem, useChange } from '@/features/journeys';
import { PhotoSlot, SlotGrid } from '@/features/photos';
import { newId } from '@/platform/runtime/ids';
import { Button, Card, Inline, Stack, Text } from '@/ui';
import { CreptBackSheet } from './crept-back-sheet';

const MOST_PHOTOS = 6;

export function CheckUpCard({ due, today }: { due: DueCheckUp; today: Day }): ReactElement {
  const { t } = useLingui();
  const change = useChange();
  const queued = useQueuedPhotos();
  const [creptBack, setCreptBack] = useState(false);
  const answer = (given: CheckUpAnswer, confirmation: string) =>
    void change(answerCheckUp(due, newId(), given), confirmation);
  const { category } = due;
  const name = categoryName(category.kind);
  const days = daysBetween(due.completedOn, today);
  const shown = itemsOf(category)
    .flatMap((item) =>
      itemPhotos(item, queued)
        .filter(({ phase }) => phase === 'after')
        .slice(-1)
        .map((photo) => ({ item, photo, title: itemTitle(item) })),
    )
    .slice(0, MOST_PHOTOS);

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color={category.kind}>
          {t`Check-up · ${name} · ${plural(days, { one: '# day on', other: '# days on' })}`}
        </Text>
        <Text variant="heading" level={2}>
          {shown.length > 0 ? t`Does it still look like this?` : t`Is it still as you left it?`}
        </Text>
      </Stack>
      {shown.length > 0 && (
        <SlotGrid>
          {shown.map(({ item, photo, title }) => (
            <PhotoSlot
              key={photo.id}
              photo={photo}
              label={t`${title}, after tidying`}
              onPress={() => openItem(item)}
            />
          ))}
        </SlotGrid>
      )}
      <Inline gap="sm">
        <Button
          variant="secondary"
          label={t`Still tidy`}
          onPress={() => answer('stillTidy', t`It has lasted. Well done.`)}
        />
        <Button variant="secondary" label={t`Not quite`} onPress={() => setCreptBack(true)} />
        <Button
          variant="quiet"
          label={t`Skip`}
          onPress={() => answer('skipped', t`Check-up skipped`)}
        />
      </Inline>
      {creptBack && <CreptBackSheet due={due} today={today} onClose={() => setCreptBack(false)} />}
    </Card>
  );
}

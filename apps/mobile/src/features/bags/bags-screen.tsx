import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { localDay } from '@tidy/domain';
import { goneBags, waitingBags } from '@tidy/domain/bags';
import { useState, type ReactElement } from 'react';
import { useJourney, useMay, useRole } from '@/data/journeys';
import { useToday } from '@/data/today';
import { JourneySwitch, FailedChanges, SyncPill, useChange } from '@/features/journeys';
import { briefDay } from '@/formats/days';
import { goBack } from '@/go-back';
import { Button, EmptyState, Header, Row, RowGroup, Screen, Section, TopBar } from '@/ui';
import { BagCard } from './bag-card';
import { BagSheets, type BagSheet } from './bag-sheets';
import { bagName } from './bag-words';
import { NewBagSheet } from './new-bag-sheet';

/** A journey may hold thousands, so each list grows only when asked. */
const AT_ONCE = 20;

export function BagsScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const may = useMay();
  const role = useRole();
  const today = useToday();
  const change = useChange();
  const [adding, setAdding] = useState(false);
  const [open, setOpen] = useState<{ id: string; sheet: BagSheet }>();
  const [shown, setShown] = useState(AT_ONCE);
  const waiting = waitingBags(journey);
  const gone = goneBags(journey);
  const goneShown = gone.slice(0, Math.max(0, shown - waiting.length));
  const openBag = journey.bags.find(({ id }) => id === open?.id);
  const title = t`Out the door`;

  return (
    <Screen
      title={title}
      topBar={
        <TopBar onBack={() => goBack('/checklists')}>
          <SyncPill />
        </TopBar>
      }
      footer={
        may.bag && (
          <Button
            variant={waiting.length > 0 ? 'secondary' : 'primary'}
            icon="plus"
            label={t`New bag`}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {journey.bags.length === 0 && role === 'owner' ? (
        <EmptyState
          icon="package"
          title={title}
          body={t`Put what you let go in a bag, and give it a place to go and a day to leave by. We’ll remind you until it’s gone.`}
        />
      ) : (
        <Header
          title={title}
          below={plural(waiting.length, {
            0: 'Nothing is waiting. The hall is clear.',
            one: '# bag is waiting',
            other: '# bags are waiting',
          })}
        />
      )}
      <JourneySwitch />
      <FailedChanges />
      {waiting.slice(0, shown).map((bag, place) => (
        <BagCard
          key={bag.id}
          bag={bag}
          today={today}
          first={place === 0}
          onChange={(edits, confirmation) => void change(edits, confirmation)}
          onSheet={(sheet) => setOpen({ id: bag.id, sheet })}
        />
      ))}
      {goneShown.length > 0 && (
        <Section title={plural(gone.length, { one: '# bag has gone', other: '# bags have gone' })}>
          <RowGroup>
            {goneShown.map((bag) => (
              <Row
                key={bag.id}
                icon="check"
                color="soft"
                label={bagName(bag)}
                value={briefDay(localDay(new Date(bag.goneAt)), today)}
                onPress={may.bag ? () => setOpen({ id: bag.id, sheet: 'menu' }) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {journey.bags.length > shown && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setShown(shown + AT_ONCE)} />
      )}
      {adding && <NewBagSheet onClose={() => setAdding(false)} />}
      {open && openBag && (
        <BagSheets
          bag={openBag}
          today={today}
          sheet={open.sheet}
          onSheet={(sheet) => setOpen(sheet && { id: open.id, sheet })}
        />
      )}
    </Screen>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { Item } from '@tidy/domain';
import { byFit, estimateOpenItems, lengthFor, SITTING_LENGTHS } from '@tidy/domain/sitting';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { categoryName, itemTip, itemTitle, openTab } from '@/features/journeys';
import { formatMinutes } from '@/formats/times';
import { goBack } from '@/go-back';
import {
  Button,
  Card,
  EmptyState,
  Header,
  LiveRegion,
  Notice,
  Screen,
  Stack,
  Text,
  TopBar,
  useHasLargeText,
} from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { ItemPicker } from './item-picker';

interface SetUpProps {
  /** The id of the item that the user came for. */
  wanted: string | undefined;
  /** The item of a sitting that a new one would end. */
  unfinished: Item | undefined;
  onBegin: (item: Item, minutes: number) => void;
}

export function SetUp({ wanted, unfinished, onBegin }: SetUpProps): ReactElement {
  const { t } = useLingui();
  const estimates = estimateOpenItems(useJourney());
  const [pickedId, setPickedId] = useState(wanted);
  const [length, setLength] = useState<number>();
  const [picking, setPicking] = useState(false);
  // In large text the question would leave no room above it, so it scrolls with the rest.
  const roomless = useHasLargeText();
  const picked = estimates.find(({ item }) => item.id === pickedId);
  const first = picked ?? estimates[0];
  const topBar = <TopBar onBack={() => goBack('/')} />;

  if (!first) {
    return (
      <Screen title={t`Start tidying`} topBar={topBar} centered>
        <EmptyState
          icon="check-check"
          title={t`Nothing is waiting`}
          body={t`Add an item to a checklist, or untick one to give it another look.`}
        >
          <Button label={t`Open the checklists`} onPress={() => openTab('/checklists')} />
        </EmptyState>
      </Screen>
    );
  }

  const available = length ?? lengthFor(first);
  const offered = byFit(estimates, available);
  const { item, kind, minutes } = picked ?? offered[0] ?? first;
  const name = categoryName(kind);
  const about = formatMinutes(minutes);
  const tip = itemTip(item);
  const earlier = unfinished && itemTitle(unfinished);
  const time = (
    <Stack gap="sm">
      <Text variant="strong">{t`How much time do you have?`}</Text>
      <Chips<number>
        label={t`How much time do you have?`}
        options={SITTING_LENGTHS.map((value) => ({ value, label: formatMinutes(value) }))}
        value={available}
        onChange={setLength}
      />
    </Stack>
  );
  return (
    <Screen
      title={t`Start tidying`}
      topBar={topBar}
      centered
      footer={
        <>
          {!roomless && time}
          <Button icon="play" label={t`Begin`} onPress={() => onBegin(item, available)} />
        </>
      }
    >
      <Header title={t`Start tidying`} below={t`One item, a step at a time. Skip any you like.`} />
      {roomless && time}
      <Card>
        <LiveRegion>
          <Stack gap="xs">
            <Text variant="label" color={kind}>{t`${name} · about ${about}`}</Text>
            <Text variant="heading" level={2}>
              {itemTitle(item)}
            </Text>
            {tip !== undefined && <Text color="soft">{tip}</Text>}
          </Stack>
        </LiveRegion>
        {offered.length > 1 && (
          <Button variant="secondary" label={t`Pick another`} onPress={() => setPicking(true)} />
        )}
      </Card>
      {minutes > available && (
        <Notice
          icon="clock"
          title={t`This may take more than one sitting`}
          body={t`Take out only as much as you can put back today.`}
        />
      )}
      {earlier !== undefined && (
        <Notice
          title={t`This ends your sitting with ${earlier}`}
          body={t`Its time and counts are kept.`}
        />
      )}
      {picking && (
        <ItemPicker
          offered={offered}
          onPick={({ id }) => {
            setLength(available);
            setPickedId(id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

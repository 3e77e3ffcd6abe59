import { useLingui } from '@lingui/react/macro';
import { addDays, type Bag, type Day, type Edit } from '@tidy/domain';
import { bagStep, changeBag, deleteBag, markBagGone, suggestedLeaveBy } from '@tidy/domain/bags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMay } from '@/data/journeys';
import { spokenDay } from '@/formats/days';
import { Button, Card, IconButton, Inline, space, Text } from '@/ui';
import type { BagSheet } from './bag-sheets';
import { bagName, destinationName, leaveByPhrase } from './bag-words';

const DAYS_TO_THINK = 30;

interface BagCardProps {
  bag: Bag;
  today: Day;
  /** Only the first bag's step stands out, however many are due. */
  first: boolean;
  onChange: (edits: Edit[], confirmation: string) => void;
  onSheet: (sheet: BagSheet) => void;
}

export function BagCard(props: BagCardProps): ReactElement {
  const { bag, today, onSheet } = props;
  const { t } = useLingui();
  const name = bagName(bag);
  const may = useMay();
  const when = leaveByPhrase(bag, today);
  return (
    <Card role="group" aria-label={name}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color={bag.leaveBy < today ? 'late' : 'soft'}>
            {bag.label ? `${destinationName(bag.destination)} · ${when}` : when}
          </Text>
        </View>
        {may.bag && (
          <IconButton
            label={t`Options for ${name}`}
            icon="ellipsis"
            color="soft"
            onPress={() => onSheet('menu')}
          />
        )}
      </View>
      {may.bag &&
        (bag.destination === 'notSure' ? (
          bagStep(bag, today) === 'review' && <Review {...props} />
        ) : (
          <Departure {...props} />
        ))}
    </Card>
  );
}

function Departure({ bag, today, first, onChange }: BagCardProps) {
  const { t } = useLingui();
  const name = bagName(bag);
  const step = bagStep(bag, today);

  function donate() {
    const leaveBy = suggestedLeaveBy('donate', today);
    const day = spokenDay(leaveBy, today);
    onChange(changeBag(bag, { destination: 'donate', leaveBy }), t`To be donated by ${day}`);
  }

  return (
    <>
      {step === 'donateUnsold' && (
        <Text color="soft">{t`Not sold? Someone will be glad of it, and you get the space back.`}</Text>
      )}
      <Inline gap="sm">
        {step === 'donateUnsold' && (
          <Button
            variant={first ? 'primary' : 'secondary'}
            label={t`Donate it instead`}
            onPress={donate}
          />
        )}
        <Button
          variant={first && step === 'leave' ? 'primary' : 'secondary'}
          icon="check"
          label={bag.destination === 'sell' ? t`It’s sold` : t`It’s gone`}
          onPress={() => onChange(markBagGone(bag, new Date()), t`Out the door: ${name}`)}
        />
      </Inline>
    </>
  );
}

function Review({ bag, today, first, onChange, onSheet }: BagCardProps) {
  const { t } = useLingui();
  const may = useMay();
  const leaveBy = addDays(today, DAYS_TO_THINK);
  const day = spokenDay(leaveBy, today);
  return (
    <>
      <Text color="soft">{t`Time for another look. Did you miss anything in it?`}</Text>
      <Inline gap="sm">
        <Button
          variant={first ? 'primary' : 'secondary'}
          label={t`Let it go`}
          onPress={() => onSheet('letGo')}
        />
        {may.deleteBags && (
          <Button
            variant="secondary"
            label={t`Keep it`}
            onPress={() => onChange(deleteBag(bag), t`Kept. Give it a home.`)}
          />
        )}
        <Button
          variant="quiet"
          label={t`More time`}
          onPress={() => onChange(changeBag(bag, { leaveBy }), t`Next look: ${day}`)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.sm },
  words: { flex: 1 },
});

import { useLingui } from '@lingui/react/macro';
import { addDays, type Bag, type Day } from '@tidy/domain';
import { bagStep, changeBag, deleteBag, markBagGone, suggestedLeaveBy } from '@tidy/domain/bags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChange } from '@/features/journey';
import { Button, Card, IconButton, Inline, space, spokenDay, Text } from '@/ui';
import type { BagSheet } from './bag-sheets';
import { bagName, destinationName, leaveByPhrase } from './bag-words';

const DAYS_TO_THINK = 30;

interface BagCardProps {
  bag: Bag;
  today: Day;
  onSheet: (sheet: BagSheet) => void;
}

export function BagCard(props: BagCardProps): ReactElement {
  const { bag, today, onSheet } = props;
  const { t } = useLingui();
  const name = bagName(bag);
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
        <IconButton
          label={t`Options for ${name}`}
          icon="ellipsis"
          color="soft"
          onPress={() => onSheet('menu')}
        />
      </View>
      {bag.destination === 'notSure' ? (
        bagStep(bag, today) === 'review' && <Review {...props} />
      ) : (
        <Departure {...props} />
      )}
    </Card>
  );
}

function Departure({ bag, today }: BagCardProps) {
  const { t } = useLingui();
  const change = useChange();
  const name = bagName(bag);
  const step = bagStep(bag, today);

  function donate() {
    const leaveBy = suggestedLeaveBy('donate', today);
    const day = spokenDay(leaveBy, today);
    void change(changeBag(bag, { destination: 'donate', leaveBy }), t`To be donated by ${day}`);
  }

  return (
    <>
      {step === 'donateUnsold' && (
        <Text color="soft">{t`Not sold? Someone will be glad of it, and you get the space back.`}</Text>
      )}
      <Inline gap="sm">
        {step === 'donateUnsold' && <Button label={t`Donate it instead`} onPress={donate} />}
        <Button
          variant={step === 'leave' ? 'primary' : 'secondary'}
          icon="check"
          label={bag.destination === 'sell' ? t`It’s sold` : t`It’s gone`}
          onPress={() => void change(markBagGone(bag, new Date()), t`Out the door: ${name}`)}
        />
      </Inline>
    </>
  );
}

function Review({ bag, today, onSheet }: BagCardProps) {
  const { t } = useLingui();
  const change = useChange();
  const leaveBy = addDays(today, DAYS_TO_THINK);
  const day = spokenDay(leaveBy, today);
  return (
    <>
      <Text color="soft">{t`Time for another look. Did you miss anything in it?`}</Text>
      <Inline gap="sm">
        <Button label={t`Let it go`} onPress={() => onSheet('letGo')} />
        <Button
          variant="secondary"
          label={t`Keep it`}
          onPress={() => void change(deleteBag(bag), t`Kept. Give it a home.`)}
        />
        <Button
          variant="quiet"
          label={t`More time`}
          onPress={() => void change(changeBag(bag, { leaveBy }), t`Next look: ${day}`)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.sm },
  words: { flex: 1 },
});

import { useLingui } from '@lingui/react/macro';
import type { Goal } from '@tidy/api';
import { MAX_GOALS } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '@/data/remote';
import { Checkbox, IconButton, Menu, Row, RowGroup, space, Text } from '@/ui';
import { GoalSheet } from './goal-sheet';
import { useGoalActions, useGoalTick } from './use-goal-actions';

type Open = { sheet: 'menu'; goal: Goal } | { sheet: 'words'; goal?: Goal };

export function OwnGoals({ goals }: { goals: readonly Goal[] }): ReactElement {
  const { t } = useLingui();
  const actions = useGoalActions();
  const offline = useOffline();
  const [open, setOpen] = useState<Open>();
  const close = (): void => setOpen(undefined);
  const obstacle = offline
    ? t`Goals can be changed when you are back online.`
    : goals.length >= MAX_GOALS &&
      t`A profile holds ${MAX_GOALS} goals. Delete one to add another.`;

  return (
    <>
      <RowGroup>
        {goals.map((goal) => (
          <GoalRow key={goal.id} goal={goal} onOptions={() => setOpen({ sheet: 'menu', goal })} />
        ))}
        {obstacle ? (
          <Row icon="info" color="soft" label={obstacle} />
        ) : (
          <Row
            icon="plus"
            color="accent"
            label={t`Add a goal`}
            onPress={() => setOpen({ sheet: 'words' })}
          />
        )}
      </RowGroup>
      {open?.sheet === 'words' && (
        <GoalSheet
          goal={goals.find(({ id }) => id === open.goal?.id) ?? open.goal}
          onClose={close}
        />
      )}
      {open?.sheet === 'menu' && (
        <Menu
          title={open.goal.text}
          onClose={close}
          actions={[
            { label: t`Edit`, icon: 'pencil', onPress: () => setOpen({ ...open, sheet: 'words' }) },
            {
              label: t`Delete`,
              icon: 'trash',
              destructive: true,
              onPress: () => actions.remove(open.goal),
            },
          ]}
        />
      )}
    </>
  );
}

function GoalRow({ goal, onOptions }: { goal: Goal; onOptions: () => void }) {
  const { t } = useLingui();
  const offline = useOffline();
  const [{ text: title, achieved }, change] = useGoalTick(goal);
  return (
    <View style={styles.row}>
      <Checkbox
        label={title}
        checked={achieved}
        disabled={offline}
        onChange={(on) => change({ achieved: on })}
      />
      <Text color={achieved ? 'soft' : 'ink'} style={styles.words}>
        {title}
      </Text>
      <IconButton
        label={t`Options for ${title}`}
        icon="ellipsis"
        color="soft"
        disabled={offline}
        onPress={onOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  words: { flex: 1, paddingVertical: space.sm },
});

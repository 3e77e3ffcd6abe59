import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, SectionTitle, size, space, Text, Touchable } from '@/ui';
import { CardSlice } from './card-slice';

export function HeadingRow({ name, onMenu }: { name: string; onMenu?: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Column style={styles.heading}>
      <SectionTitle>{name}</SectionTitle>
      {onMenu && (
        <IconButton
          label={t`Options for sub-category ${name}`}
          icon="ellipsis"
          color="soft"
          onPress={onMenu}
        />
      )}
    </Column>
  );
}

interface AddRowProps {
  name: string;
  first: boolean;
  onAdd: () => void;
}

export function AddRow({ name, first, onAdd }: AddRowProps): ReactElement {
  const { t } = useLingui();
  return (
    <Column>
      <CardSlice first={first} last>
        <Touchable aria-label={t`Add an item to ${name}`} onPress={onAdd} style={styles.add}>
          <Icon name="plus" color="accent" />
          <Text variant="strong" color="accent" style={styles.words}>{t`Add an item`}</Text>
        </Touchable>
      </CardSlice>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.touch,
    marginTop: space.xs,
    paddingEnd: space.margin + space.xs,
  },
  add: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.control,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});

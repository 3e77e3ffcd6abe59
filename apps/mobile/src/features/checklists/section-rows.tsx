import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, SectionTitle, size, space, Text, Touchable } from '@/ui';
import { CardSlice } from './card-slice';

// These take ids and names, not sub-categories, which are new objects after every tick.
interface SectionRowProps {
  id: string;
  name: string;
}

export const HeadingRow = memo(function HeadingRow(
  props: SectionRowProps & { onMenu?: (id: string) => void },
) {
  const { id, name, onMenu } = props;
  const { t } = useLingui();
  return (
    <Column style={styles.heading}>
      <SectionTitle>{name}</SectionTitle>
      {onMenu && (
        <IconButton
          label={t`Options for sub-category ${name}`}
          icon="ellipsis"
          color="soft"
          onPress={() => onMenu(id)}
        />
      )}
    </Column>
  );
});

export const AddRow = memo(function AddRow(
  props: SectionRowProps & { first: boolean; onAdd: (id: string) => void },
) {
  const { id, name, first, onAdd } = props;
  const { t } = useLingui();
  return (
    <Column>
      <CardSlice first={first} last>
        <Touchable
          aria-label={t`Add an item to ${name}`}
          onPress={() => onAdd(id)}
          style={styles.add}
        >
          <Icon name="plus" color="accent" />
          <Text variant="strong" color="accent" style={styles.words}>{t`Add an item`}</Text>
        </Touchable>
      </CardSlice>
    </Column>
  );
});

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

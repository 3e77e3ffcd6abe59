import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DAYS_UNTIL_ERASED } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JourneySwitch, FailedChanges, SyncPill } from '@/features/journeys';
import { Picture } from '@/features/photos';
import { goBack } from '@/go-back';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  radius,
  Row,
  RowGroup,
  Screen,
  size,
  Text,
  TopBar,
  Touchable,
} from '@/ui';
import { deletionWords } from './deletion-words';
import { useBringBack } from './use-bring-back';
import { useDeletions, type ListedDeletion, type Records } from './use-deletions';

/** Undoing an import can delete thousands of items at once. */
const ROWS_AT_ONCE = 30;

const ICONS = {
  item: 'check',
  subCategory: 'list-checks',
  bag: 'package',
  farewell: 'heart',
} as const;

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useLingui();
  const { deletions, records } = useDeletions();
  const [rows, setRows] = useState(ROWS_AT_ONCE);
  const title = t`Recently deleted`;
  return (
    <Screen
      title={title}
      topBar={
        <TopBar onBack={() => goBack('/settings')}>
          <SyncPill />
        </TopBar>
      }
    >
      <Header
        title={title}
        below={t`What you delete can be brought back for ${DAYS_UNTIL_ERASED} days.`}
      />
      <JourneySwitch />
      <FailedChanges />
      {deletions.length === 0 ? (
        <EmptyState
          icon="trash"
          title={t`Nothing to bring back`}
          body={t`Deleted items, sub-categories, bags, photos and farewells wait here.`}
        />
      ) : (
        <RowGroup>
          {deletions.slice(0, rows).map((deletion) => (
            <DeletionRow key={deletion.record.id} deletion={deletion} records={records} />
          ))}
        </RowGroup>
      )}
      {deletions.length > rows && (
        <Button variant="quiet" label={t`Show more`} onPress={() => setRows(rows + ROWS_AT_ONCE)} />
      )}
    </Screen>
  );
}

function DeletionRow({ deletion, records }: { deletion: ListedDeletion; records: Records }) {
  const { t } = useLingui();
  const bringBack = useBringBack();
  const { record, daysLeft } = deletion;
  const { name, place } = deletionWords(deletion, records);
  const left = plural(daysLeft, { one: '# day left', other: '# days left' });
  return (
    <Row
      leading={
        record.type === 'photo' ? (
          <Picture deleted photo={{ id: record.id, ...record.fields }} style={styles.mark} />
        ) : (
          <View style={styles.mark}>
            <Icon name={ICONS[record.type]} color="soft" />
          </View>
        )
      }
      label={name}
      detail={[place, left].filter(Boolean).join(' · ')}
      trailing={
        <Touchable
          aria-label={t`Bring back ${name}`}
          onPress={() => bringBack(deletion, name)}
          style={styles.action}
        >
          <Text variant="label" color="accent">{t`Bring back`}</Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.touch, maxWidth: '35%', justifyContent: 'center' },
  mark: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

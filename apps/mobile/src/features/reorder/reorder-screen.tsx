import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { moveItem, type Item } from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useJourney } from '@/data/journeys';
import { ROWS_AT_ONCE } from '@/features/checklists';
import {
  itemTitle,
  NoLongerAvailable,
  subCategoryName,
  SyncPill,
  useChange,
} from '@/features/journeys';
import { formatCount } from '@/formats/numbers';
import { goBack } from '@/go-back';
import { keepFocusInView } from '@/platform/input/focus';
import { ListCell } from '@/platform/screens/list-cell';
import {
  Button,
  Column,
  Header,
  Icon,
  IconButton,
  radius,
  Screen,
  size,
  space,
  stroke,
  Text,
  themedStyles,
  TopBar,
  useHasLargeText,
} from '@/ui';
import { DragHandle, SortableList } from './sortable';

/** Dragging draws every row at once, which a longer list cannot afford. */
const MAX_DRAGGABLE_ROWS = 100;

export function ReorderScreen(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const change = useChange();
  const stacked = useHasLargeText();
  const category = useJourney().categories.find(({ subCategories }) =>
    subCategories.some((each) => each.id === id),
  );
  const subCategory = category?.subCategories.find((each) => each.id === id);
  if (!category || !subCategory || category.status === 'locked') return <NoLongerAvailable />;

  const { items } = subCategory;
  const drag = items.length <= MAX_DRAGGABLE_ROWS;
  const leave = () => goBack(`/checklists/${category.kind}`);
  const move = (item: Item, index: number) => {
    const title = itemTitle(item);
    const place = index + 1;
    void change(moveItem(item, subCategory, index), t`${title} is now number ${place}`);
  };
  const step = (item: Item, index: number) => {
    keepFocusInView();
    move(item, index);
  };

  const renderRow = (item: Item, index: number) => {
    const title = itemTitle(item);
    return (
      <View style={[styles.row, stacked && styles.stacked]}>
        <View style={styles.grip}>
          {drag ? (
            <DragHandle>
              <View testID="drag-handle" style={styles.grip}>
                <Icon name="grip-vertical" color="soft" />
              </View>
            </DragHandle>
          ) : (
            <Text variant="inRing" color="soft" allowFontScaling={false}>
              {formatCount(index + 1)}
            </Text>
          )}
        </View>
        <Text style={[styles.title, stacked && styles.wideTitle]}>{title}</Text>
        <IconButton
          label={t`Move ${title} up`}
          icon="arrow-up"
          color="soft"
          disabled={index === 0}
          onPress={() => step(item, index - 1)}
        />
        <IconButton
          label={t`Move ${title} down`}
          icon="arrow-down"
          color="soft"
          disabled={index === items.length - 1}
          onPress={() => step(item, index + 1)}
        />
      </View>
    );
  };

  return (
    <Screen
      title={t`Reorder items`}
      scrolls={false}
      topBar={
        <TopBar onBack={leave}>
          <SyncPill />
        </TopBar>
      }
      footer={<Button label={t`Done`} onPress={leave} />}
    >
      <Column style={styles.header}>
        <Header
          above={subCategoryName(subCategory)}
          title={t`Reorder items`}
          below={drag ? undefined : t`This list is too long to drag, so use the arrows.`}
        />
      </Column>
      {drag ? (
        <SortableList
          rows={items}
          renderRow={renderRow}
          onMove={move}
          contentStyle={[styles.list, styles.aboveToast]}
        />
      ) : (
        <Column style={styles.fill}>
          <FlashList
            data={items}
            overrideProps={ROWS_AT_ONCE}
            contentContainerStyle={styles.aboveToast}
            CellRendererComponent={ListCell}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderRow(item, index)}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </Column>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingBottom: space.lg },
  fill: { flex: 1 },
  list: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.margin,
  },
  aboveToast: { paddingBottom: size.toastOffset },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingEnd: space.xs,
    borderWidth: stroke.hairline,
    borderRadius: radius.control,
    borderColor: colors.line,
    backgroundColor: colors.card,
    // WebKit would take a drag for selecting the titles.
    userSelect: 'none',
  },
  grip: { width: size.touch, height: size.row, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, paddingVertical: space.sm },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideTitle: { minWidth: '80%' },
}));

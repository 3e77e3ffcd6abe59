import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useInsertionEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useOffline, type Paged } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useWhileAwake } from '@/hooks/use-while-awake';
import { ListCell } from '@/platform/screens/list-cell';
import { Button, Column, Notice, size, space, useColors } from '@/ui';
import { communityFailure } from './community-failure';
import { OfflineNotice, Skeleton, Unloaded } from './remote-states';

interface PagedListProps<Item> {
  list: Paged<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Stands right above the rows, so that no notice comes between them. */
  caption?: ReactNode;
  empty: ReactNode;
  /** Follows the last row, or the empty state. */
  footer?: ReactNode;
  /** When the header shows server data too. */
  onRefresh?: () => Promise<unknown>;
  /** Called once the first rows are laid out. Until then the list cannot scroll to one. */
  onDrawn?: () => void;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** Goes in a `Screen` with `scrolls={false}`. Rows are reused, so they keep no state of an item. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { list, renderItem, header, caption, empty, footer, onRefresh = list.refresh, ref } = props;
  const { t } = useLingui();
  const { accent } = useColors();
  const offline = useOffline();
  const { busy: refreshing, run } = useRequest();
  const refresh = (): void => run(onRefresh);
  const items = useWhileAwake(list.items);
  const { error, hasMore, hasEarlier, fetching } = list;
  const failed = items && error && !offline;
  const ownRef = useRef<FlashListRef<Item>>(null);
  const view = ref ?? ownRef;
  const atTop = useRef(true);
  const firstId = items?.[0]?.id;

  // The list follows its rows when others come above them, but at the very top the new ones should show.
  useInsertionEffect(() => {
    if (atTop.current && !hasEarlier) view.current?.prepareForLayoutAnimationRender();
  }, [view, firstId, hasEarlier]);

  return (
    <FlashList
      ref={view}
      onScroll={({ nativeEvent }) => void (atTop.current = nativeEvent.contentOffset.y < size.row)}
      onLoad={props.onDrawn}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Column style={styles.row}>{renderItem(item)}</Column>}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={hasEarlier ? {} : { autoscrollToTopThreshold: size.row }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      onStartReached={list.loadEarlier}
      onStartReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={accent}
          colors={[accent]}
        />
      }
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {items && <OfflineNotice />}
          {failed && (
            <Notice
              tone="late"
              title={t`This may not be the latest`}
              body={communityFailure(error)}
            />
          )}
          {caption}
        </Column>
      }
      ListEmptyComponent={
        <Column>{items ? empty : <Unloaded error={error} onRetry={refresh} />}</Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {items && !hasMore && footer}
          {hasMore && fetching && <Skeleton rows={1} />}
          {hasMore && !fetching && (
            <Button
              variant="quiet"
              label={t`Show more`}
              disabled={offline}
              onPress={list.loadMore}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  row: { paddingBottom: space.md },
  footer: { paddingBottom: space.xl },
});

import {
  useCallback,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {PAGE_GAP, useScrollProps, type RefreshProps} from './useScrollProps';

// FlatList finds no row at an offset inside a `gap`, and then mounts every row from the first.
const styles = StyleSheet.create({
  content: {gap: 0},
  header: {paddingBottom: PAGE_GAP},
  separator: {height: PAGE_GAP},
  footer: {paddingTop: PAGE_GAP},
});

interface ListScreenProps<Item> extends ScreenFrameProps, RefreshProps {
  items: readonly Item[] | undefined;
  getItemKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls above the items. End it with a `QueryView` for the loading, empty and failed states. */
  children: ReactNode;
  listFooter?: ReactElement | null;
  onEndReached?: () => void;
  /** Lower it where the first screen has room for few rows. */
  initialRowCount?: number;
  /** Rows that scrolling mounts in one task. Lower it for large rows. */
  rowsPerBatch?: number;
}

type RowProps<Item> = Pick<ListScreenProps<Item>, 'renderItem'> & {
  item: Item;
  index: number;
};

/** A mounted row does not render when scrolling adds a batch, and follows its screen in a deferred render. */
function MemoizedRow<Item>({item, index, renderItem}: RowProps<Item>) {
  const row = useMemo(() => renderItem(item, index), [item, index, renderItem]);
  return useDeferredValue(row);
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A `Screen` for lists that can be long: it renders only the rows near the viewport. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  children,
  listFooter,
  onEndReached,
  initialRowCount = 10,
  rowsPerBatch = 2,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>) {
  const scrollProps = useScrollProps({onRefresh});
  // The first rows mount after the content above them, in a render that React slices into short tasks.
  const hasItems = Boolean(items?.length);
  const areRowsPending = !useDeferredValue(hasItems, false) && hasItems;
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({item, index}) => (
      <MemoizedRow item={item} index={index} renderItem={renderItem} />
    ),
    [renderItem],
  );
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          styles.content,
        ]}
        data={areRowsPending ? undefined : items}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={<View className="gap-4">{children}</View>}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={areRowsPending ? null : listFooter}
        onEndReached={areRowsPending ? undefined : onEndReached}
        initialNumToRender={initialRowCount}
        windowSize={5}
        maxToRenderPerBatch={rowsPerBatch}
        updateCellsBatchingPeriod={25}
      />
    </ScreenFrame>
  );
}

import {useMemo, type ReactElement, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {useScrollProps, type RefreshProps} from './useScrollProps';

interface ListScreenProps<Item> extends ScreenFrameProps, RefreshProps {
  items: readonly Item[] | undefined;
  getItemKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls above the items. End it with a `QueryView` for the loading, empty and failed states. */
  children: ReactNode;
  listFooter?: ReactElement | null;
  onEndReached?: () => void;
}

type RowProps<Item> = Pick<ListScreenProps<Item>, 'renderItem'> & {
  item: Item;
  index: number;
};

/** Keeps the mounted rows from rendering again whenever scrolling adds a batch. */
function MemoizedRow<Item>({item, index, renderItem}: RowProps<Item>) {
  return useMemo(() => renderItem(item, index), [item, index, renderItem]);
}

/** A `Screen` for lists that can be long: it renders only the rows near the viewport. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  children,
  listFooter,
  onEndReached,
  onRefresh,
  ...frameProps
}: ListScreenProps<Item>) {
  const scrollProps = useScrollProps({onRefresh});
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getItemKey}
        renderItem={({item, index}) => (
          <MemoizedRow item={item} index={index} renderItem={renderItem} />
        )}
        ListHeaderComponent={<View className="gap-4">{children}</View>}
        ListFooterComponent={listFooter}
        onEndReached={onEndReached}
        windowSize={7}
        maxToRenderPerBatch={3}
      />
    </ScreenFrame>
  );
}

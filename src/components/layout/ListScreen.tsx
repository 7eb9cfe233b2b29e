import type {ReactElement, ReactNode} from 'react';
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
        renderItem={({item, index}) => renderItem(item, index)}
        ListHeaderComponent={<View className="gap-4">{children}</View>}
        ListFooterComponent={listFooter}
        onEndReached={onEndReached}
        windowSize={7}
      />
    </ScreenFrame>
  );
}

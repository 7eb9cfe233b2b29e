import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_BAR_CLEARANCE} from '../../constants/theme';

export const PAGE_GAP = 16;

const PAGE_COLUMN = {
  width: '100%',
  maxWidth: 450,
  alignSelf: 'center',
  flexGrow: 1,
  gap: PAGE_GAP,
  paddingHorizontal: 20,
  paddingTop: 16,
} as const;
const BOTTOM_PADDING = 24;

export interface RefreshProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The page column, clear of the tab bar and the home bar, for a scroll view or a list. */
export function useScrollProps({onRefresh}: RefreshProps): ScrollViewProps {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: {
      ...PAGE_COLUMN,
      paddingBottom:
        insets.bottom + (isTabScreen ? TAB_BAR_CLEARANCE : BOTTOM_PADDING),
    },
    // Lets a hardware keyboard scroll a page that has no control on it.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />
    ),
  };
}

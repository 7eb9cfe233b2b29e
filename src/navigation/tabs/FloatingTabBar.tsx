import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';
import {SlidingIndicator} from '../../components/layout/SlidingIndicator';
import {FLOATING_SHADOW} from '../../constants/theme';
import {TabButton} from './TabButton';
import {TABS} from './tabs';

const BOTTOM_MARGIN = 12;

export function FloatingTabBar({state, navigation, insets}: BottomTabBarProps) {
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / TABS.length;
  const [pressedName, setPressedName] = useState<string | null>(null);
  const selectedIndex = pressedName
    ? state.routeNames.indexOf(pressedName)
    : state.index;

  // The touch, the bar's response and navigation each take a task, because each renders synchronously.
  const selectTab = useCallback((name: string) => {
    setTimeout(() => setPressedName(name));
  }, []);
  useEffect(() => {
    if (pressedName) {
      navigation.navigate(pressedName);
      setPressedName(null);
    }
  }, [navigation, pressedName]);

  return (
    <View
      className="absolute w-full max-w-page self-center px-2.5"
      style={{bottom: insets.bottom + BOTTOM_MARGIN}}
    >
      <View
        className="rounded-full border border-surface bg-surface p-1 dark:border-subtle-dark dark:bg-surface-dark"
        style={FLOATING_SHADOW}
      >
        <View
          role="tablist"
          className="flex-row"
          onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
        >
          {rowWidth > 0 && (
            <SlidingIndicator
              x={selectedIndex * tabWidth}
              width={tabWidth}
              className="flex-1 rounded-full bg-action dark:bg-action-dark"
            />
          )}
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={index === selectedIndex}
              onSelect={selectTab}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

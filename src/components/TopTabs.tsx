import {useState} from 'react';
import {Pressable, View, type LayoutRectangle} from 'react-native';
import {TAB_ROLE} from '../constants/accessibility';
import {AppText} from './AppText';
import {SlidingIndicator} from './layout/SlidingIndicator';

interface TopTabsProps<Value extends string> {
  tabs: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Fills the row, and wraps when the labels need more, so that large text hides no tab. */
export function TopTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: TopTabsProps<Value>) {
  const [layouts, setLayouts] = useState<
    Partial<Record<Value, LayoutRectangle>>
  >({});
  const selectedLayout = layouts[selectedValue];

  return (
    <View
      role="tablist"
      className="flex-row flex-wrap border-b border-subtle dark:border-subtle-dark"
    >
      {tabs.map(({value, label}) => (
        <Pressable
          key={value}
          role={TAB_ROLE}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={({nativeEvent}) =>
            setLayouts(current => ({...current, [value]: nativeEvent.layout}))
          }
          className="min-h-12 min-w-12 max-w-full grow items-center justify-center px-2 py-2 active:opacity-60"
        >
          <AppText
            variant="strong"
            tone={value === selectedValue ? 'primary' : 'secondary'}
          >
            {label}
          </AppText>
        </Pressable>
      ))}
      {selectedLayout && (
        <SlidingIndicator
          {...selectedLayout}
          className="mt-auto h-1 rounded-full bg-lime-500"
        />
      )}
    </View>
  );
}

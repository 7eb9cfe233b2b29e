import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {AppText} from '../../components/AppText';
import {SlidingIndicator} from '../../components/layout/SlidingIndicator';
import {TAB_ROLE} from '../../constants/accessibility';
import {FLOATING_SHADOW} from '../../constants/theme';
import {TABS} from './tabs';

const BOTTOM_MARGIN = 12;

export function FloatingTabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / TABS.length;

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
              offset={state.index * tabWidth}
              width={tabWidth}
              className="flex-1 rounded-full bg-action dark:bg-action-dark"
            />
          )}
          {TABS.map(({name, icon}, index) => {
            const isSelected = index === state.index;
            const tone = isSelected ? 'inverse' : 'secondary';
            return (
              <Pressable
                key={name}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
              >
                <AppIcon
                  icon={icon}
                  tone={tone}
                  size={22}
                  isFilled={isSelected}
                />
                <AppText variant="micro" tone={tone} numberOfLines={1}>
                  {t(`common.tabs.${name}`)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {AppText} from '../../components/AppText';
import {TAB_ROLE} from '../../constants/accessibility';
import type {TabParamList, TABS} from './tabs';

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect: (name: keyof TabParamList) => void;
}

export const TabButton = memo(function TabButton({
  tab: {name, icon},
  isSelected,
  onSelect,
}: TabButtonProps) {
  const {t} = useTranslation();
  const tone = isSelected ? 'inverse' : 'secondary';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <AppIcon icon={icon} tone={tone} size={22} isFilled={isSelected} />
      <AppText variant="micro" tone={tone} numberOfLines={1}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Pressable>
  );
});

import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import {View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  /** Grey when omitted. */
  hue?: Hue;
  icon?: Icon;
}

export function Tag({label, hue, icon}: TagProps) {
  const tone = hue ?? 'secondary';
  const background = hue ? TINT_CLASSES[hue] : 'bg-subtle dark:bg-subtle-dark';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-2xl px-3 py-1 ${background}`}
    >
      {icon && <AppIcon icon={icon} tone={tone} size={16} isFilled />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

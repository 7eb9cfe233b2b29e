import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import {memo} from 'react';
import {View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {AppIcon} from './AppIcon';

interface IconDiscProps {
  icon: Icon;
  hue: Hue;
  size?: number;
}

export const IconDisc = memo(function IconDisc({
  icon,
  hue,
  size = 44,
}: IconDiscProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[hue]}`}
      style={{width: size, height: size}}
    >
      <AppIcon icon={icon} tone={hue} size={Math.round(size * 0.54)} isFilled />
    </View>
  );
});

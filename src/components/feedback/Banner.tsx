import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TINT_CLASSES} from '../../constants/theme';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';

interface BannerProps {
  message: string;
  title?: string;
  hue?: Hue;
  icon?: Icon;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  hue = 'sky',
  icon = InfoCircle,
  children,
}: BannerProps) {
  return (
    <View className={`gap-3 rounded-2xl p-4 ${TINT_CLASSES[hue]}`}>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <AppIcon icon={icon} tone={hue} isFilled />
        <View className="shrink grow basis-[7.5rem] gap-1">
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

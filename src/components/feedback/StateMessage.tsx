import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {IconDisc} from '../IconDisc';

export interface StateMessageProps {
  icon: Icon;
  hue?: Hue;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function StateMessage({
  icon,
  hue = 'lime',
  title,
  message,
  children,
}: StateMessageProps) {
  return (
    <View className="items-center gap-3 py-8">
      <IconDisc icon={icon} hue={hue} size={80} />
      <AppText variant="heading" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

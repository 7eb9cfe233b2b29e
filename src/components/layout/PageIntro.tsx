import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {IconDisc} from '../IconDisc';

export interface PageIntroProps {
  icon: Icon;
  hue: Hue;
  title: string;
  message: string;
}

export function PageIntro({icon, hue, title, message}: PageIntroProps) {
  return (
    <View className="gap-3 pb-2">
      <IconDisc icon={icon} hue={hue} size={72} />
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText tone="secondary">{message}</AppText>
    </View>
  );
}

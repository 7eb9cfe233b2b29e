import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CoverImage} from '../../../components/CoverImage';

interface DetailIntroProps {
  content: {title: string; imageUrl: string | null};
  icon: Icon;
  hue: Hue;
  /** Tags. */
  children: ReactNode;
}

export function DetailIntro({content, icon, hue, children}: DetailIntroProps) {
  return (
    <View className="gap-3">
      <CoverImage
        imageUrl={content.imageUrl}
        icon={icon}
        hue={hue}
        className="aspect-[2/1] w-full rounded-3xl"
      />
      <AppText variant="title" role="heading">
        {content.title}
      </AppText>
      {children}
    </View>
  );
}

import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';

interface CoverCardProps {
  imageUrl: string | null;
  icon: Icon;
  hue: Hue;
  title: string;
  subtitle: string;
  onPress: () => void;
  isOnShelf?: boolean;
  children: ReactNode;
}

export function CoverCard({
  title,
  subtitle,
  onPress,
  isOnShelf = false,
  children,
  ...coverProps
}: CoverCardProps) {
  return (
    <Card onPress={onPress} className={`gap-3 ${isOnShelf ? 'w-64' : ''}`}>
      <View className="-mx-4 -mt-4">
        <CoverImage {...coverProps} className="aspect-[5/2] w-full" />
      </View>
      <View className="gap-1">
        <AppText variant={isOnShelf ? 'strong' : 'heading'}>{title}</AppText>
        <AppText variant={isOnShelf ? 'caption' : 'body'} tone="secondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

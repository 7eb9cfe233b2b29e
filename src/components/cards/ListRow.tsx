import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {IconDisc} from '../IconDisc';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-1';
const WRAPPING_ROW_CLASS = 'flex-row flex-wrap items-center gap-x-3 gap-y-1';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  hue?: Hue;
  /** A value or a tag. It drops under the title when the two do not fit side by side. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  hue = 'lime',
  trailing,
  onPress,
}: ListRowProps) {
  // With large text on a narrow phone the icon moves above the title, which gets the whole width.
  const content = (
    <View className={`flex-1 ${WRAPPING_ROW_CLASS}`}>
      {icon && <IconDisc icon={icon} hue={hue} />}
      <View className={`shrink grow basis-[6.5rem] ${WRAPPING_ROW_CLASS}`}>
        <View className="shrink grow basis-[6.5rem]">
          <AppText variant="strong">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing !== undefined && (
          <View className="max-w-full">{trailing}</View>
        )}
      </View>
    </View>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`active:opacity-60 ${ROW_CLASS}`}
    >
      {content}
      <AppIcon icon={ArrowRight2} tone="secondary" size={20} />
    </Pressable>
  );
}

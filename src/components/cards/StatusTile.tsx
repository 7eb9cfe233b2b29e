import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {Figure} from '../Figure';
import {IconDisc} from '../IconDisc';
import {Card} from './Card';

interface StatusTileProps {
  icon: Icon;
  hue: Hue;
  label: string;
  value: string;
  unit: string;
  isUrgent?: boolean;
  onPress?: () => void;
}

export function StatusTile({
  icon,
  hue,
  label,
  value,
  unit,
  isUrgent,
  onPress,
}: StatusTileProps) {
  return (
    <Card
      isUrgent={isUrgent}
      onPress={onPress}
      className="min-h-[125px] shrink grow basis-[8rem] justify-between gap-2"
    >
      <IconDisc icon={icon} hue={hue} />
      <View>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <Figure value={value} unit={unit} />
      </View>
    </Card>
  );
}

/** Lays tiles out two to a row. */
export function TileGrid({children}: {children: ReactNode}) {
  return <View className="flex-row flex-wrap gap-4">{children}</View>;
}

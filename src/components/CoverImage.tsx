import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {useRuntime} from '../utils/hooks/common/useRuntime';
import {AppIcon} from './AppIcon';
import {Glow} from './art/Glow';

interface CoverImageProps {
  /** Relative to the server. */
  imageUrl: string | null;
  /** With `hue`, the artwork shown until the image loads, or when there is none. */
  icon: Icon;
  hue: Hue;
  /** Sets the size and the corners. */
  className?: string;
}

export const CoverImage = memo(function CoverImage({
  imageUrl,
  icon,
  hue,
  className = 'aspect-[2/1] w-full rounded-2xl',
}: CoverImageProps) {
  const {serverUrl} = useRuntime();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${TINT_CLASSES[hue]} ${className}`}
    >
      <Glow hue={hue} />
      <AppIcon icon={icon} tone={hue} size={40} isFilled />
      {imageUrl !== null && (
        <Image
          source={{uri: serverUrl + imageUrl}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

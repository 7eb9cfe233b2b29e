import type {Icon} from 'iconsax-react-nativejs';
import {memo} from 'react';
import {View} from 'react-native';
import type {Tone} from '../constants/theme';
import {useTheme} from '../utils/hooks/common/useTheme';

interface AppIconProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export const AppIcon = memo(function AppIcon({
  icon: Glyph,
  tone = 'primary',
  size = 24,
  isFilled = false,
}: AppIconProps) {
  const {tones} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tones[tone]}
        variant={isFilled ? 'Bold' : 'Linear'}
      />
    </View>
  );
});

import {Text, type TextProps} from 'react-native';
import {TEXT_SIZES} from '../constants/fonts';
import {TONE_CLASSES, type Tone} from '../constants/theme';

type TextVariant = keyof typeof TEXT_SIZES;

const VARIANT_CLASSES: Record<TextVariant, string> = {
  /** A hero figure. */
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  header: 'font-bold text-header',
  heading: 'font-bold text-heading',
  strong: 'font-bold text-strong',
  body: 'font-regular text-body',
  caption: 'font-regular text-caption',
  label: 'font-bold text-label',
  /** For fixed-size areas: tab labels, chart axes and badges. */
  micro: 'font-bold text-micro',
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={TEXT_SIZES[variant].maxScale}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}

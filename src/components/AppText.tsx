import {Text, type TextProps} from 'react-native';
import {TONE_CLASSES, type Tone} from '../constants/theme';

const VARIANTS = {
  /** A hero figure. It is large already, so the system's text size barely scales it. */
  display: {className: 'font-bold text-[38px] leading-[48px]', maxScale: 1.1},
  title: {className: 'font-bold text-[24px] leading-[34px]', maxScale: 1.5},
  header: {className: 'font-bold text-[19px] leading-[26px]', maxScale: 1.3},
  heading: {
    className: 'font-bold text-[1.125rem] leading-[1.625rem]',
    maxScale: 2,
  },
  strong: {className: 'font-bold text-[1rem] leading-[1.5rem]', maxScale: 2},
  body: {className: 'font-regular text-[1rem] leading-[1.625rem]', maxScale: 2},
  caption: {
    className: 'font-regular text-[0.875rem] leading-[1.3125rem]',
    maxScale: 2,
  },
  label: {
    className: 'font-bold text-[0.875rem] leading-[1.3125rem]',
    maxScale: 2,
  },
  /** For fixed-size areas: tab labels, chart axes and badges. */
  micro: {className: 'font-bold text-[12px] leading-[16px]', maxScale: 1},
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...textProps
}: AppTextProps) {
  const {className: variantClass, maxScale} = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      className={`${variantClass} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}

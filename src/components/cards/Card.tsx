import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {CARD_SHADOW} from '../../constants/theme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, named by its text unless `accessibilityLabel` is given. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** An orange rim, for an approaching deadline. */
  isUrgent?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isUrgent = false,
  className = 'gap-3',
}: CardProps) {
  const borderClass = isUrgent
    ? 'border-orange-500'
    : 'border-surface dark:border-subtle-dark';
  const cardClass = `overflow-hidden rounded-3xl border bg-surface/70 p-4 dark:bg-surface-dark/70 ${borderClass} ${className}`;
  if (!onPress) {
    return (
      <View className={cardClass} style={CARD_SHADOW}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`active:opacity-60 ${cardClass}`}
      style={CARD_SHADOW}
    >
      {children}
    </Pressable>
  );
}

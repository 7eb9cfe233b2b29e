import type {Icon} from 'iconsax-react-nativejs';
import {Pressable, View} from 'react-native';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';

const MAX_BADGE_COUNT = 99;

interface RoundButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => unknown;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  badgeCount = 0,
  isDisabled = false,
}: RoundButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full border border-subtle bg-surface active:opacity-60 dark:border-subtle-dark dark:bg-surface-dark ${isDisabled ? 'opacity-40' : ''}`}
    >
      <AppIcon icon={icon} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-red-700 px-1 dark:bg-red-300">
          <AppText variant="micro" tone="inverse">
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

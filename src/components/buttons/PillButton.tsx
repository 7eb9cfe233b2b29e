import type {Icon} from 'iconsax-react-nativejs';
import {Keyboard, Pressable, View} from 'react-native';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {BusyDots} from '../feedback/BusyDots';

const VARIANTS = {
  filled: {className: 'bg-action dark:bg-action-dark', tone: 'inverse'},
  tonal: {className: 'bg-subtle dark:bg-subtle-dark', tone: 'primary'},
  outline: {
    className: 'border border-action dark:border-action-dark',
    tone: 'primary',
  },
  text: {className: '', tone: 'violet'},
  destructive: {className: 'bg-red-700 dark:bg-red-300', tone: 'inverse'},
} as const;

interface PillButtonProps {
  /** The visible text, which is also the accessible name. */
  label: string;
  /** A fuller name, where several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function PillButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: PillButtonProps) {
  const {className: variantClass, tone} = VARIANTS[variant];

  // An open keyboard would cover the action's result, or the next screen's footer.
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`min-h-12 max-w-full justify-center rounded-4xl px-5 py-2 active:opacity-60 ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`flex-row items-center justify-center gap-2 ${isBusy ? 'opacity-0' : ''}`}
      >
        {icon && <AppIcon icon={icon} tone={tone} size={22} />}
        <AppText variant="strong" tone={tone} className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <BusyDots tone={tone} />
        </View>
      )}
    </Pressable>
  );
}

import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import {Pressable, View} from 'react-native';
import {TINT_CLASSES} from '../../constants/theme';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';

const MARKS = {
  radio: {icon: TickCircle, emptyClass: 'rounded-full'},
  checkbox: {icon: TickSquare, emptyClass: 'rounded-lg'},
};

interface OptionRowProps {
  role: keyof typeof MARKS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
  className?: string;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  onPress,
  className = '',
}: OptionRowProps) {
  const stateClass = isChecked
    ? `border-violet-500 ${TINT_CLASSES.violet}`
    : 'border-subtle bg-surface dark:border-subtle-dark dark:bg-surface-dark';
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border px-3 py-2 active:opacity-60 ${stateClass} ${className}`}
    >
      {isChecked ? (
        <AppIcon icon={MARKS[role].icon} tone="violet" size={28} isFilled />
      ) : (
        <View
          className={`m-0.5 h-6 w-6 border-2 border-stroke ${MARKS[role].emptyClass}`}
        />
      )}
      <View className="flex-1">
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

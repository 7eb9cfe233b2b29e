import type {Icon} from 'iconsax-react-nativejs';
import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../utils/hooks/common/useTheme';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {getInputBorderClass} from './inputBorder';

export interface TextBoxProps extends TextInputProps {
  accessibilityLabel: string;
  icon?: Icon;
  unit?: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  accessibilityLabel,
  icon,
  unit,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const {tones} = useTheme();
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2 rounded-2xl bg-surface px-4 dark:bg-surface-dark ${getInputBorderClass(isFocused, isInvalid)}`}
    >
      {icon && <AppIcon icon={icon} tone="secondary" size={20} />}
      <TextInput
        aria-label={accessibilityLabel}
        placeholderTextColor={tones.secondary}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-2.5 font-regular text-[1.125rem] text-ink dark:text-ink-dark ${inputProps.multiline ? 'min-h-32' : 'min-h-12'}`}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit !== undefined && <AppText tone="secondary">{unit}</AppText>}
    </View>
  );
}

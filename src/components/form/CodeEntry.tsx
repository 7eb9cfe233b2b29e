import {normalizeCode} from '@michikusa/core/rules/typedText';
import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {AppText} from '../AppText';
import {getInputBorderClass} from './inputBorder';

const CHARACTER_SETS = {
  digits: {
    excluded: /\D/g,
    inputProps: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  },
  alphanumeric: {
    excluded: /[^0-9A-Z]/g,
    inputProps: {
      keyboardType: 'ascii-capable',
      autoCapitalize: 'characters',
      autoComplete: 'off',
    },
  },
} satisfies Record<string, {excluded: RegExp; inputProps: TextInputProps}>;

interface CodeEntryProps {
  accessibilityLabel: string;
  length: number;
  characterSet?: keyof typeof CHARACTER_SETS;
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  isInvalid?: boolean;
}

/** Boxes drawn under one real input, so that paste, autofill and screen readers work as in any field. */
export function CodeEntry({
  accessibilityLabel,
  length,
  characterSet = 'digits',
  value,
  onChange,
  onComplete,
  isInvalid = false,
}: CodeEntryProps) {
  const [isFocused, setIsFocused] = useState(false);
  const {excluded, inputProps} = CHARACTER_SETS[characterSet];
  const activeIndex = Math.min(value.length, length - 1);

  function handleTextChange(text: string) {
    const code = normalizeCode(text).replace(excluded, '').slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onComplete(code);
    }
  }

  return (
    <View>
      <View aria-hidden className="flex-row justify-center gap-1.5">
        {Array.from({length}, (_value, index) => (
          <View
            key={index}
            className={`min-h-[52px] max-w-[52px] flex-1 items-center justify-center rounded-2xl bg-surface dark:bg-surface-dark ${getInputBorderClass(isFocused && index === activeIndex, isInvalid)}`}
          >
            <AppText variant="title">{value.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      {/* iOS ignores touches on a view whose opacity is 0.01 or less. */}
      <TextInput
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={handleTextChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoCorrect={false}
        caretHidden
        className="absolute inset-0 text-transparent opacity-[0.02]"
        {...inputProps}
      />
    </View>
  );
}

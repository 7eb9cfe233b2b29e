import {normalizeCode} from '@michikusa/core/rules/typedText';
import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {AppText} from '../AppText';
import {ALPHANUMERIC_CODE_PROPS} from './codeInputProps';
import {getInputBorderClass} from './inputBorder';

const NON_ASCII_CHARACTER = /[^ -~]/;

const CHARACTER_SETS = {
  digits: {
    excluded: /\D/g,
    inputProps: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  },
  alphanumeric: {
    excluded: /[^0-9A-Z]/g,
    inputProps: ALPHANUMERIC_CODE_PROPS,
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
  const [typedText, setTypedText] = useState(value);
  const {excluded, inputProps} = CHARACTER_SETS[characterSet];
  const activeIndex = Math.min(value.length, length - 1);

  function extractCode(text: string): string {
    return normalizeCode(text).replace(excluded, '').slice(0, length);
  }

  function handleTextChange(text: string) {
    const code = extractCode(text);
    // Rewriting the input breaks an IME composition, so it is done only to drop surplus ASCII characters.
    const hasSurplusAscii =
      text.length > code.length && !NON_ASCII_CHARACTER.test(text);
    setTypedText(hasSurplusAscii ? code : text);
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
      {/* iOS ignores touches on a view whose opacity is 0.01 or less. `caretHidden` would disable pasting on Android. */}
      <TextInput
        aria-label={accessibilityLabel}
        value={extractCode(typedText) === value ? typedText : value}
        onChangeText={handleTextChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoCorrect={false}
        className="absolute inset-0 text-transparent opacity-[0.02]"
        {...inputProps}
      />
    </View>
  );
}

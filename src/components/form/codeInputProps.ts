import {Platform, type TextInputProps} from 'react-native';

/** Opens a Latin keyboard without composition. Android ignores `ascii-capable` and would open the kana keyboard. */
export const ALPHANUMERIC_CODE_PROPS = {
  keyboardType:
    Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

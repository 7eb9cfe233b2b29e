import {TextInput, type TextInputProps} from 'react-admin';

/** Not `type="email"`, for which browsers rewrite full-width text as Punycode. */
export function EmailInput(props: Partial<TextInputProps>) {
  return (
    <TextInput
      source="email"
      label="signIn.email"
      slotProps={{htmlInput: {inputMode: 'email'}}}
      {...props}
    />
  );
}

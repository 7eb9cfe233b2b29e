import {useState} from 'react';
import {TextInput, type TextInputProps} from 'react-admin';
import {parseNumericText} from './parseNumericText';

/** Unlike a native number input, accepts full-width digits and thousands separators. */
export function NumericInput(props: TextInputProps) {
  // Rewriting the text while it is typed would break IME composition and drop a trailing decimal point.
  const [typedText, setTypedText] = useState('');
  return (
    <TextInput
      {...props}
      autoComplete="off"
      format={(value: unknown) =>
        parseNumericText(typedText) === value ? typedText : String(value ?? '')
      }
      parse={(text: string) => {
        setTypedText(text);
        return parseNumericText(text);
      }}
    />
  );
}

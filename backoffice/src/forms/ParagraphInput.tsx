import {TextInput, type TextInputProps} from 'react-admin';

/** Multi-line text whose empty value is '', where react-admin's is null. */
export function ParagraphInput(props: TextInputProps) {
  return (
    <TextInput multiline minRows={4} maxRows={18} parse={String} {...props} />
  );
}

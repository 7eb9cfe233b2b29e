import {TextInput, type TextInputProps} from 'react-admin';

export function ReasonInput(props: Omit<TextInputProps, 'source'>) {
  return (
    <TextInput
      source="reason"
      label="helpDesk.reason"
      helperText="helpDesk.reasonHint"
      autoComplete="off"
      isRequired
      {...props}
    />
  );
}

import {TextField} from '@mui/material';
import {FieldTitle, useInput, useTranslate, type InputProps} from 'react-admin';

interface ChoiceInputProps extends Pick<
  InputProps,
  'source' | 'isRequired' | 'onChange'
> {
  label: string;
  choices: {id: string; name: string}[];
  /** The label of an extra choice whose value is null. */
  emptyLabel?: string;
}

/** A native select, which keyboards and screen readers handle best. */
export function ChoiceInput({
  label,
  choices,
  emptyLabel,
  ...inputProps
}: ChoiceInputProps) {
  const translate = useTranslate();
  const {id, field, fieldState, isRequired} = useInput(inputProps);
  const {ref, ...fieldProps} = field;
  return (
    <TextField
      select
      id={id}
      {...fieldProps}
      inputRef={ref}
      label={<FieldTitle label={label} isRequired={isRequired} />}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? ' '}
      slotProps={{select: {native: true}}}
    >
      {emptyLabel && <option value="">{translate(emptyLabel)}</option>}
      {choices.map(choice => (
        <option key={choice.id} value={choice.id}>
          {translate(choice.name)}
        </option>
      ))}
    </TextField>
  );
}

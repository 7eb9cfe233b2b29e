import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {FieldFrame} from './FieldFrame';
import {TextBox, type TextBoxProps} from './TextBox';

export interface FormBindingProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  /** Shown while the field is invalid. It says what a valid value is. */
  invalidMessage?: string;
}

type FormFieldProps<Input extends FieldValues, Output> = FormBindingProps<
  Input,
  Output
> &
  Omit<TextBoxProps, 'accessibilityLabel'>;

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  ...boxProps
}: FormFieldProps<Input, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.invalid ? invalidMessage : undefined}
    >
      <TextBox
        ref={field.ref}
        accessibilityLabel={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...boxProps}
      />
    </FieldFrame>
  );
}

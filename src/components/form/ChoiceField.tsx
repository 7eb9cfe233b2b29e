import {useController, type FieldValues} from 'react-hook-form';
import {ChoiceGroup, type Choice} from './ChoiceGroup';
import {FieldFrame} from './FieldFrame';
import type {FormBindingProps} from './FormField';

interface ChoiceFieldProps<
  Input extends FieldValues,
  Output,
> extends FormBindingProps<Input, Output> {
  choices: readonly Choice<unknown>[];
  isCompact?: boolean;
}

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  choices,
  isCompact,
}: ChoiceFieldProps<Input, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.invalid ? invalidMessage : undefined}
    >
      <ChoiceGroup
        accessibilityLabel={label}
        choices={choices}
        selectedValue={field.value}
        onSelect={field.onChange}
        isCompact={isCompact}
      />
    </FieldFrame>
  );
}

import {useFormContext, useFormState} from 'react-hook-form';

/** Sets a value as if it had been typed. */
export function useSetFormValue() {
  const {setValue} = useFormContext();
  const {isSubmitted} = useFormState();
  return (source: string, value: unknown) =>
    setValue(source, value, {shouldDirty: true, shouldValidate: isSubmitted});
}

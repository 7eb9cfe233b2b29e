import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Form, useNotify} from 'react-admin';
import type {FieldValues, Mode} from 'react-hook-form';
import {Navigate} from 'react-router-dom';
import {FormToolbar, type FormToolbarProps} from './FormToolbar';
import {useSchemaResolver, type FormSchema} from './useSchemaResolver';

interface RecordFormProps<Values extends FieldValues> extends Omit<
  FormToolbarProps,
  'error'
> {
  schema: FormSchema<Values>;
  record: FieldValues;
  onSave: (values: Values) => Promise<unknown>;
  /** Where to go after saving. */
  exitPath?: string;
  mode?: Mode;
  children: ReactNode;
}

/** A full-page form that asks before unsaved input is lost. Key it by the record's version. */
export function RecordForm<Values extends FieldValues>({
  schema,
  record,
  onSave,
  exitPath,
  mode = 'onSubmit',
  children,
  ...toolbarProps
}: RecordFormProps<Values>) {
  const notify = useNotify();
  const resolver = useSchemaResolver(schema);
  const saving = useMutation({
    mutationFn: (values: FieldValues) => onSave(values as Values),
    onSuccess: () => notify('form.saved'),
  });

  // Returning errors marks the submission as failed, which keeps the unsaved-input warning on.
  const submitForm = (values: FieldValues) =>
    saving.mutateAsync(values).then(
      () => undefined,
      (error: Error) => ({root: {serverError: error.message}}),
    );

  if (saving.isSuccess && exitPath) {
    return <Navigate to={exitPath} />;
  }
  return (
    <Form
      mode={mode}
      noValidate
      warnWhenUnsavedChanges
      disableInvalidFormNotification
      record={record}
      resolver={resolver}
      onSubmit={submitForm}
    >
      {children}
      <FormToolbar {...toolbarProps} error={saving.error} />
    </Form>
  );
}

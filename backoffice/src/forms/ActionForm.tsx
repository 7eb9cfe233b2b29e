import {Button, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Form, RecordContextProvider, useTranslate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {ErrorAlert} from '../components/QueryState';
import {useSchemaResolver, type FormSchema} from './useSchemaResolver';

export interface ActionFormProps<Values extends FieldValues> {
  schema: FormSchema<Values>;
  defaultValues?: FieldValues;
  submitLabel: string;
  /** Receives the parsed values. A rejection is shown above the buttons, and the input is kept. */
  onSubmit: (values: Values) => Promise<unknown>;
  onCancel?: () => void;
  /** react-admin inputs. */
  children: ReactNode;
}

/** A form that calls one API method, outside react-admin's create and edit pages. */
export function ActionForm<Values extends FieldValues>({
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: ActionFormProps<Values>) {
  const translate = useTranslate();
  const resolver = useSchemaResolver(schema);
  const submission = useMutation({
    mutationFn: (values: FieldValues) => onSubmit(values as Values),
  });
  return (
    // Keeps the record of an enclosing page out of the default values.
    <RecordContextProvider value={undefined}>
      <Form
        noValidate
        disableInvalidFormNotification
        resolver={resolver}
        defaultValues={defaultValues}
        onSubmit={(values: FieldValues) => submission.mutate(values)}
      >
        {children}
        <ErrorAlert error={submission.error} />
        <Stack
          direction="row"
          justifyContent="end"
          flexWrap="wrap"
          gap={1}
          mt={1.5}
        >
          {onCancel && (
            <Button onClick={onCancel}>{translate('ra.action.cancel')}</Button>
          )}
          <Button
            type="submit"
            variant="contained"
            fullWidth={!onCancel}
            loading={submission.isPending}
          >
            {translate(submitLabel)}
          </Button>
        </Stack>
      </Form>
    </RecordContextProvider>
  );
}

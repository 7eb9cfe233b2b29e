import {Button, type ButtonProps} from '@mui/material';
import {useState, type ReactNode} from 'react';
import {useNotify, useRefresh, useTranslate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {ConfirmDialog} from '../components/ConfirmDialog';
import type {ActionFormProps} from './ActionForm';
import {FormDialog} from './FormDialog';

function useSavedCallback(): () => void {
  const notify = useNotify();
  const refresh = useRefresh();
  return () => {
    notify('form.saved');
    refresh();
  };
}

interface ConfirmButtonProps extends Pick<ButtonProps, 'variant'> {
  label: string;
  message: string;
  onConfirm: () => Promise<unknown>;
  children?: ReactNode;
}

/** Asks before calling `onConfirm`, and then refreshes the page's queries. */
export function ConfirmButton({
  label,
  variant = 'outlined',
  onConfirm,
  ...dialogProps
}: ConfirmButtonProps) {
  const translate = useTranslate();
  const handleSaved = useSavedCallback();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant={variant}
        sx={{whiteSpace: 'nowrap'}}
        onClick={() => setIsOpen(true)}
      >
        {translate(label)}
      </Button>
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          title={label}
          confirmLabel={label}
          onConfirm={() => onConfirm().then(handleSaved)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FormButtonProps<Values extends FieldValues> extends Omit<
  ActionFormProps<Values>,
  'onCancel'
> {
  title: string;
  /** The button's visible text, where `title` is too long for it. */
  label?: string;
  description: string;
  buttonProps?: ButtonProps;
}

/** Opens a form whose values include a new `id`, which a retry from the same form sends again. */
export function FormButton<Values extends FieldValues>({
  title,
  label = title,
  buttonProps,
  defaultValues,
  onSubmit,
  ...dialogProps
}: FormButtonProps<Values>) {
  const translate = useTranslate();
  const handleSaved = useSavedCallback();
  const [requestId, setRequestId] = useState<string | null>(null);
  return (
    <>
      <Button
        size="small"
        variant="outlined"
        aria-label={translate(title)}
        {...buttonProps}
        onClick={() => setRequestId(crypto.randomUUID())}
      >
        {translate(label)}
      </Button>
      {requestId && (
        <FormDialog
          {...dialogProps}
          title={title}
          defaultValues={{...defaultValues, id: requestId}}
          onSubmit={values => onSubmit(values).then(handleSaved)}
          onClose={() => setRequestId(null)}
        />
      )}
    </>
  );
}

import {Button, type ButtonProps} from '@mui/material';
import {useState, type ReactNode} from 'react';
import {useNotify, useRefresh, useTranslate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {ConfirmDialog} from '../components/ConfirmDialog';
import type {ActionFormProps} from './ActionForm';
import {FormDialog} from './FormDialog';

/** The `buttonProps` of a page's main action. */
export const PRIMARY_BUTTON_PROPS = {
  variant: 'contained',
  size: 'medium',
} as const;

interface ActionButtonProps {
  successMessage?: string;
  buttonProps?: ButtonProps;
}

function useSavedCallback(successMessage = 'form.saved'): () => void {
  const notify = useNotify();
  const refresh = useRefresh();
  return () => {
    notify(successMessage);
    refresh();
  };
}

interface ConfirmButtonProps extends ActionButtonProps {
  /** Also the default of `title` and `confirmLabel`. */
  label: string;
  title?: string;
  message: string;
  confirmLabel?: string;
  onConfirm: () => Promise<unknown>;
  children?: ReactNode;
}

/** Asks before calling `onConfirm`, and then refreshes the page's queries. */
export function ConfirmButton({
  label,
  successMessage,
  buttonProps,
  onConfirm,
  ...dialogProps
}: ConfirmButtonProps) {
  const translate = useTranslate();
  const handleSaved = useSavedCallback(successMessage);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="outlined"
        {...buttonProps}
        onClick={() => setIsOpen(true)}
      >
        {translate(label)}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title={label}
          confirmLabel={label}
          {...dialogProps}
          onConfirm={() => onConfirm().then(handleSaved)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FormButtonProps<Values extends FieldValues>
  extends ActionButtonProps, Omit<ActionFormProps<Values>, 'onCancel'> {
  title: string;
  /** The button's visible text, where `title` is too long for it. */
  label?: string;
  description: string;
}

/** Opens a form whose values include a new `id`, which a retry from the same form sends again. */
export function FormButton<Values extends FieldValues>({
  title,
  label = title,
  successMessage,
  buttonProps,
  defaultValues,
  onSubmit,
  ...dialogProps
}: FormButtonProps<Values>) {
  const translate = useTranslate();
  const handleSaved = useSavedCallback(successMessage);
  const [requestId, setRequestId] = useState<string | null>(null);
  return (
    <>
      <Button
        size="small"
        variant="outlined"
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

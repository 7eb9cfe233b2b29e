import {
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import {useTranslate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {ActionForm, type ActionFormProps} from './ActionForm';

interface FormDialogProps<Values extends FieldValues> extends Omit<
  ActionFormProps<Values>,
  'onCancel'
> {
  title: string;
  description?: string;
  onClose: () => void;
}

/** An `ActionForm` in a dialog, open for as long as it is rendered. It closes when `onSubmit` resolves. */
export function FormDialog<Values extends FieldValues>({
  title,
  description,
  onSubmit,
  onClose,
  ...formProps
}: FormDialogProps<Values>) {
  const translate = useTranslate();
  return (
    // A stray click on the backdrop must not discard typed text.
    <Dialog
      open
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
    >
      <DialogTitle>{translate(title)}</DialogTitle>
      <DialogContent>
        {description && (
          <DialogContentText mb={2}>{translate(description)}</DialogContentText>
        )}
        <ActionForm
          {...formProps}
          onSubmit={values => onSubmit(values).then(() => onClose())}
          onCancel={onClose}
        />
      </DialogContent>
    </Dialog>
  );
}

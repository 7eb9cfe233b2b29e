import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Stack,
} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {ErrorAlert} from './QueryState';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const translate = useTranslate();
  const confirmation = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog open onClose={confirmation.isPending ? undefined : onClose}>
      <DialogTitle>{translate(title)}</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <DialogContentText>{translate(message)}</DialogContentText>
          {children}
          <ErrorAlert error={confirmation.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button disabled={confirmation.isPending} onClick={onClose}>
          {translate('ra.action.cancel')}
        </Button>
        <Button
          variant="contained"
          color={isDestructive ? 'error' : 'primary'}
          loading={confirmation.isPending}
          onClick={() => confirmation.mutate()}
        >
          {translate(confirmLabel)}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

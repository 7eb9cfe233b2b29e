import {Alert, Button, Paper, Stack} from '@mui/material';
import {useIsMutating} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useRefresh, useTranslate} from 'react-admin';
import {useFormState} from 'react-hook-form';
import {hasErrorCode} from '../api/client';
import {IMAGE_UPLOAD_KEY} from './ImageUploadInput';

export interface FormToolbarProps {
  error: Error | null;
  /** Null hides the submit button. */
  submitLabel?: string | null;
  actions?: ReactNode;
}

export function FormToolbar({
  error,
  submitLabel = 'ra.action.save',
  actions,
}: FormToolbarProps) {
  const translate = useTranslate();
  const refresh = useRefresh();
  const {errors, isSubmitting} = useFormState();
  const isUploading = useIsMutating({mutationKey: IMAGE_UPLOAD_KEY}) > 0;
  const hasFieldErrors = Object.keys(errors).some(name => name !== 'root');
  const message = hasFieldErrors ? translate('form.hasErrors') : error?.message;
  const reloadButton = hasErrorCode(error, 'version_conflict') && (
    <Button color="inherit" size="small" onClick={refresh}>
      {translate('form.loadLatest')}
    </Button>
  );
  return (
    <Paper
      elevation={3}
      sx={{
        position: {sm: 'sticky'},
        bottom: 12,
        zIndex: 2,
        mt: 2,
        p: 1.5,
        border: 1,
        borderColor: 'divider',
        borderRadius: '32px',
      }}
    >
      {message && (
        <Alert severity="error" action={reloadButton} sx={{mb: 1.5}}>
          {message}
        </Alert>
      )}
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        {actions}
        {submitLabel && (
          <Button
            type="submit"
            variant="contained"
            loading={isSubmitting}
            disabled={isUploading}
            sx={{ml: 'auto', minWidth: 160}}
          >
            {translate(submitLabel)}
          </Button>
        )}
      </Stack>
    </Paper>
  );
}

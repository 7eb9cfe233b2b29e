import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import type {
  RecoveryCodeRequest,
  RecoveryRequest,
} from '@michikusa/core/contract/staff/recoveries';
import {Alert, Button, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {useFormContext} from 'react-hook-form';
import {ErrorAlert} from '../../../components/QueryState';
import {recoveryApi} from '../helpDeskApi';

/** Sends a code to the enclosing form's `newContact`. */
export function SendCodeButton() {
  const translate = useTranslate();
  const {getValues, setFocus, trigger} = useFormContext<RecoveryRequest>();
  const sending = useMutation({
    mutationFn: (body: RecoveryCodeRequest) => recoveryApi.sendCode({body}),
    onSuccess: () => setFocus('code'),
  });

  async function sendCode() {
    if (await trigger('newContact')) {
      const {walkerId, newContact} = getValues();
      sending.mutate({walkerId, newContact});
    }
  }

  return (
    <Stack gap={1} mb={2}>
      <Button
        variant="outlined"
        loading={sending.isPending}
        sx={{alignSelf: 'start'}}
        onClick={sendCode}
      >
        {translate('signIn.sendCode')}
      </Button>
      <ErrorAlert error={sending.error} />
      {sending.isSuccess && (
        <Alert severity="info">
          {translate('signIn.codeDescription', {
            contact: sending.variables.newContact,
            minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
          })}
        </Alert>
      )}
    </Stack>
  );
}

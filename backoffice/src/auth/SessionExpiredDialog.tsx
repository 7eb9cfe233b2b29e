import {
  Button,
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Stack,
} from '@mui/material';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {startSession, useStaffSession} from './session';
import {SignInForm} from './SignInForm';
import {useSignOut} from './useSignOut';

/** Signs in again over the current page, so that an unsaved form survives the end of a session. */
export function SessionExpiredDialog() {
  const translate = useTranslate();
  const queryClient = useQueryClient();
  const signOut = useSignOut();
  const {email} = useStaffSession();
  const retryFailedQueries = () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
  return (
    <Dialog
      open
      maxWidth="xs"
      slotProps={{backdrop: {sx: {backdropFilter: 'blur(12px)'}}}}
    >
      <DialogTitle>{translate('signIn.expiredTitle')}</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <DialogContentText>
            {translate('signIn.expiredDescription')}
          </DialogContentText>
          <SignInForm
            email={email}
            onSubmit={values => startSession(values).then(retryFailedQueries)}
          />
          <Button onClick={signOut}>{translate('layout.signOut')}</Button>
        </Stack>
      </DialogContent>
    </Dialog>
  );
}

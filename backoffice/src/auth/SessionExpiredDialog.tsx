import {
  Button,
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Stack,
} from '@mui/material';
import {useTranslate} from 'react-admin';
import {retryFailedQueries} from '../api/queryClient';
import {startSession, useStaffSession} from './session';
import {SignInForm} from './SignInForm';
import {useSignOut} from './useSignOut';

/** Signs in again over the current page, so that an unsaved form survives the end of a session. */
export function SessionExpiredDialog() {
  const translate = useTranslate();
  const signOut = useSignOut();
  const {email} = useStaffSession();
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

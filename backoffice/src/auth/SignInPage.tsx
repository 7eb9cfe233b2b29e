import {Button} from '@mui/material';
import {useLogin, useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {PublicPage} from '../layout/PublicPage';
import {SignInForm} from './SignInForm';

export function SignInPage() {
  const translate = useTranslate();
  const login = useLogin();
  return (
    <PublicPage title="signIn.title" description="signIn.description">
      <SignInForm onSubmit={login} />
      <Button component={Link} to="/forgot-password">
        {translate('signIn.forgotPassword')}
      </Button>
    </PublicPage>
  );
}

import {
  MIN_PASSWORD_LENGTH,
  newPasswordFieldSchema,
  RESET_LINK_LIFETIME_MINUTES,
  staffPasswordRoutes,
} from '@michikusa/core/contract/staff/passwords';
import {Alert, Button, Card} from '@mui/material';
import {useState} from 'react';
import {PasswordInput, useNotify, useTranslate} from 'react-admin';
import {Link, useNavigate, useSearchParams} from 'react-router-dom';
import {Page} from '../../components/Page';
import {ActionForm} from '../../forms/ActionForm';
import {EmailInput} from '../../forms/EmailInput';
import {useLanguage} from '../../i18n/useLanguage';
import {PublicPage} from '../../layout/PublicPage';
import {passwordApi} from './staffApi';

function NewPasswordInput() {
  const translate = useTranslate();
  return (
    <PasswordInput
      source="newPassword"
      label="password.new"
      autoComplete="new-password"
      helperText={translate('password.rule', {length: MIN_PASSWORD_LENGTH})}
    />
  );
}

function useExitAfterSave(exitPath: string) {
  const notify = useNotify();
  const navigate = useNavigate();
  return () => {
    notify('password.saved');
    navigate(exitPath, {replace: true});
  };
}

export function ForgotPasswordPage() {
  const translate = useTranslate();
  const language = useLanguage();
  const [isSent, setIsSent] = useState(false);
  return (
    <PublicPage
      title="password.forgotTitle"
      description="password.forgotDescription"
    >
      {isSent ? (
        <Alert>
          {translate('password.resetRequested', {
            minutes: RESET_LINK_LIFETIME_MINUTES,
          })}
        </Alert>
      ) : (
        <ActionForm
          schema={staffPasswordRoutes.requestReset.body}
          submitLabel="password.sendLink"
          onSubmit={({email}) =>
            passwordApi
              .requestReset({body: {email, language}})
              .then(() => setIsSent(true))
          }
        >
          <EmailInput autoComplete="username" autoFocus />
        </ActionForm>
      )}
      <Button component={Link} to="/login">
        {translate('password.backToSignIn')}
      </Button>
    </PublicPage>
  );
}

export function SetPasswordPage() {
  const translate = useTranslate();
  const exitAfterSave = useExitAfterSave('/login');
  const [searchParams] = useSearchParams();
  const token = searchParams.get('token') ?? '';
  return (
    <PublicPage title="password.setTitle" description="password.setDescription">
      <ActionForm
        schema={newPasswordFieldSchema}
        submitLabel="password.save"
        onSubmit={values =>
          passwordApi
            .setPassword({body: {...values, token}})
            .then(exitAfterSave)
        }
      >
        <NewPasswordInput />
      </ActionForm>
      <Button component={Link} to="/forgot-password">
        {translate('password.requestNewLink')}
      </Button>
    </PublicPage>
  );
}

export function ChangePasswordPage() {
  const exitAfterSave = useExitAfterSave('/');
  return (
    <Page
      title="layout.changePassword"
      description="password.changeDescription"
    >
      <Card sx={{maxWidth: 520, p: 3}}>
        <ActionForm
          schema={staffPasswordRoutes.changePassword.body}
          submitLabel="password.save"
          onSubmit={body =>
            passwordApi.changePassword({body}).then(exitAfterSave)
          }
        >
          <PasswordInput
            source="currentPassword"
            label="password.current"
            autoComplete="current-password"
          />
          <NewPasswordInput />
        </ActionForm>
      </Card>
    </Page>
  );
}

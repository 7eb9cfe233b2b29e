import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@michikusa/core/contract/signIn';
import {
  credentialsSchema,
  type Credentials,
} from '@michikusa/core/contract/staff/session';
import {Button, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  PasswordInput,
  TextInput,
  useLogin,
  useNotify,
  useTranslate,
} from 'react-admin';
import {Link} from 'react-router-dom';
import {z} from 'zod';
import {ActionForm} from '../forms/ActionForm';
import {useLanguage} from '../i18n/useLanguage';
import {PublicPage} from '../layout/PublicPage';
import {sessionApi} from './session';

const codeFormSchema = z.object({code: signInCodeSchema});

export function SignInPage() {
  const translate = useTranslate();
  const notify = useNotify();
  const login = useLogin();
  const language = useLanguage();
  const [credentials, setCredentials] = useState<Credentials | null>(null);

  async function requestCode(values: Credentials) {
    await sessionApi.requestCode({body: {...values, language}});
    setCredentials(values);
  }

  const resendCode = useMutation({
    mutationFn: requestCode,
    onSuccess: () => notify('signIn.codeResent'),
    onError: error => notify(error.message, {type: 'error'}),
  });

  if (!credentials) {
    return (
      <PublicPage
        key="password"
        title="signIn.title"
        description="signIn.description"
      >
        <ActionForm
          schema={credentialsSchema}
          submitLabel="signIn.sendCode"
          onSubmit={requestCode}
        >
          <TextInput
            source="email"
            label="signIn.email"
            autoComplete="username"
            slotProps={{htmlInput: {inputMode: 'email'}}}
            autoFocus
          />
          <PasswordInput
            source="password"
            label="signIn.password"
            autoComplete="current-password"
          />
        </ActionForm>
        <Button component={Link} to="/forgot-password">
          {translate('signIn.forgotPassword')}
        </Button>
      </PublicPage>
    );
  }

  return (
    <PublicPage
      key="code"
      title="signIn.codeTitle"
      description={translate('signIn.codeDescription', {
        email: credentials.email,
        minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
      })}
    >
      <ActionForm
        schema={codeFormSchema}
        submitLabel="signIn.submit"
        onSubmit={({code}) => login({...credentials, code})}
      >
        <TextInput
          source="code"
          label="signIn.code"
          autoComplete="one-time-code"
          slotProps={{htmlInput: {inputMode: 'numeric'}}}
          autoFocus
        />
      </ActionForm>
      <Stack direction="row" justifyContent="space-between">
        <Button onClick={() => setCredentials(null)}>
          {translate('common.back')}
        </Button>
        <Button
          loading={resendCode.isPending}
          onClick={() => resendCode.mutate(credentials)}
        >
          {translate('signIn.resendCode')}
        </Button>
      </Stack>
    </PublicPage>
  );
}

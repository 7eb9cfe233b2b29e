import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@michikusa/core/contract/signIn';
import {
  credentialsSchema,
  type Credentials,
} from '@michikusa/core/contract/staff/session';
import {Alert, Button, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {PasswordInput, TextInput, useNotify, useTranslate} from 'react-admin';
import {z} from 'zod';
import {ActionForm} from '../forms/ActionForm';
import {EmailInput} from '../forms/EmailInput';
import {useLanguage} from '../i18n/useLanguage';
import {sessionApi} from './session';

const codeFormSchema = z.object({code: signInCodeSchema});

interface SignInFormProps {
  /** Restricts the form to one account. */
  email?: string;
  onSubmit: (values: Credentials & {code: string}) => Promise<unknown>;
}

/** Asks for the password, then for the mailed code. */
export function SignInForm({email, onSubmit}: SignInFormProps) {
  const translate = useTranslate();
  const notify = useNotify();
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
      <ActionForm
        schema={credentialsSchema}
        defaultValues={{email}}
        submitLabel="signIn.sendCode"
        onSubmit={requestCode}
      >
        <EmailInput
          autoComplete="username"
          readOnly={Boolean(email)}
          autoFocus={!email}
        />
        <PasswordInput
          source="password"
          label="signIn.password"
          autoComplete="current-password"
          autoFocus={Boolean(email)}
        />
      </ActionForm>
    );
  }

  return (
    <Stack gap={2}>
      <Alert severity="info">
        {translate('signIn.codeDescription', {
          contact: credentials.email,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      </Alert>
      <ActionForm
        schema={codeFormSchema}
        submitLabel="signIn.submit"
        onSubmit={({code}) => onSubmit({...credentials, code})}
      >
        <TextInput
          source="code"
          label="signIn.code"
          autoComplete="one-time-code"
          slotProps={{htmlInput: {inputMode: 'numeric'}}}
          autoFocus
        />
      </ActionForm>
      <Stack direction="row" justifyContent="space-between" flexWrap="wrap">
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
    </Stack>
  );
}

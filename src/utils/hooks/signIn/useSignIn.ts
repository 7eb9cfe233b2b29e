import {useMutation} from '@tanstack/react-query';
import {startSession} from '../../../services/session';
import {getCurrentLanguage} from '../../i18n';
import {useRuntime} from '../common/useRuntime';

export function useSignIn(contact: string) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(code: string) {
      const session = await runtime.api.signIn.createSession({
        body: {contact, code, language: getCurrentLanguage()},
      });
      await startSession(runtime, session);
    },
  });
}

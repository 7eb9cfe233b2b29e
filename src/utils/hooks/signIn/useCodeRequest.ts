import {useMutation} from '@tanstack/react-query';
import {getCurrentLanguage} from '../../i18n';
import {useRuntime} from '../common/useRuntime';

export function useCodeRequest() {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (contact: string) =>
      api.signIn.requestCode({body: {contact, language: getCurrentLanguage()}}),
  });
}

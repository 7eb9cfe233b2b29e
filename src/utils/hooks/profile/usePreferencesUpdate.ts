import type {Preferences} from '@michikusa/core/contract/profile';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';
import {ACCOUNT_QUERY_KEY} from './useAccount';

export function usePreferencesUpdate() {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: (body: Preferences) => api.profile.updatePreferences({body}),
    onSuccess: account => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

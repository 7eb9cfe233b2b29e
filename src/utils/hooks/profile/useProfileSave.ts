import type {ProfileInput} from '@michikusa/core/contract/profile';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';
import {ACCOUNT_QUERY_KEY} from './useAccount';

export function useProfileSave() {
  const {api, stores, queryClient} = useRuntime();
  return useMutation({
    mutationFn: (body: ProfileInput) => api.profile.saveProfile({body}),
    onSuccess(account) {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      return stores.session.saveState({hasProfile: true});
    },
  });
}

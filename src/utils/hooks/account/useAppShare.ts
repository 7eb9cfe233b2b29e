import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

/** The award is claimed separately, so that a failed claim can be retried without sharing again. */
export function useAppShare() {
  const {api, shareSheet} = useRuntime();
  const claim = useMutation({mutationFn: () => api.account.claimShareAward()});
  const share = useMutation({
    mutationFn: (message: string) => shareSheet.shareText(message),
    onSuccess(outcome) {
      if (outcome === 'shared' && !claim.isSuccess) {
        claim.mutate();
      }
    },
  });
  return {share, claim};
}

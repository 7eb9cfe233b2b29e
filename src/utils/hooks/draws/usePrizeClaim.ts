import type {Delivery} from '@michikusa/core/contract/draws';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';
import {buildDrawResultKey} from './useDrawResult';

export function usePrizeClaim(rewardId: string) {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: (body: Delivery) =>
      api.draws.claimPrize({params: {id: rewardId}, body}),
    onSuccess: result =>
      queryClient.setQueryData(buildDrawResultKey(rewardId), result),
  });
}

import {ApiError} from '@michikusa/core/contract/errors';
import {useMutation} from '@tanstack/react-query';
import {
  enqueueWeightChange,
  type WeightChange,
} from '../../../services/sync/queue';
import {useRuntime} from '../common/useRuntime';

/** Succeeds once the change is stored on the phone, without waiting for the network. */
export function useWeightChange() {
  const {clock, stores, synchronizer} = useRuntime();
  return useMutation({
    async mutationFn(change: WeightChange) {
      const {walkerId} = stores.session.getState();
      if (!walkerId) {
        throw new ApiError('unauthenticated', 'No walker is signed in');
      }
      await enqueueWeightChange(
        stores.syncQueue,
        walkerId,
        change,
        clock.now(),
      );
      void synchronizer.synchronize();
    },
  });
}

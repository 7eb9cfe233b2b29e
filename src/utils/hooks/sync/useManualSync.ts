import {ApiError} from '@michikusa/core/contract/errors';
import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

/** Resolves to whether the server accepted any record. */
export function useManualSync() {
  const {stores, synchronizer} = useRuntime();
  return useMutation({
    async mutationFn() {
      const previousSync = stores.syncQueue.getState().lastSync;
      await synchronizer.resendSteps();
      const {sendFailure} = stores.syncStatus.getState();
      if (sendFailure) {
        throw new ApiError(sendFailure.code, 'Queued records were not sent');
      }
      return stores.syncQueue.getState().lastSync !== previousSync;
    },
  });
}

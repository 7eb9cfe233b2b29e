import {ApiError} from '@michikusa/core/contract/errors';
import {useMutation} from '@tanstack/react-query';
import {listPendingRecords} from '../../../services/sync/queue';
import {useRuntime} from '../common/useRuntime';
import {useWalkTracker} from '../courses/useWalkTracker';

export function useTransferIssue() {
  const {api, stores, synchronizer} = useRuntime();
  const walkTracker = useWalkTracker();
  return useMutation({
    async mutationFn() {
      // Records still queued when the old phone is signed out would never arrive.
      await walkTracker.sendProgress();
      await synchronizer.synchronize();
      const {records} = stores.syncQueue.getState();
      const pendingCount = listPendingRecords(
        records,
        stores.session.getState().walkerId,
      ).length;
      if (pendingCount > 0) {
        throw new ApiError(
          'unavailable',
          `${pendingCount} queued records could not be sent`,
        );
      }
      return api.account.issueTransferCode();
    },
  });
}

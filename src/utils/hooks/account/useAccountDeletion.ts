import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {announceSuccess} from '../../../components/feedback/toast';
import {endSession} from '../../../services/session';
import {discardPendingRequest} from '../../../services/spendingRequests';
import {discardAccountRecords} from '../../../services/sync/queue';
import {useRuntime} from '../common/useRuntime';

export function useAccountDeletion() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const {walkerId} = runtime.stores.session.getState();
      await runtime.api.account.deleteAccount();
      await endSession(runtime, null);
      if (walkerId) {
        await discardAccountRecords(runtime.stores.syncQueue, walkerId);
        await discardPendingRequest(runtime.stores.pendingRequests, walkerId);
      }
    },
    onSuccess: () => announceSuccess(t('settings.deletion.done')),
  });
}

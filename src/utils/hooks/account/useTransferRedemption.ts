import {useMutation} from '@tanstack/react-query';
import {startSession} from '../../../services/session';
import {useRuntime} from '../common/useRuntime';

export function useTransferRedemption() {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(code: string) {
      await startSession(
        runtime,
        await runtime.api.account.redeemTransferCode({body: {code}}),
      );
    },
  });
}

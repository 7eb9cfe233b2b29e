import {useMutation} from '@tanstack/react-query';
import {getErrorCode} from '../../../services/apiErrors';
import {endSession} from '../../../services/session';
import {useRuntime} from '../common/useRuntime';
import {useWalkTracker} from '../courses/useWalkTracker';

export function useSignOut() {
  const runtime = useRuntime();
  const walkTracker = useWalkTracker();
  return useMutation({
    async mutationFn() {
      await runtime.synchronizer.synchronize();
      // Signing out wipes the walk, so it waits for any checkpoints that can still earn.
      await walkTracker.sendProgress().catch((error: unknown) => {
        if (getErrorCode(error) !== 'account_suspended') {
          throw error;
        }
      });
      // Otherwise it also works offline: the token is erased here, and the next sign-in revokes it.
      await runtime.api.signIn.deleteSession().catch(() => undefined);
      await endSession(runtime, null);
    },
  });
}

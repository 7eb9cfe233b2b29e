import {useMutation} from '@tanstack/react-query';
import {endSession} from '../../../services/session';
import {useRuntime} from '../common/useRuntime';

export function useSignOut() {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      await runtime.synchronizer.synchronize();
      // Signing out also works offline: the token is erased here, and the next sign-in revokes it.
      await runtime.api.signIn.deleteSession().catch(() => undefined);
      await endSession(runtime, null);
    },
  });
}

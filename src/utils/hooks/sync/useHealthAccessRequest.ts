import {useMutation} from '@tanstack/react-query';
import {announceError} from '../../../components/feedback/toast';
import {useRuntime} from '../common/useRuntime';

/** Shows the system's prompt while it is still offered, and otherwise opens the health settings. */
export function useHealthAccessRequest() {
  const {stepSource, synchronizer} = useRuntime();
  return useMutation({
    async mutationFn() {
      const access = await stepSource.getAccess();
      if (access === 'undetermined' || access === 'denied') {
        await stepSource.requestAccess();
      } else {
        await stepSource.openSettings();
      }
      await synchronizer.synchronize();
    },
    onError: announceError,
  });
}

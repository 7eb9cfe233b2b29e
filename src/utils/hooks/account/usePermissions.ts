import {useMutation} from '@tanstack/react-query';
import {announceError} from '../../../components/feedback/toast';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';
import {useHealthAccessRequest} from '../sync/useHealthAccessRequest';
import {useHealthConnection} from '../sync/useHealthConnection';

/** Each permission's state, with an action that shows the system's prompt or, once that is spent, its settings. */
export function usePermissions() {
  const {locationSource, notifier, deviceSystem} = useRuntime();
  const {needsConnection} = useHealthConnection();
  const healthRequest = useHealthAccessRequest();
  const {data: access} = useScreenQuery({
    queryKey: ['permissions'],
    queryFn: async () => ({
      location: await locationSource.getAccess(),
      notifications: await notifier.getPermission(),
    }),
    staleTime: 0,
  });
  const request = useMutation({
    async mutationFn(permission: 'location' | 'notifications') {
      if (access?.[permission] !== 'undetermined') {
        await deviceSystem.openAppSettings();
      } else if (permission === 'location') {
        await locationSource.requestAccess();
      } else {
        await notifier.requestPermission();
      }
    },
    onError: announceError,
  });

  return {
    health: {
      isGranted: !needsConnection,
      changeAccess: () => healthRequest.mutate(),
    },
    location: {
      isGranted: access?.location === 'precise',
      changeAccess: () => request.mutate('location'),
    },
    notifications: {
      isGranted: access?.notifications === 'granted',
      changeAccess: () => request.mutate('notifications'),
    },
  };
}

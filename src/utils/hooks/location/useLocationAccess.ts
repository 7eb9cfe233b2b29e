import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

/** `restriction` is set when only the phone's settings can enable walks and check-ins. */
export function useLocationAccess() {
  const {locationSource} = useRuntime();
  const {data: access} = useScreenQuery({
    queryKey: ['locationAccess'],
    queryFn: () => locationSource.getAccess(),
    staleTime: 0,
  });
  const isRestricted = access === 'denied' || access === 'approximate';
  return {isRestricted, restriction: isRestricted ? access : null};
}

import {useMemo} from 'react';
import {mergeWeightChanges} from '../../helpers/weightLog';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';
import {useHome} from '../home/useHome';
import {usePendingRecords} from '../sync/usePendingRecords';

export const WEIGHT_QUERY_KEY = ['weight'];

/** The stored entries with the phone's unsent edits applied, newest first. */
export function useWeightLog() {
  const {api} = useRuntime();
  const query = useScreenQuery({
    queryKey: WEIGHT_QUERY_KEY,
    queryFn: () => api.weight.listWeightEntries(),
  });
  // Home's reply is cached from the first launch, so the height is known offline too.
  const heightCm = useHome().data?.heightCm;
  const pendingRecords = usePendingRecords();
  const storedEntries = query.data?.entries;
  const entries = useMemo(
    () =>
      mergeWeightChanges(
        storedEntries ?? [],
        pendingRecords.filter(record => record.kind === 'weight'),
        heightCm,
      ),
    [storedEntries, pendingRecords, heightCm],
  );
  return {query, heightCm, entries};
}

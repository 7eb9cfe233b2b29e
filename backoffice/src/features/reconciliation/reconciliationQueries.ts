import {reconciliationRoutes} from '@michikusa/core/contract/staff/reconciliation';
import {useQuery} from '@tanstack/react-query';
import {createApi} from '../../api/client';

export const RECONCILIATION_PAGE = {
  path: '/reconciliation',
  roles: reconciliationRoutes.listDifferences.access,
};

const reconciliationApi = createApi(reconciliationRoutes);

export function useLatestResult() {
  return useQuery({
    queryKey: ['reconciliation', 'result'],
    queryFn: () => reconciliationApi.getLatestResult(),
  });
}

export function useDifferences(finishedAt: string) {
  return useQuery({
    queryKey: ['reconciliation', 'differences', finishedAt],
    queryFn: () => reconciliationApi.listDifferences(),
  });
}

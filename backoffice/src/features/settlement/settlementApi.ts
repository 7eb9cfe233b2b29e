import {settlementRoutes} from '@michikusa/core/contract/staff/settlement';
import {queryOptions, useQuery} from '@tanstack/react-query';
import {useParams} from 'react-router-dom';
import {createApi} from '../../api/client';

export const SETTLEMENT_PATH = '/settlements';
export const SETTLEMENT_QUERY_KEY = 'settlements';

export const settlementApi = createApi(settlementRoutes);

export const yearsQuery = queryOptions({
  queryKey: [SETTLEMENT_QUERY_KEY, 'years'],
  queryFn: () => settlementApi.listYears(),
});

export function useFiscalYearParam(): number {
  return Number(useParams().fiscalYear);
}

/** Reads one route for the fiscal year in the URL. Amounts of money are never shown from the cache. */
export function useYearQuery<Data>(
  name: string,
  sendRequest: (request: {params: {fiscalYear: number}}) => Promise<Data>,
) {
  const fiscalYear = useFiscalYearParam();
  return useQuery({
    queryKey: [SETTLEMENT_QUERY_KEY, fiscalYear, name],
    queryFn: () => sendRequest({params: {fiscalYear}}),
    gcTime: 0,
  });
}

export function useSettlementQuery() {
  return useYearQuery('settlement', settlementApi.getSettlement);
}

import type {RankingPeriod} from '@michikusa/core/rules/rankings';
import {getErrorCode} from '../../../services/apiErrors';
import {useRuntime} from '../common/useRuntime';
import {usePeriodQuery} from '../rankings/usePeriodQuery';

export function useGroup(id: string, period: RankingPeriod = 'week') {
  const {api} = useRuntime();
  const query = usePeriodQuery(['group', id], period, () =>
    api.groups.getGroup({params: {id}, query: {period}}),
  );
  // A former member sees the refusal, not the cached page.
  const isRefused = getErrorCode(query.error) === 'not_group_member';
  return {...query, data: isRefused ? undefined : query.data};
}

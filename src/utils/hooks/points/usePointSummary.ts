import {queryOptions} from '@tanstack/react-query';
import type {Api} from '../../../ports/api';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function buildPointSummaryQuery(api: Api) {
  return queryOptions({
    queryKey: ['pointSummary'],
    queryFn: () => api.points.getSummary(),
  });
}

export function usePointSummary() {
  return useScreenQuery(buildPointSummaryQuery(useRuntime().api));
}

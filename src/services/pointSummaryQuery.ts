import {queryOptions} from '@tanstack/react-query';
import type {Api} from '../ports/api';

export function buildPointSummaryQuery(api: Api) {
  return queryOptions({
    queryKey: ['pointSummary'],
    queryFn: () => api.points.getSummary(),
  });
}

import {buildPointSummaryQuery} from '../../../services/pointSummaryQuery';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function usePointSummary() {
  return useScreenQuery(buildPointSummaryQuery(useRuntime().api));
}

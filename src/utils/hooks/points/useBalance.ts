import {getUnexpiredBalance} from '../../helpers/balance';
import {useToday} from '../common/useToday';
import {usePointSummary} from './usePointSummary';

/** The points that can be donated today. Undefined until they have loaded. */
export function useBalance(): number | undefined {
  const summary = usePointSummary().data;
  const today = useToday();
  return summary && getUnexpiredBalance(summary, today);
}

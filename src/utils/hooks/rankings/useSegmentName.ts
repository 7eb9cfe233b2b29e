import type {Ranking, RankingScope} from '@michikusa/core/contract/rankings';
import {
  OLDEST_AGE_BAND,
  YOUNGEST_AGE_BAND,
} from '@michikusa/core/rules/rankings';
import {useTranslation} from 'react-i18next';
import {useAreaName} from '../city/useAreaName';

function getAgeBandKey(ageBand: number) {
  if (ageBand === YOUNGEST_AGE_BAND) {
    return 'youngest';
  }
  return ageBand === OLDEST_AGE_BAND ? 'oldest' : 'decade';
}

/** Names whom a ranking covers, such as 70代 or 北区. */
export function useSegmentName(
  scope: RankingScope,
  {ageBand, areaId}: Ranking,
): string {
  const {t} = useTranslation();
  const areaName = useAreaName(areaId);

  if (scope === 'overall') {
    return t('ranking.wholeCity');
  }
  if (scope === 'ageBand') {
    return t(`ranking.ageBands.${getAgeBandKey(ageBand)}`, {age: ageBand});
  }
  return scope === 'area' && areaName ? areaName : t(`ranking.scopes.${scope}`);
}

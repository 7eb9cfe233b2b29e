import {
  isGroupScope,
  type Ranking,
  type RankingScope,
} from '@michikusa/core/contract/rankings';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StateMessage} from '../../../components/feedback/StateMessage';
import {useSegmentName} from '../../../utils/hooks/rankings/useSegmentName';
import {ListHeading} from './ListHeading';
import {OwnGroupsCard} from './OwnGroupsCard';
import {OwnRankCard} from './OwnRankCard';

interface RankingSummaryProps {
  scope: RankingScope;
  ranking: Ranking;
}

/** Everything above a ranking's rows, with the walker's own rank first. */
export const RankingSummary = memo(function RankingSummary({
  scope,
  ranking,
}: RankingSummaryProps) {
  const {t} = useTranslation();
  const segment = useSegmentName(scope, ranking);
  const emptyReason = ranking.computedAt === null ? 'pending' : 'empty';
  return (
    <>
      {isGroupScope(scope) ? (
        <OwnGroupsCard kind={scope} ownEntries={ranking.ownEntries} />
      ) : (
        <OwnRankCard ranking={ranking} segment={segment} />
      )}
      <ListHeading title={t('ranking.listTitle', {segment})} period={ranking} />
      {ranking.entries.length === 0 && (
        <StateMessage
          icon={emptyReason === 'pending' ? Clock : Cup}
          hue="yellow"
          title={t(`ranking.${emptyReason}.title`)}
          message={t(`ranking.${emptyReason}.message`)}
        />
      )}
    </>
  );
});

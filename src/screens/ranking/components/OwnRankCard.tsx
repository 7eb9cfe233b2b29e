import type {Ranking} from '@michikusa/core/contract/rankings';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {HideNameSwitch} from './HideNameSwitch';
import {NextRankTag} from './NextRankTag';
import {StandingCard} from './StandingCard';

interface OwnRankCardProps {
  ranking: Ranking;
  segment: string;
}

export function OwnRankCard({ranking, segment}: OwnRankCardProps) {
  const {t} = useTranslation();
  const [own] = ranking.ownEntries;
  return (
    <StandingCard
      title={t('ranking.own.title', {segment})}
      subject="walker"
      standing={
        own && {
          rank: own.rank,
          rankedCount: ranking.rankedCount,
          stepsText: t('common.stepCount', {count: own.steps}),
        }
      }
    >
      {own ? (
        <NextRankTag stepsToNextRank={own.stepsToNextRank} />
      ) : (
        <AppText tone="secondary">
          {t(
            ranking.isExcluded
              ? 'ranking.own.excludedHint'
              : 'ranking.own.unrankedHint',
          )}
        </AppText>
      )}
      <HideNameSwitch />
    </StandingCard>
  );
}

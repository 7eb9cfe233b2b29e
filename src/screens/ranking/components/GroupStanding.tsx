import type {GroupDetail} from '@michikusa/core/contract/groups';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {InvitationCard} from './InvitationCard';
import {ListHeading} from './ListHeading';
import {NextRankTag} from './NextRankTag';
import {StandingCard} from './StandingCard';

export function GroupStanding({group}: {group: GroupDetail}) {
  const {t} = useTranslation();
  const {kind, standing, members} = group;
  const own = members.find(member => member.isOwn && member.rank !== null);
  return (
    <>
      <StandingCard
        title={t(`ranking.groups.${kind}.rank`)}
        subject={kind}
        standing={
          standing && {
            ...standing,
            stepsText: t('ranking.average', {count: standing.averageSteps}),
          }
        }
      >
        {standing && (
          <AppText>
            {t('ranking.groupTotals', {
              count: standing.walkerCount,
              steps: standing.totalSteps,
            })}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {t(
            standing ? 'ranking.page.averageRule' : 'ranking.own.unrankedHint',
          )}
        </AppText>
      </StandingCard>
      <InvitationCard group={group} />
      <ListHeading title={t('ranking.page.members')} period={group} />
      {own && <NextRankTag stepsToNextRank={own.stepsToNextRank} />}
    </>
  );
}

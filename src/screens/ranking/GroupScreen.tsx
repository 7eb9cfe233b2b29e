import type {GroupMember} from '@michikusa/core/contract/groups';
import type {RankingPeriod} from '@michikusa/core/rules/rankings';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RoundButton} from '../../components/buttons/RoundButton';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGroup} from '../../utils/hooks/groups/useGroup';
import {useOwnGroups} from '../../utils/hooks/groups/useOwnGroups';
import {GroupIdentity} from './components/GroupIdentity';
import {GroupStanding} from './components/GroupStanding';
import {MemberSheet} from './components/MemberSheet';
import {PeriodChoice} from './components/PeriodChoice';
import {RankRow} from './components/RankRow';

export function GroupScreen({route}: ScreenProps<'Group'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id} = route.params;
  const [period, setPeriod] = useState<RankingPeriod>('week');
  const [selectedMember, setSelectedMember] = useState<GroupMember | null>(
    null,
  );
  const query = useGroup(id, period);
  const group = query.data;
  // Keeps the name in place while another period loads.
  const listedGroup = useOwnGroups().data?.groups.find(
    ownGroup => ownGroup.id === id,
  );
  const summary = group ?? listedGroup;

  function renderMember(member: GroupMember) {
    const hasActions = !member.isOwn && (group?.isOwner || member.id !== null);
    return (
      <RankRow
        entry={member}
        stepsText={
          member.rank === null
            ? t('ranking.page.notCounted')
            : t('common.stepCount', {count: member.steps})
        }
        notes={[
          member.isOwn && t('ranking.you'),
          member.isOwner && t('ranking.groups.owner'),
        ]}
        onPress={hasActions ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <>
      <ListScreen
        hue="yellow"
        header={
          <InnerHeader
            title={t(`ranking.scopes.${summary?.kind ?? 'group'}`)}
            action={
              summary && (
                <RoundButton
                  icon={Setting2}
                  accessibilityLabel={t('ranking.settings.title')}
                  onPress={() => navigation.navigate('GroupSettings', {id})}
                />
              )
            }
          />
        }
        items={group?.members}
        getItemKey={member => member.membershipId}
        renderItem={renderMember}
        onRefresh={query.refetch}
      >
        {summary && <GroupIdentity group={summary} />}
        <PeriodChoice period={period} onSelect={setPeriod} />
        <QueryView query={query}>
          {detail => <GroupStanding group={detail} />}
        </QueryView>
      </ListScreen>
      {group && selectedMember && (
        <MemberSheet
          group={group}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

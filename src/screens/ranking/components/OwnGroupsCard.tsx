import type {GroupSummary} from '@michikusa/core/contract/groups';
import type {OwnEntry} from '@michikusa/core/contract/rankings';
import {MAX_MEMBERSHIPS, type GroupKind} from '@michikusa/core/rules/groups';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {QueryView} from '../../../components/feedback/QueryView';
import {Tag} from '../../../components/Tag';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useOwnGroups} from '../../../utils/hooks/groups/useOwnGroups';
import {GROUP_ICONS} from './GroupIdentity';

function OwnGroupRow({
  group,
  entry,
}: {
  group: GroupSummary;
  entry: OwnEntry | undefined;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={group.name}
      subtitle={
        entry?.stepsToNextRank
          ? t('ranking.own.groupToNextRank', {count: entry.stepsToNextRank})
          : t('ranking.groups.memberCount', {count: group.memberCount})
      }
      trailing={
        entry ? (
          <AppText variant="title">
            {t('ranking.rank', {rank: entry.rank})}
          </AppText>
        ) : (
          <Tag label={t('ranking.page.notCounted')} />
        )
      }
      onPress={() => navigation.navigate('Group', {id: group.id})}
    />
  );
}

interface OwnGroupsCardProps {
  kind: GroupKind;
  ownEntries: OwnEntry[];
}

export function OwnGroupsCard({kind, ownEntries}: OwnGroupsCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useOwnGroups();
  if (!query.data) {
    return <QueryView query={query} />;
  }
  const groups = query.data.groups.filter(group => group.kind === kind);
  const canJoin = groups.length < MAX_MEMBERSHIPS[kind];

  return (
    <Card>
      <Glow hue="yellow" />
      {groups.length === 0 ? (
        <>
          <ListRow
            icon={GROUP_ICONS[kind]}
            hue="violet"
            title={t(`ranking.groups.${kind}.invitationTitle`)}
          />
          <AppText tone="secondary">
            {t(`ranking.groups.${kind}.invitation`)}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" tone="secondary">
          {t(`ranking.groups.${kind}.own`)}
        </AppText>
      )}
      {groups.map(group => (
        <OwnGroupRow
          key={group.id}
          group={group}
          entry={ownEntries.find(({id}) => id === group.id)}
        />
      ))}
      {canJoin && (
        <PillButton
          icon={Key}
          label={t('ranking.groups.joinByCode')}
          onPress={() => navigation.navigate('GroupJoin')}
        />
      )}
      {canJoin && kind === 'group' && (
        <PillButton
          variant="tonal"
          icon={Add}
          label={t('ranking.groups.create')}
          onPress={() => navigation.navigate('GroupCreate')}
        />
      )}
      {!canJoin && (
        <AppText variant="caption" tone="secondary">
          {t(`ranking.groups.${kind}.limit`, {limit: MAX_MEMBERSHIPS[kind]})}
        </AppText>
      )}
    </Card>
  );
}

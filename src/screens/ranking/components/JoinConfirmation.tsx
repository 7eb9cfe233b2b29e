import type {GroupPreview} from '@michikusa/core/contract/groups';
import {useTranslation} from 'react-i18next';
import {Glow} from '../../../components/art/Glow';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {Tag} from '../../../components/Tag';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useGroupJoin} from '../../../utils/hooks/groups/useGroupJoin';
import {GroupIdentity} from './GroupIdentity';

interface JoinConfirmationProps {
  code: string;
  group: GroupPreview;
  onCancel: () => void;
}

export function JoinConfirmation({
  code,
  group,
  onCancel,
}: JoinConfirmationProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const join = useGroupJoin();
  const openGroup = () => navigation.replace('Group', {id: group.id});

  function joinGroup() {
    join.mutate(code, {
      onSuccess({name}) {
        openGroup();
        announceSuccess(t('ranking.join.done', {name}));
      },
    });
  }

  return (
    <Screen
      hue="yellow"
      header={<InnerHeader title={t('ranking.join.title')} />}
      footer={
        group.isMember ? (
          <PillButton label={t('ranking.join.open')} onPress={openGroup} />
        ) : (
          <PillButton
            label={t('ranking.join.submit')}
            isBusy={join.isPending}
            onPress={joinGroup}
          />
        )
      }
    >
      <ErrorBanner error={join.error} />
      <Card>
        <Glow hue="violet" />
        <Tag hue="violet" label={t(`ranking.scopes.${group.kind}`)} />
        <GroupIdentity group={group} />
      </Card>
      <Banner
        message={t(
          group.isMember
            ? 'ranking.join.alreadyMember'
            : 'ranking.join.privacy',
        )}
      />
      <PillButton
        variant="text"
        label={t('ranking.join.otherCode')}
        onPress={onCancel}
      />
    </Screen>
  );
}

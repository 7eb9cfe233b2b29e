import type {GroupDetail, GroupMember} from '@michikusa/core/contract/groups';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {Sheet} from '../../../components/sheets/Sheet';
import {useMemberRemoval} from '../../../utils/hooks/groups/useMemberRemoval';
import {NameReportAction} from './NameReportAction';

interface MemberSheetProps {
  group: GroupDetail;
  member: GroupMember;
  onClose: () => void;
}

export function MemberSheet({group, member, onClose}: MemberSheetProps) {
  const {t} = useTranslation();
  const removal = useMemberRemoval(group.id);

  function removeMember() {
    removal.mutate(member.membershipId, {
      onSuccess() {
        onClose();
        announceSuccess(t('ranking.remove.done'));
      },
    });
  }

  return (
    <Sheet
      isOpen
      isBusy={removal.isPending}
      title={member.name ?? t('ranking.unnamed')}
      onClose={onClose}
    >
      {member.id !== null && (
        <NameReportAction
          report={{subject: 'walker', id: member.id}}
          onDone={onClose}
        />
      )}
      {group.isOwner && (
        <>
          <AppText>{t('ranking.remove.message')}</AppText>
          <ErrorBanner error={removal.error} />
          <PillButton
            variant="destructive"
            icon={UserRemove}
            label={t('ranking.remove.action')}
            isBusy={removal.isPending}
            onPress={removeMember}
          />
        </>
      )}
    </Sheet>
  );
}

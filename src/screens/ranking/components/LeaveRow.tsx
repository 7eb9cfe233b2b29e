import type {GroupDetail} from '@michikusa/core/contract/groups';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/cards/ListRow';
import {announceSuccess} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useGroupLeave} from '../../../utils/hooks/groups/useGroupLeave';

function getLeaverRole({isOwner, memberCount}: GroupDetail) {
  if (!isOwner) {
    return 'member';
  }
  return memberCount === 1 ? 'lastMember' : 'owner';
}

export function LeaveRow({group}: {group: GroupDetail}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useGroupLeave(group.id);

  function leaveGroup() {
    leave.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        navigation.popTo('Tabs', {screen: 'Ranking'});
        announceSuccess(t('ranking.leave.done'));
      },
    });
  }

  return (
    <>
      <ListRow
        icon={Logout}
        hue="red"
        title={t('ranking.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('ranking.leave.title', {name: group.name})}
        message={t(`ranking.leave.${getLeaverRole(group)}`)}
        confirmLabel={t('ranking.leave.confirm')}
        isBusy={leave.isPending}
        error={leave.error}
        onConfirm={leaveGroup}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import type {GroupDetail} from '@michikusa/core/contract/groups';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/cards/ListRow';
import {announceSuccess} from '../../../components/feedback/toast';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useJoinCodeRenewal} from '../../../utils/hooks/groups/useJoinCodeRenewal';

export function CodeRenewalRow({group}: {group: GroupDetail}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const renewal = useJoinCodeRenewal(group.id);

  function renewCode() {
    renewal.mutate(undefined, {
      onSuccess({joinCode}) {
        setIsConfirming(false);
        announceSuccess(t('ranking.renew.done', {code: joinCode}));
      },
    });
  }

  return (
    <>
      <ListRow
        icon={Refresh}
        hue="sky"
        title={t('ranking.renew.title')}
        subtitle={group.joinCode}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('ranking.renew.title')}
        message={t('ranking.renew.message')}
        confirmLabel={t('ranking.renew.confirm')}
        isBusy={renewal.isPending}
        error={renewal.error}
        onConfirm={renewCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

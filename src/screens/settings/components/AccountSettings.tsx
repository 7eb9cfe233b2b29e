import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDataExport} from '../../../utils/hooks/account/useDataExport';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';
import {useSignOut} from '../../../utils/hooks/signIn/useSignOut';

export function AccountSettings() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'export' | 'signOut' | null>(null);
  const dataExport = useDataExport();
  const signOut = useSignOut();
  const hasActiveWalk = useStore(
    useRuntime().stores.activeWalk,
    ({walk}) => walk?.run.state === 'active',
  );

  function closeSheet() {
    setOpenSheet(null);
    dataExport.reset();
    signOut.reset();
  }

  return (
    <Card>
      <ListRow
        icon={Mobile}
        hue="lime"
        title={t('settings.transfer.title')}
        onPress={() => navigate('TransferIssue')}
      />
      <ListRow
        icon={DocumentDownload}
        hue="sky"
        title={t('settings.export.title')}
        onPress={() => setOpenSheet('export')}
      />
      <ListRow
        icon={Logout}
        hue="orange"
        title={t('settings.signOut.title')}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon={Trash}
        hue="red"
        title={t('settings.deletion.title')}
        onPress={() => navigate('AccountDeletion')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'export'}
        title={t('settings.export.title')}
        message={t('settings.export.message')}
        confirmLabel={t('settings.export.confirm')}
        isBusy={dataExport.isPending}
        error={dataExport.error}
        onConfirm={() => dataExport.mutate(undefined, {onSuccess: closeSheet})}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title={t('settings.signOut.question')}
        message={t(
          hasActiveWalk
            ? 'settings.signOut.duringWalk'
            : 'settings.signOut.message',
        )}
        confirmLabel={t('settings.signOut.confirm')}
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={closeSheet}
      />
    </Card>
  );
}

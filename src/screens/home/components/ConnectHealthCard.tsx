import Health from 'iconsax-react-nativejs/dist/esm/Health';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useHealthAccessRequest} from '../../../utils/hooks/sync/useHealthAccessRequest';
import {useHealthConnection} from '../../../utils/hooks/sync/useHealthConnection';

export function ConnectHealthCard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {access, needsConnection} = useHealthConnection();
  const accessRequest = useHealthAccessRequest();
  if (!access || !needsConnection) {
    return null;
  }
  return (
    <Banner
      hue="green"
      icon={Health}
      title={t('home.connect.title')}
      message={t(`home.connect.${access}`)}
    >
      {access !== 'unavailable' && (
        <PillButton
          label={t('home.connect.action')}
          isBusy={accessRequest.isPending}
          onPress={accessRequest.mutate}
        />
      )}
      <PillButton
        variant="outline"
        label={t('home.connect.help')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Banner>
  );
}

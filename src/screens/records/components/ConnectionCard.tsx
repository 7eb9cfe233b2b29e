import Health from 'iconsax-react-nativejs/dist/esm/Health';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useHealthAccessRequest} from '../../../utils/hooks/sync/useHealthAccessRequest';
import {useHealthConnection} from '../../../utils/hooks/sync/useHealthConnection';
import {useSyncOverview} from '../../../utils/hooks/sync/useSyncOverview';
import {ValueRow} from './ValueRow';

export function ConnectionCard() {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {access, needsConnection} = useHealthConnection();
  const {hasReadFailed, lastSyncedAt} = useSyncOverview();
  const accessRequest = useHealthAccessRequest();

  function getConnectionState() {
    if (needsConnection || hasReadFailed) {
      return 'disconnected';
    }
    return access ? 'connected' : 'checking';
  }
  const state = getConnectionState();

  return (
    <Card>
      <ListRow
        icon={Health}
        hue={state === 'disconnected' ? 'orange' : 'green'}
        title={t(`records.sync.${state}`)}
      />
      {access && needsConnection && (
        <AppText>{t(`home.connect.${access}`)}</AppText>
      )}
      {needsConnection && access !== 'unavailable' && (
        <PillButton
          variant="outline"
          label={t('home.connect.action')}
          isBusy={accessRequest.isPending}
          onPress={accessRequest.mutate}
        />
      )}
      <ValueRow
        label={t('records.sync.lastSync')}
        value={
          lastSyncedAt ? formatDateTime(lastSyncedAt) : t('records.sync.never')
        }
      />
    </Card>
  );
}

import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useRefusedRecords} from '../../../utils/hooks/sync/useRefusedRecords';
import {QueuedRecordList} from './QueuedRecordList';

export function RefusedRecords() {
  const {t} = useTranslation();
  const {records, dismissRecords} = useRefusedRecords();
  if (records.length === 0) {
    return null;
  }
  return (
    <Banner
      hue="orange"
      icon={Danger}
      title={t('records.refused.title')}
      message={t('records.refused.message')}
    >
      <QueuedRecordList records={records} />
      <PillButton
        variant="outline"
        label={t('records.refused.dismiss')}
        onPress={dismissRecords}
      />
    </Banner>
  );
}

import {addDays} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useSyncOverview} from '../../../utils/hooks/sync/useSyncOverview';
import {RefusedRecords} from './RefusedRecords';

/** Explains each reason why the walker's records are not being counted. */
export function SyncNotices({hasStatusLink = true}: {hasStatusLink?: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDay} = useDateFormat();
  const {hasReadFailed, lastExcludedDate} = useSyncOverview();
  return (
    <>
      <RefusedRecords />
      {hasReadFailed && (
        <Banner
          hue="yellow"
          title={t('records.readFailed.title')}
          message={t('records.readFailed.message')}
        >
          {hasStatusLink && (
            <PillButton
              variant="outline"
              label={t('records.sync.open')}
              onPress={() => navigation.navigate('SyncStatus')}
            />
          )}
        </Banner>
      )}
      {lastExcludedDate !== null && (
        <Banner
          title={t('records.otherAccount.title', {
            date: formatDay(addDays(lastExcludedDate, 1)),
          })}
          message={t('records.otherAccount.message')}
        />
      )}
    </>
  );
}

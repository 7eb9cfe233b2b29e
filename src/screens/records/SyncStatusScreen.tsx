import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {announceError, announceSuccess} from '../../components/feedback/toast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useManualSync} from '../../utils/hooks/sync/useManualSync';
import {usePendingRecords} from '../../utils/hooks/sync/usePendingRecords';
import {useSyncOverview} from '../../utils/hooks/sync/useSyncOverview';
import {ConnectionCard} from './components/ConnectionCard';
import {QueuedRecordList} from './components/QueuedRecordList';
import {SyncNotices} from './components/SyncNotices';
import {ZeroStepsHelp} from './components/ZeroStepsHelp';

function PendingRecords() {
  const {t} = useTranslation();
  const records = usePendingRecords();
  const {sendFailure} = useSyncOverview();
  if (records.length === 0) {
    return <AppText tone="secondary">{t('records.queue.empty')}</AppText>;
  }
  return (
    <>
      <AppText>{t('records.queue.message')}</AppText>
      {sendFailure && (
        <AppText tone="orange">{t(`errors.${sendFailure.code}`)}</AppText>
      )}
      <QueuedRecordList records={records} />
    </>
  );
}

export function SyncStatusScreen() {
  const {t} = useTranslation();
  const manualSync = useManualSync();

  function startSync() {
    manualSync.mutate(undefined, {
      onSuccess: hasSentRecords =>
        announceSuccess(
          t(hasSentRecords ? 'records.sync.sent' : 'records.sync.nothingSent'),
        ),
      onError: announceError,
    });
  }

  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('records.sync.title')} />}
      footer={
        <PillButton
          icon={Refresh}
          label={t('records.sync.action')}
          isBusy={manualSync.isPending}
          onPress={startSync}
        />
      }
    >
      <ConnectionCard />
      <SyncNotices hasStatusLink={false} />
      <Section title={t('records.queue.title')}>
        <Card>
          <PendingRecords />
        </Card>
      </Section>
      <ZeroStepsHelp />
    </Screen>
  );
}

import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {QueryView} from '../../components/feedback/QueryView';
import {announceError} from '../../components/feedback/toast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useDrawSummary} from '../../utils/hooks/draws/useDrawSummary';
import {useReward} from '../../utils/hooks/rewards/useReward';
import {DetailRow} from '../give/components/DetailRow';
import {DrawMethod} from './components/DrawMethod';
import {WinningNumbers} from './components/WinningNumbers';

export function DrawRecordScreen({route}: ScreenProps<'DrawRecord'>) {
  const {t} = useTranslation();
  const {deviceSystem} = useRuntime();
  const {formatDateTime} = useDateFormat();
  const {rewardId} = route.params;
  const summaryQuery = useDrawSummary(rewardId);
  const ownEntryNumber = useReward(rewardId).data?.entry?.entryNumber;

  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('draws.record.title')} />}
      onRefresh={summaryQuery.refetch}
    >
      <QueryView query={summaryQuery}>
        {summary => (
          <>
            <AppText variant="title" role="heading">
              {summary.title}
            </AppText>
            <Card>
              <DetailRow
                label={t('draws.record.drawnAt')}
                value={formatDateTime(summary.drawnAt)}
              />
              <DetailRow
                label={t('draws.record.entrantCount')}
                value={t('draws.personCount', {count: summary.entrantCount})}
              />
              <DetailRow
                label={t('draws.record.ticketCount')}
                value={t('common.ticketCount', {count: summary.ticketCount})}
              />
              <DetailRow
                label={t('draws.record.winnerCount')}
                value={t('draws.personCount', {count: summary.winnerCount})}
              />
              {summary.excludedCount > 0 && (
                <AppText variant="caption" tone="secondary">
                  {t('draws.record.excluded', {count: summary.excludedCount})}
                </AppText>
              )}
            </Card>
            <WinningNumbers summary={summary} ownEntryNumber={ownEntryNumber} />
            <DrawMethod summary={summary} />
            <Section title={t('draws.record.verifyTitle')}>
              <AppText>{t('draws.record.verifyMessage')}</AppText>
              <PillButton
                variant="outline"
                icon={DocumentDownload}
                label={t('draws.record.download')}
                onPress={() =>
                  deviceSystem.openUrl(summary.recordUrl).catch(announceError)
                }
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {CoverImage} from '../../components/CoverImage';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {refreshQueries} from '../../runtime/queryClient';
import {getEntryBlockReason} from '../../utils/helpers/entryBlock';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {useReward} from '../../utils/hooks/rewards/useReward';
import {DetailRow} from './components/DetailRow';
import {DrawRules} from './components/DrawRules';
import {EntryBlockBanner} from './components/EntryBlockBanner';
import {EntryDetails} from './components/EntryDetails';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {RewardTags} from './components/RewardTags';

export function RewardDetailScreen({route}: ScreenProps<'RewardDetail'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useRuntime();
  const {formatDateTime} = useDateFormat();
  const {rewardId} = route.params;
  const rewardQuery = hideWithdrawnData(useReward(rewardId));
  const tickets = usePointSummary().data?.tickets;
  const blockReason = rewardQuery.data
    ? getEntryBlockReason(rewardQuery.data, tickets)
    : null;
  const hasResult = blockReason === 'drawn' && Boolean(rewardQuery.data?.entry);

  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('give.rewards.detailTitle')} />}
      onRefresh={() => refreshQueries(queryClient)}
      footer={
        rewardQuery.data?.status === 'open' && (
          <PillButton
            label={t(
              rewardQuery.data.entry
                ? 'give.entry.addTickets'
                : 'give.entry.start',
            )}
            isDisabled={blockReason !== null}
            onPress={() => navigation.navigate('RewardEntry', {rewardId})}
          />
        )
      }
    >
      <QueryView query={rewardQuery}>
        {reward => (
          <>
            <PendingRequestBanner />
            <CoverImage
              imageUrl={reward.imageUrl}
              icon={Gift}
              hue="violet"
              className="aspect-[2/1] w-full rounded-3xl"
            />
            <AppText variant="title" role="heading">
              {reward.title}
            </AppText>
            <RewardTags reward={reward} />
            {blockReason && !hasResult && (
              <EntryBlockBanner reason={blockReason} />
            )}
            {reward.entry && (
              <Card>
                <AppText variant="heading" role="heading">
                  {t('give.entries.yours')}
                </AppText>
                <EntryDetails entry={reward.entry} />
                {hasResult && (
                  <PillButton
                    label={t('draws.result.open')}
                    onPress={() =>
                      navigation.navigate('DrawResult', {rewardId})
                    }
                  />
                )}
              </Card>
            )}
            {reward.status === 'drawn' && (
              <PillButton
                variant="outline"
                label={t('draws.record.open')}
                onPress={() => navigation.navigate('DrawRecord', {rewardId})}
              />
            )}
            <Card>
              <AppText>{reward.description}</AppText>
              <DetailRow
                label={t('give.details.drawAt')}
                value={formatDateTime(reward.drawAt)}
              />
              {reward.status === 'open' && tickets !== undefined && (
                <DetailRow
                  label={t('give.wallet.tickets')}
                  value={t('common.ticketCount', {count: tickets})}
                />
              )}
            </Card>
            <DrawRules seedHash={reward.seedHash} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

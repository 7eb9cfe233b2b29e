import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {refreshQueries} from '../../runtime/queryClient';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {useRewards} from '../../utils/hooks/rewards/useRewards';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {RewardCard} from './components/RewardCard';
import {TicketBalanceRow} from './components/TicketBalanceRow';

export function RewardsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useRuntime();
  const rewardsQuery = useRewards();
  const summary = usePointSummary().data;

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={t('give.rewards.title')} />}
      onRefresh={() => refreshQueries(queryClient)}
      items={rewardsQuery.data}
      getItemKey={reward => reward.id}
      renderItem={reward => <RewardCard reward={reward} />}
    >
      <PendingRequestBanner />
      <Card>
        {summary && <TicketBalanceRow tickets={summary.tickets} />}
        <ListRow
          icon={ReceiptText}
          hue="green"
          title={t('give.entries.title')}
          onPress={() => navigation.navigate('MyEntries')}
        />
      </Card>
      <QueryView
        query={rewardsQuery}
        emptyState={{
          isEmpty: rewards => rewards.length === 0,
          icon: Gift,
          hue: 'violet',
          title: t('give.rewards.emptyTitle'),
          message: t('give.rewards.emptyMessage'),
        }}
      />
    </ListScreen>
  );
}

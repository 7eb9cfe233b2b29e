import TicketStar from 'iconsax-react-nativejs/dist/esm/TicketStar';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useEnteredRewards} from '../../utils/hooks/rewards/useEnteredRewards';
import {EntryCard} from './components/EntryCard';
import {PendingRequestBanner} from './components/PendingRequestBanner';

export function MyEntriesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const entriesQuery = useEnteredRewards();

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={t('give.entries.title')} />}
      onRefresh={entriesQuery.refetch}
      items={entriesQuery.data}
      getItemKey={reward => reward.id}
      renderItem={reward => <EntryCard reward={reward} />}
    >
      <PendingRequestBanner />
      <QueryView
        query={entriesQuery}
        emptyState={{
          isEmpty: rewards => rewards.length === 0,
          icon: TicketStar,
          hue: 'violet',
          title: t('give.entries.emptyTitle'),
          message: t('give.entries.emptyMessage'),
          children: (
            <PillButton
              label={t('give.rewards.browse')}
              onPress={() => navigation.popTo('Rewards')}
            />
          ),
        }}
      />
    </ListScreen>
  );
}

import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import TicketStar from 'iconsax-react-nativejs/dist/esm/TicketStar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {CoverImage} from '../../components/CoverImage';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useEnteredRewards} from '../../utils/hooks/rewards/useEnteredRewards';
import {EntryDetails} from './components/EntryDetails';
import {PendingRequestBanner} from './components/PendingRequestBanner';

export function MyEntriesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();
  const entriesQuery = useEnteredRewards();

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={t('give.entries.title')} />}
      onRefresh={entriesQuery.refetch}
      items={entriesQuery.data}
      getItemKey={reward => reward.id}
      renderItem={({id, title, imageUrl, drawAt, status, entry}) => (
        <Card
          onPress={() =>
            navigation.navigate(
              status === 'drawn' ? 'DrawResult' : 'RewardDetail',
              {rewardId: id},
            )
          }
        >
          <View className="flex-row flex-wrap items-center gap-3">
            <CoverImage
              imageUrl={imageUrl}
              icon={Gift}
              hue="violet"
              className="h-[64px] w-[80px] rounded-2xl"
            />
            <View className="shrink grow basis-[9rem]">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption" tone="secondary">
                {t('give.rewards.drawAt', {time: formatDateTime(drawAt)})}
              </AppText>
            </View>
          </View>
          {entry && <EntryDetails entry={entry} />}
        </Card>
      )}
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

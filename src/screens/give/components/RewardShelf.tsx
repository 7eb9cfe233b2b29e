import {useTranslation} from 'react-i18next';
import {Shelf} from '../../../components/layout/Shelf';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRewards} from '../../../utils/hooks/rewards/useRewards';
import {RewardCard} from './RewardCard';

const MAX_REWARD_COUNT = 6;

export function RewardShelf() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openRewards = useRewards().data?.filter(
    reward => reward.status === 'open',
  );
  if (!openRewards?.length) {
    return null;
  }
  return (
    <Shelf
      title={t('give.rewards.open')}
      onShowAll={() => navigation.navigate('Rewards')}
    >
      {openRewards.slice(0, MAX_REWARD_COUNT).map(reward => (
        <RewardCard key={reward.id} reward={reward} className="w-[264px]" />
      ))}
    </Shelf>
  );
}

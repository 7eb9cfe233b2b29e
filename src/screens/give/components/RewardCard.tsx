import type {Reward} from '@michikusa/core/contract/rewards';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {RewardTags} from './RewardTags';

interface RewardCardProps {
  reward: Reward;
  className?: string;
}

export const RewardCard = memo(function RewardCard({
  reward,
  className = '',
}: RewardCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();
  return (
    <Card
      className={`gap-3 ${className}`}
      onPress={() => navigation.navigate('RewardDetail', {rewardId: reward.id})}
    >
      <CoverImage imageUrl={reward.imageUrl} icon={Gift} hue="violet" />
      <View className="gap-1">
        <AppText variant="heading">{reward.title}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('give.rewards.drawAt', {time: formatDateTime(reward.drawAt)})}
        </AppText>
      </View>
      <RewardTags reward={reward} />
    </Card>
  );
});

import type {Reward} from '@michikusa/core/contract/rewards';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {EntryDetails} from './EntryDetails';

export function EntryCard({reward}: {reward: Reward}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();
  const {id, title, imageUrl, drawAt, status, entry} = reward;
  const routeName = status === 'drawn' ? 'DrawResult' : 'RewardDetail';
  return (
    <Card onPress={() => navigation.navigate(routeName, {rewardId: id})}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-3">
          <CoverImage
            imageUrl={imageUrl}
            icon={Gift}
            hue="violet"
            className="h-[64px] w-[80px] rounded-2xl"
          />
          <AppText variant="strong" className="shrink grow basis-[7rem]">
            {title}
          </AppText>
        </View>
        <AppIcon icon={ArrowRight2} tone="secondary" size={20} />
      </View>
      {entry && <EntryDetails entry={entry} />}
      <AppText variant="caption" tone="secondary">
        {t('give.rewards.drawAt', {time: formatDateTime(drawAt)})}
      </AppText>
    </Card>
  );
}

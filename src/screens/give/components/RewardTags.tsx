import type {Reward} from '@michikusa/core/contract/rewards';
import {countDaysBetween, toJapanDate} from '@michikusa/core/rules/calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {useToday} from '../../../utils/hooks/common/useToday';

const CLOSING_SOON_DAYS = 7;

export function RewardTags({reward}: {reward: Reward}) {
  const {t} = useTranslation();
  const remainingDays = countDaysBetween(
    useToday(),
    toJapanDate(new Date(reward.drawAt)),
  );
  const {status, entry} = reward;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tag
        hue="violet"
        label={t('give.rewards.winnerCount', {count: reward.winnerCount})}
      />
      {status !== 'open' && (
        <Tag label={t(`give.rewards.statuses.${status}`)} />
      )}
      {status === 'open' &&
        remainingDays >= 0 &&
        remainingDays <= CLOSING_SOON_DAYS && (
          <Tag
            hue="orange"
            icon={Clock}
            label={
              remainingDays === 0
                ? t('give.rewards.closesToday')
                : t('give.rewards.remainingDays', {count: remainingDays})
            }
          />
        )}
      {entry && (
        <Tag hue="green" icon={TickCircle} label={t('give.rewards.entered')} />
      )}
    </View>
  );
}

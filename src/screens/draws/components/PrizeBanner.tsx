import type {Prize} from '@michikusa/core/contract/draws';
import {
  countDaysBetween,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import TruckFast from 'iconsax-react-nativejs/dist/esm/TruckFast';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useToday} from '../../../utils/hooks/common/useToday';
import {usePrizes} from '../../../utils/hooks/draws/usePrizes';

const DISPATCH_NOTICE_DAYS = 3;

function isClaimable({status, lastClaimDate}: Prize, today: IsoDate): boolean {
  return status === 'unclaimed' && today <= lastClaimDate;
}

function isRecentlyDispatched({dispatchedAt}: Prize, today: IsoDate): boolean {
  return (
    dispatchedAt !== null &&
    countDaysBetween(toJapanDate(new Date(dispatchedAt)), today) <=
      DISPATCH_NOTICE_DAYS
  );
}

export function PrizeBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDay} = useDateFormat();
  const today = useToday();
  const prizes = usePrizes().data ?? [];

  return prizes.map(prize => {
    const {rewardId, title, lastClaimDate} = prize;
    const openResult = () => navigation.navigate('DrawResult', {rewardId});
    if (isClaimable(prize, today)) {
      return (
        <Card key={rewardId}>
          <Glow hue="yellow" />
          <ListRow
            icon={Cup}
            hue="orange"
            title={t('draws.banner.won')}
            subtitle={title}
          />
          <AppText>
            {t('draws.claim.request', {date: formatDay(lastClaimDate)})}
          </AppText>
          <PillButton
            label={t('draws.banner.claim')}
            accessibilityLabel={t('draws.banner.claimNamed', {title})}
            onPress={openResult}
          />
        </Card>
      );
    }
    return (
      isRecentlyDispatched(prize, today) && (
        <Card key={rewardId}>
          <ListRow
            icon={TruckFast}
            hue="green"
            title={t('draws.dispatched.title')}
            subtitle={title}
            onPress={openResult}
          />
        </Card>
      )
    );
  });
}

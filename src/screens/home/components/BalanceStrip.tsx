import type {PointSummary} from '@michikusa/core/contract/points';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import {IconDisc} from '../../../components/IconDisc';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatInteger} from '../../../utils/helpers/numbers';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useExpiringBalance} from '../../../utils/hooks/points/useExpiringBalance';

export function BalanceStrip({
  summary,
  date,
}: {
  summary: PointSummary;
  date: IsoDate;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const {balance, hasStandingDonation, isUrgent} = useExpiringBalance(
    summary,
    date,
  );

  return (
    <Card
      className="gap-2"
      isUrgent={isUrgent}
      onPress={() => navigation.navigate('Tabs', {screen: 'Give'})}
    >
      <Glow hue="violet" />
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc icon={Coin} hue="violet" />
        <View className="shrink grow basis-[8rem] flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="caption" tone="secondary">
              {t('home.balance')}
            </AppText>
            <Figure
              testID="home-balance"
              value={formatInteger(balance)}
              unit={t('common.units.points')}
            />
          </View>
          <AppIcon icon={ArrowRight2} size={20} />
        </View>
      </View>
      {balance > 0 && (
        <AppText variant="caption" tone="secondary">
          {t(
            hasStandingDonation ? 'give.wallet.standingDate' : 'home.expiring',
            {
              count: balance,
              date: formatDate(summary.expiresOn),
            },
          )}
        </AppText>
      )}
    </Card>
  );
}

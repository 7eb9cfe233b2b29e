import type {PointSummary} from '@michikusa/core/contract/points';
import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatInteger} from '../../../utils/helpers/numbers';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {useToday} from '../../../utils/hooks/common/useToday';
import {useExpiringBalance} from '../../../utils/hooks/points/useExpiringBalance';
import {EarningGuideButton} from './EarningGuideButton';

export function WalletCard({summary}: {summary: PointSummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const {balance, hasStandingDonation, isUrgent} = useExpiringBalance(
    summary,
    useToday(),
  );
  const deadlineMessage = t(
    hasStandingDonation ? 'give.wallet.standingDate' : 'give.wallet.deadline',
    {date: formatDate(summary.expiresOn)},
  );

  return (
    <Card className="gap-4" isUrgent={isUrgent}>
      <Glow hue="violet" origin="topLeft" />
      <Glow hue="lime" origin="bottomRight" />
      <View className="items-center gap-1 pb-2 pt-6">
        <AppText variant="strong" className="text-center">
          {t('give.wallet.balance')}
        </AppText>
        <Figure
          testID="wallet-balance"
          variant="display"
          className="text-center"
          value={formatInteger(balance)}
          unit={t('give.units.points', {count: balance})}
        />
        <AppText variant="caption" className="text-center">
          {balance > 0 ? deadlineMessage : t('give.wallet.empty')}
        </AppText>
      </View>
      {balance > 0 ? (
        <PillButton
          icon={Heart}
          label={t('give.wallet.donate')}
          onPress={() => navigation.navigate('Donate')}
        />
      ) : (
        <EarningGuideButton variant="filled" />
      )}
      <AppText variant="caption" className="text-center">
        {t('give.ticketRule', {points: POINTS_PER_TICKET})}
      </AppText>
    </Card>
  );
}

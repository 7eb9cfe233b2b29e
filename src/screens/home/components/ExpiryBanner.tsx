import {
  countDaysBetween,
  isExpiryWarningPeriod,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useStandingDonation} from '../../../utils/hooks/impact/useStandingDonation';

interface ExpiryBannerProps {
  date: IsoDate;
  balance: number;
  expiresOn: IsoDate;
}

function ExpiryWarning({
  balance,
  remainingDays,
}: {
  balance: number;
  remainingDays: number;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasStandingDonation = useStandingDonation().data?.isEnabled;
  return (
    <Banner
      hue={hasStandingDonation ? 'green' : 'orange'}
      icon={Timer1}
      title={
        remainingDays === 0
          ? t('expiry.banner.lastDay')
          : t('expiry.banner.daysLeft', {count: remainingDays})
      }
      message={t(
        hasStandingDonation
          ? 'expiry.banner.standingMessage'
          : 'expiry.banner.message',
        {count: balance},
      )}
    >
      <PillButton
        label={t('expiry.banner.donate')}
        onPress={() => navigation.navigate('Donate')}
      />
      <PillButton
        variant="outline"
        label={t('expiry.banner.standingDonation')}
        onPress={() => navigation.navigate('StandingDonation')}
      />
    </Banner>
  );
}

export function ExpiryBanner({date, balance, expiresOn}: ExpiryBannerProps) {
  const remainingDays = countDaysBetween(date, expiresOn);
  if (balance === 0 || remainingDays < 0 || !isExpiryWarningPeriod(date)) {
    return null;
  }
  return <ExpiryWarning balance={balance} remainingDays={remainingDays} />;
}

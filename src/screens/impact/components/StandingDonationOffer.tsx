import RepeatCircle from 'iconsax-react-nativejs/dist/esm/RepeatCircle';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useStandingDonation} from '../../../utils/hooks/impact/useStandingDonation';

/** Renders nothing unless the standing donation is known to be off. */
export function StandingDonationOffer() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (useStandingDonation().data?.isEnabled !== false) {
    return null;
  }
  return (
    <Banner
      icon={RepeatCircle}
      title={t('impact.standing.offerTitle')}
      message={t('impact.standing.summary')}
    >
      <PillButton
        variant="outline"
        label={t('impact.standing.learnMore')}
        onPress={() => navigation.navigate('StandingDonation')}
      />
    </Banner>
  );
}

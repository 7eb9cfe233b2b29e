import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/feedback/Banner';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useBalance} from '../../utils/hooks/points/useBalance';
import {EarningGuideButton} from './components/EarningGuideButton';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {SchoolPicker} from './components/SchoolPicker';
import {DonationAmountScreen} from './DonationAmountScreen';

export function DonateScreen({route}: ScreenProps<'Donate'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const balance = useBalance();
  const preselectedId = route.params?.schoolId;

  if (preselectedId) {
    return <DonationAmountScreen route={{params: {schoolId: preselectedId}}} />;
  }
  return (
    <SchoolPicker
      title={t('give.schools.title')}
      onSelect={school =>
        navigation.navigate('DonationAmount', {schoolId: school?.id ?? null})
      }
    >
      <PendingRequestBanner />
      {balance === 0 && (
        <Banner
          title={t('give.amount.noPoints')}
          message={t('give.wallet.empty')}
        >
          <EarningGuideButton />
        </Banner>
      )}
    </SchoolPicker>
  );
}

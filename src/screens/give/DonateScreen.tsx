import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {SchoolPicker} from './components/SchoolPicker';
import {DonationAmountScreen} from './DonationAmountScreen';

export function DonateScreen({route}: ScreenProps<'Donate'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
    </SchoolPicker>
  );
}

import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SchoolPicker} from '../give/components/SchoolPicker';

export function SchoolsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SchoolPicker
      title={t('impact.schools.title')}
      isNoSchoolOffered={false}
      onSelect={school =>
        school && navigation.navigate('School', {id: school.id})
      }
    />
  );
}

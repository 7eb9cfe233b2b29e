import {useTranslation} from 'react-i18next';
import {Shelf} from '../../../components/layout/Shelf';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {sortFurthestFirst} from '../../../utils/helpers/schoolProgress';
import {useSchools} from '../../../utils/hooks/schools/useSchools';
import {SchoolCard} from './SchoolCard';

const MAX_SCHOOL_COUNT = 5;

/** The schools that are furthest from their targets. */
export function SchoolShelf() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const schoolsBelowTarget = useSchools().data?.filter(
    school => school.estimatedYen < (school.targetYen ?? 0),
  );
  if (!schoolsBelowTarget?.length) {
    return null;
  }
  return (
    <Shelf
      title={t('impact.schools.belowTarget')}
      onShowAll={() => navigation.navigate('Schools')}
    >
      {sortFurthestFirst(schoolsBelowTarget)
        .slice(0, MAX_SCHOOL_COUNT)
        .map(school => (
          <SchoolCard
            key={school.id}
            school={school}
            className="w-[264px]"
            onPress={() => navigation.navigate('School', {id: school.id})}
          />
        ))}
    </Shelf>
  );
}

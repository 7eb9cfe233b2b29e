import type {School} from '@michikusa/core/contract/schools';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {QueryView} from '../../../components/feedback/QueryView';
import {ChoiceRow} from '../../../components/form/ChoiceRow';
import {OptionRow} from '../../../components/form/OptionRow';
import {TextBox} from '../../../components/form/TextBox';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {ListScreen} from '../../../components/layout/ListScreen';
import {Tag} from '../../../components/Tag';
import {sortFurthestFirst} from '../../../utils/helpers/schoolProgress';
import {searchSchools} from '../../../utils/helpers/schoolSearch';
import {useLastDonatedSchool} from '../../../utils/hooks/schools/useLastDonatedSchool';
import {useSchools} from '../../../utils/hooks/schools/useSchools';
import {useWardName} from '../../../utils/hooks/schools/useWardName';
import {SchoolCard} from '../../impact/components/SchoolCard';
import {SchoolRow} from './SchoolRow';

const ALL_WARDS = '';

interface SchoolPickerProps {
  title: string;
  /** Receives null for "no school". */
  onSelect: (school: School | null) => void;
  isNoSchoolOffered?: boolean;
  /** Shown above the search field. */
  children?: ReactNode;
}

/** A whole screen that lists the schools, searchable by name, reading and ward. */
export function SchoolPicker({
  title,
  onSelect,
  isNoSchoolOffered = true,
  children,
}: SchoolPickerProps) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedWard, setSelectedWard] = useState(ALL_WARDS);
  const [isFurthestFirst, setIsFurthestFirst] = useState(false);
  const schoolsQuery = useSchools();
  const lastSchool = useLastDonatedSchool();
  const getWardName = useWardName();

  const schools = schoolsQuery.data ?? [];
  const wards = [
    ...new Set(schools.flatMap(school => school.ward || [])),
  ].sort();
  const isSearching = searchText.trim() !== '';
  const listedSchools = isSearching
    ? searchSchools(schools, searchText, getWardName)
    : schools.filter(
        school => selectedWard === ALL_WARDS || school.ward === selectedWard,
      );

  return (
    <ListScreen
      hue="violet"
      header={<InnerHeader title={title} />}
      items={isFurthestFirst ? sortFurthestFirst(listedSchools) : listedSchools}
      getItemKey={school => school.id}
      renderItem={school => (
        <SchoolCard school={school} onPress={() => onSelect(school)} />
      )}
    >
      {children}
      <View className="gap-1.5">
        <AppText variant="strong">{t('give.schools.search')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('give.schools.searchHint')}
        </AppText>
        <TextBox
          icon={SearchNormal1}
          accessibilityLabel={t('give.schools.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      {!isSearching && (
        <>
          {lastSchool && (
            <Card onPress={() => onSelect(lastSchool)}>
              <SchoolRow
                school={lastSchool}
                trailing={<Tag hue="violet" label={t('give.schools.last')} />}
              />
            </Card>
          )}
          {isNoSchoolOffered && (
            <Card onPress={() => onSelect(null)}>
              <SchoolRow school={null} />
            </Card>
          )}
          {wards.length > 1 && (
            <Card>
              <ChoiceRow
                title={t('give.schools.wardFilter')}
                icon={Location}
                hue="sky"
                choices={[
                  {value: ALL_WARDS, label: t('give.schools.allWards')},
                  ...wards.map(ward => ({
                    value: ward,
                    label: getWardName(ward),
                  })),
                ]}
                selectedValue={selectedWard}
                onSelect={setSelectedWard}
              />
            </Card>
          )}
          {schools.some(school => school.targetYen !== null) && (
            <OptionRow
              role="checkbox"
              label={t('impact.schools.furthestFirst')}
              isChecked={isFurthestFirst}
              onPress={() => setIsFurthestFirst(!isFurthestFirst)}
            />
          )}
        </>
      )}
      <QueryView
        query={schoolsQuery}
        emptyState={{
          isEmpty: () => listedSchools.length === 0,
          icon: Teacher,
          hue: 'violet',
          title: t('give.schools.emptyTitle'),
          message: t(
            isSearching ? 'give.schools.noMatch' : 'give.schools.noSchools',
          ),
        }}
      />
    </ListScreen>
  );
}

import type {SchoolPage} from '@michikusa/core/contract/impact';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {Tag} from '../../components/Tag';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useSchoolPage} from '../../utils/hooks/impact/useSchoolPage';
import {useWardName} from '../../utils/hooks/schools/useWardName';
import {DetailRow} from '../give/components/DetailRow';
import {ReportCard} from './components/ReportCard';
import {SchoolFigures} from './components/SchoolFigures';

function SchoolDetails({school}: {school: SchoolPage}) {
  const {t} = useTranslation();
  const getWardName = useWardName();
  return (
    <>
      <View className="gap-2">
        <AppText variant="title" role="heading">
          {school.name}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          <Tag hue="violet" label={t(`give.schools.types.${school.type}`)} />
          {school.ward !== null && <Tag label={getWardName(school.ward)} />}
        </View>
      </View>
      {!school.isActive && (
        <Banner hue="orange" message={t('impact.school.closed')} />
      )}
      <SchoolFigures school={school} />
      <Section title={t('impact.report.title')}>
        {school.reports.map(report => (
          <ReportCard key={report.id} report={report} />
        ))}
        {school.reports.length === 0 && (
          <AppText tone="secondary">{t('impact.school.noReports')}</AppText>
        )}
      </Section>
      {school.settledYears.length > 0 && (
        <Section title={t('impact.school.settled')}>
          <Card>
            {school.settledYears.map(({fiscalYear, yen}) => (
              <DetailRow
                key={fiscalYear}
                label={t('impact.fiscalYear', {fiscalYear})}
                value={t('impact.yen', {yen})}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function SchoolScreen({route}: ScreenProps<'School'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = hideWithdrawnData(useSchoolPage(route.params.id));
  const activeSchoolId = query.data?.isActive ? query.data.id : null;
  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('impact.schools.title')} />}
      onRefresh={query.refetch}
      footer={
        activeSchoolId !== null && (
          <PillButton
            icon={Heart}
            label={t('impact.school.donate')}
            onPress={() =>
              navigation.navigate('Donate', {schoolId: activeSchoolId})
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {school => <SchoolDetails school={school} />}
      </QueryView>
    </Screen>
  );
}

import {getImageUrl} from '@michikusa/core/contract/images';
import type {SchoolReport} from '@michikusa/core/contract/impact';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {CoverImage} from '../../components/CoverImage';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Tag} from '../../components/Tag';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useSchoolReport} from '../../utils/hooks/impact/useSchoolReport';
import {ReportByline} from './components/ReportCard';

function ReportPhoto({imageId, caption}: SchoolReport['photos'][number]) {
  return (
    <View className="gap-1.5">
      <CoverImage
        imageUrl={getImageUrl(imageId)}
        icon={Gallery}
        hue="violet"
        className="aspect-[3/2] w-full rounded-2xl"
      />
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </View>
  );
}

function ReportContent({report}: {report: SchoolReport}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [coverPhoto, ...otherPhotos] = report.photos;
  return (
    <>
      <View className="gap-2">
        <Tag
          hue="violet"
          label={t('impact.report.fundedBy', {fiscalYear: report.fiscalYear})}
        />
        <AppText variant="title" role="heading">
          {report.title}
        </AppText>
        <ReportByline report={report} />
      </View>
      {coverPhoto && <ReportPhoto {...coverPhoto} />}
      <Card>
        <AppText selectable>{report.body}</AppText>
      </Card>
      {otherPhotos.map((photo, index) => (
        <ReportPhoto key={index} {...photo} />
      ))}
      <PillButton
        variant="outline"
        label={t('impact.school.open')}
        onPress={() =>
          navigation.navigate('School', {id: report.schoolId}, {pop: true})
        }
      />
    </>
  );
}

export function SchoolReportScreen({route}: ScreenProps<'SchoolReport'>) {
  const {t} = useTranslation();
  const query = hideWithdrawnData(useSchoolReport(route.params.id));
  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('impact.report.title')} />}
    >
      <QueryView query={query}>
        {report => <ReportContent report={report} />}
      </QueryView>
    </Screen>
  );
}

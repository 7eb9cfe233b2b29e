import type {ReportSummary} from '@michikusa/core/contract/impact';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

export function ReportByline({report}: {report: ReportSummary}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  return (
    <AppText variant="caption" tone="secondary">
      {t('impact.report.byline', {
        school: report.schoolName,
        date: formatDate(toJapanDate(new Date(report.publishedAt))),
      })}
    </AppText>
  );
}

export function ReportCard({report}: {report: ReportSummary}) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('SchoolReport', {id: report.id})}>
      {report.imageUrl !== null && (
        <CoverImage imageUrl={report.imageUrl} icon={Gallery} hue="violet" />
      )}
      <View className="gap-1">
        <AppText variant="heading">{report.title}</AppText>
        <ReportByline report={report} />
      </View>
    </Card>
  );
}

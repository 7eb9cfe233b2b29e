import type {SurveySummary} from '@michikusa/core/contract/surveys';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Tag} from '../../../components/Tag';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

/** A survey's status; while it is open, its points, length and closing time. */
export function SurveyFacts({survey}: {survey: SurveySummary}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  if (survey.status === 'answered') {
    return <Tag hue="green" icon={TickCircle} label={t('surveys.answered')} />;
  }
  if (survey.status === 'closed') {
    return <Tag label={t('surveys.closed.tag')} />;
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Tag
          hue="lime"
          icon={Coin}
          label={t('common.pointCount', {count: survey.points})}
        />
        <Tag
          label={t('surveys.questionCount', {count: survey.questionCount})}
        />
      </View>
      <AppText variant="caption" tone="secondary">
        {t('surveys.closesAt', {time: formatDateTime(survey.closesAt)})}
      </AppText>
    </View>
  );
}

import type {SurveySummary} from '@michikusa/core/contract/surveys';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';
import {SurveyFacts} from './SurveyFacts';

const URGENT_PERIOD_MS = 3 * DAY_MS;

export function SurveySummaryCard({survey}: {survey: SurveySummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clock, stores} = useRuntime();
  const hasDraft = useStore(stores.surveyDrafts, ({drafts}) =>
    drafts.some(draft => draft.surveyId === survey.id),
  );
  const isOpen = survey.status === 'open';
  const remainingMs = Date.parse(survey.closesAt) - clock.now().getTime();
  return (
    <Card
      isUrgent={isOpen && remainingMs < URGENT_PERIOD_MS}
      onPress={() => navigation.navigate('Survey', {id: survey.id})}
    >
      <ListRow icon={ClipboardText} hue="sky" title={survey.title} />
      <SurveyFacts survey={survey} />
      {isOpen && (
        <View className="flex-row items-center justify-end gap-1">
          <AppText variant="strong" tone="violet" className="shrink">
            {t(hasDraft ? 'surveys.resume' : 'surveys.start')}
          </AppText>
          <AppIcon icon={ArrowRight2} tone="violet" size={20} />
        </View>
      )}
    </Card>
  );
}

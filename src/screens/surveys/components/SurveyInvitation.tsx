import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/layout/Section';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSurveys} from '../../../utils/hooks/surveys/useSurveys';
import {SurveySummaryCard} from './SurveySummaryCard';

/** The unanswered survey that closes first, if there is one. */
export function SurveyInvitation() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const survey = useSurveys().data?.find(({status}) => status === 'open');
  if (!survey) {
    return null;
  }
  return (
    <Section
      title={t('surveys.title')}
      onShowAll={() => navigation.navigate('Surveys')}
    >
      <SurveySummaryCard survey={survey} />
    </Section>
  );
}

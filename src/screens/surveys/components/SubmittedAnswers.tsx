import type {Survey} from '@michikusa/core/contract/surveys';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/layout/Section';
import {describeAnswer} from '../../../utils/helpers/surveyChoices';
import {SurveyFacts} from './SurveyFacts';

export function SubmittedAnswers({survey}: {survey: Survey}) {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="title" role="heading">
        {survey.title}
      </AppText>
      <SurveyFacts survey={survey} />
      <Section title={t('surveys.yourAnswers')}>
        {survey.questions.map((question, index) => (
          <Card key={index} className="gap-1">
            <AppText tone="secondary">{question.prompt}</AppText>
            <AppText variant="strong">
              {describeAnswer(question, survey.answers?.[index] ?? null) ||
                t('surveys.skipped')}
            </AppText>
          </Card>
        ))}
      </Section>
    </>
  );
}

import type {Survey} from '@michikusa/core/contract/surveys';
import {useRef} from 'react';
import {useWatch, type Control, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View, type ScrollView} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {ScreenErrorBanner} from '../../../components/feedback/ScreenErrorBanner';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {ProgressBar} from '../../../components/ProgressBar';
import {countAnswers} from '../../../services/surveyDrafts';
import {useSurveyForm} from '../../../utils/hooks/surveys/useSurveyForm';
import type {useSurveySubmission} from '../../../utils/hooks/surveys/useSurveySubmission';
import type {SurveyFormValues} from '../../../utils/validation/surveyForm';
import {QuestionField} from './QuestionField';
import {SurveyFacts} from './SurveyFacts';

function AnswerProgress({control}: {control: Control<SurveyFormValues>}) {
  const {t} = useTranslation();
  const answers = useWatch({control, name: 'answers'});
  const answeredCount = countAnswers(answers);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          ratio={answeredCount / answers.length}
          accessibilityLabel={t('surveys.progressLabel')}
        />
      </View>
      <AppText variant="label" tone="secondary">
        {t('surveys.progress', {answeredCount, total: answers.length})}
      </AppText>
    </View>
  );
}

interface AnswerFormProps {
  survey: Survey;
  submission: ReturnType<typeof useSurveySubmission>;
}

export function AnswerForm({survey, submission}: AnswerFormProps) {
  const {t} = useTranslation();
  const {form, isDraftRestored, isDraftOutdated} = useSurveyForm(survey);
  const scrollRef = useRef<ScrollView>(null);
  const questionOffsets = useRef<number[]>([]);
  const {questions, questionsHash} = survey;

  function showFirstError({answers}: FieldErrors<SurveyFormValues>) {
    const index = questions.findIndex((_question, key) => answers?.[key]);
    scrollRef.current?.scrollTo({
      y: questionOffsets.current[index],
      animated: false,
    });
    AccessibilityInfo.announceForAccessibility(
      t('errors.invalid_survey_answer', {questionNumber: index + 1}),
    );
  }

  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('surveys.title')} />}
      scrollRef={scrollRef}
      footer={
        <>
          <AnswerProgress control={form.control} />
          <PillButton
            label={t('surveys.submit')}
            isBusy={submission.isPending}
            onPress={form.handleSubmit(
              ({answers}) => submission.mutate({answers, questionsHash}),
              showFirstError,
            )}
          />
        </>
      }
    >
      <AppText variant="title" role="heading">
        {survey.title}
      </AppText>
      <SurveyFacts survey={survey} />
      {survey.description !== '' && <AppText>{survey.description}</AppText>}
      <ScreenErrorBanner error={submission.error} scrollRef={scrollRef} />
      {isDraftRestored && <Banner message={t('surveys.draftRestored')} />}
      {isDraftOutdated && (
        <Banner hue="yellow" message={t('surveys.draftOutdated')} />
      )}
      {questions.map((question, index) => (
        <View
          key={index}
          onLayout={({nativeEvent}) => {
            questionOffsets.current[index] = nativeEvent.layout.y;
          }}
        >
          <QuestionField
            control={form.control}
            question={question}
            index={index}
          />
        </View>
      ))}
      <AppText variant="caption" tone="secondary">
        {t('surveys.submitNote')}
      </AppText>
    </Screen>
  );
}

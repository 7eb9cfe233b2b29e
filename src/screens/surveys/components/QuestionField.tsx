import type {SurveyQuestion} from '@michikusa/core/contract/surveyQuestions';
import {normalizeAnswer} from '@michikusa/core/rules/surveyAnswers';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {Tag} from '../../../components/Tag';
import type {SurveyFormValues} from '../../../utils/validation/surveyForm';
import {AnswerInput} from './AnswerInput';

interface QuestionFieldProps {
  control: Control<SurveyFormValues>;
  question: SurveyQuestion;
  index: number;
}

export function QuestionField({control, question, index}: QuestionFieldProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control,
    name: `answers.${index}`,
  });
  const errorKey =
    normalizeAnswer(field.value) === null
      ? 'surveys.missingAnswer'
      : 'surveys.invalidText';
  return (
    <Card isUrgent={fieldState.invalid}>
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="label" tone="secondary" role="heading">
          {t('surveys.questionNumber', {number: index + 1})}
        </AppText>
        {question.isRequired ? (
          <Tag hue="orange" label={t('surveys.required')} />
        ) : (
          <Tag label={t('surveys.optional')} />
        )}
      </View>
      <FieldFrame
        label={question.prompt}
        hint={t(`surveys.hints.${question.type}`)}
        error={fieldState.invalid ? t(errorKey) : undefined}
      >
        <AnswerInput
          question={question}
          answer={field.value}
          isInvalid={fieldState.invalid}
          onChange={field.onChange}
        />
      </FieldFrame>
    </Card>
  );
}

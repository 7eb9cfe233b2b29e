import {
  SCALE_VALUES,
  type SurveyAnswer,
  type SurveyQuestion,
} from '@michikusa/core/contract/surveyQuestions';

/** The values that a question offers, with their labels. A text question offers none. */
export function listChoices(question: SurveyQuestion) {
  if (question.type === 'text') {
    return [];
  }
  if (question.type === 'scale') {
    const endLabels: Record<number, string> = {
      [Math.min(...SCALE_VALUES)]: question.minLabel,
      [Math.max(...SCALE_VALUES)]: question.maxLabel,
    };
    return SCALE_VALUES.map((value: number) => ({
      value,
      label: `${value} ${endLabels[value] ?? ''}`.trim(),
    }));
  }
  return question.options.map((label, value) => ({value, label}));
}

/** The answer in the question's own words. Empty for a skipped question. */
export function describeAnswer(
  question: SurveyQuestion,
  answer: SurveyAnswer,
): string {
  if (typeof answer === 'string') {
    return answer;
  }
  return listChoices(question)
    .filter(({value}) => [answer].flat().includes(value))
    .map(({label}) => label)
    .join('\n');
}

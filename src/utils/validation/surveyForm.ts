import {
  surveyAnswersSchema,
  type SurveyQuestion,
} from '@michikusa/core/contract/surveyQuestions';
import {listInvalidAnswerIndexes} from '@michikusa/core/rules/surveyAnswers';
import {z} from 'zod';

export function createSurveyFormSchema(questions: SurveyQuestion[]) {
  return z.object({
    answers: surveyAnswersSchema.superRefine((answers, context) => {
      for (const index of listInvalidAnswerIndexes(questions, answers)) {
        context.addIssue({code: 'custom', path: [index]});
      }
    }),
  });
}

export type SurveyFormValues = z.infer<
  ReturnType<typeof createSurveyFormSchema>
>;

import {z} from 'zod';
import {createParagraphSchema, timestampSchema} from '../fields';
import {surveyQuestionsSchema} from '../surveyQuestions';
import {
  defineContentRoutes,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';

export const surveyInputSchema = publicationInputSchema.safeExtend({
  description: createParagraphSchema(2000, 0),
  questions: surveyQuestionsSchema,
  closesAt: timestampSchema,
});
export type SurveyInput = z.infer<typeof surveyInputSchema>;

const surveySummarySchema = publicationRecordSchema.extend({
  closesAt: z.string(),
});

export const staffSurveyRoutes = defineContentRoutes('surveys', {
  input: surveyInputSchema,
  detail: surveySummarySchema.extend({
    description: z.string(),
    questions: surveyQuestionsSchema,
  }),
  summary: surveySummarySchema,
  query: publicationQuerySchema,
});

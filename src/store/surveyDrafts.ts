import {z} from 'zod';
import {createTolerantArraySchema} from './tolerantArray';

const surveyDraftSchema = z.object({
  surveyId: z.string(),
  questionsHash: z.string(),
  /** As typed: a draft need not be valid yet. */
  answers: z.array(z.union([z.int(), z.array(z.int()), z.string()]).nullable()),
});
export type SurveyDraft = z.infer<typeof surveyDraftSchema>;

export const surveyDraftsStateSchema = z.object({
  drafts: createTolerantArraySchema(surveyDraftSchema),
});

import {z} from 'zod';
import {idParamsSchema} from './fields';
import {defineRoutes} from './route';
import {surveyAnswersSchema, surveyQuestionsSchema} from './surveyQuestions';

const surveySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  points: z.int(),
  closesAt: z.string(),
  status: z.enum(['open', 'answered', 'closed']),
  questionCount: z.int(),
});
export type SurveySummary = z.infer<typeof surveySummarySchema>;

const surveySchema = surveySummarySchema.extend({
  description: z.string(),
  questions: surveyQuestionsSchema,
  /** Changes with `questions`. Answers refer to questions and options by index. */
  questionsHash: z.string(),
  /** The walker's submitted answers. */
  answers: surveyAnswersSchema.nullable(),
});
export type Survey = z.infer<typeof surveySchema>;

const surveySubmissionSchema = z.object({
  questionsHash: z.hash('sha256'),
  answers: surveyAnswersSchema,
});
export type SurveySubmission = z.infer<typeof surveySubmissionSchema>;

const surveyReceiptSchema = z.object({
  pointsAwarded: z.int(),
  balance: z.int(),
});
export type SurveyReceipt = z.infer<typeof surveyReceiptSchema>;

export const surveyRoutes = defineRoutes({
  listSurveys: {
    method: 'GET',
    path: '/v1/surveys',
    summary:
      'Open surveys by closing time, then answered and recently closed ones',
    access: 'walker',
    response: z.object({surveys: z.array(surveySummarySchema)}),
  },
  getSurvey: {
    method: 'GET',
    path: '/v1/surveys/:id',
    summary: "A survey's questions, with the walker's own answers",
    access: 'walker',
    params: idParamsSchema,
    response: surveySchema,
  },
  answerSurvey: {
    method: 'POST',
    path: '/v1/surveys/:id/answers',
    summary:
      'Answer a survey and earn its points, once. Repeating the same answers is safe',
    access: 'walker',
    params: idParamsSchema,
    body: surveySubmissionSchema,
    response: surveyReceiptSchema,
  },
});

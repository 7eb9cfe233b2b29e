import {z} from 'zod';
import {createLineSchema, createParagraphSchema} from './fields';

export const MAX_SURVEY_QUESTIONS = 50;
const MAX_QUESTION_OPTIONS = 20;
export const MAX_TEXT_ANSWER_LENGTH = 1000;
export const SCALE_VALUES = [1, 2, 3, 4, 5] as const;

const questionFields = {prompt: createLineSchema(200), isRequired: z.boolean()};
const optionsSchema = z
  .array(createLineSchema(100))
  .min(2)
  .max(MAX_QUESTION_OPTIONS);

export const surveyQuestionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('singleChoice'),
    ...questionFields,
    options: optionsSchema,
  }),
  z.object({
    type: z.literal('multipleChoice'),
    ...questionFields,
    options: optionsSchema,
  }),
  z.object({
    type: z.literal('scale'),
    ...questionFields,
    minLabel: createLineSchema(40),
    maxLabel: createLineSchema(40),
  }),
  z.object({type: z.literal('text'), ...questionFields}),
]);
export type SurveyQuestion = z.infer<typeof surveyQuestionSchema>;

/** The format of `surveys.questions`. */
export const surveyQuestionsSchema = z
  .array(surveyQuestionSchema)
  .min(1)
  .max(MAX_SURVEY_QUESTIONS);

/** An option index, option indexes, a scale value or text; null for a skipped question. */
export const surveyAnswerSchema = z
  .union([
    z.int(),
    z.array(z.int()).max(MAX_QUESTION_OPTIONS),
    createParagraphSchema(MAX_TEXT_ANSWER_LENGTH, 0),
  ])
  .nullable();
export type SurveyAnswer = z.infer<typeof surveyAnswerSchema>;

/** The format of `survey_answers.answers`: one answer per question, in question order. */
export const surveyAnswersSchema = z
  .array(surveyAnswerSchema)
  .max(MAX_SURVEY_QUESTIONS);

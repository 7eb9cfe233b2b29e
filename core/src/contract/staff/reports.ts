import {z} from 'zod';
import {
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  languageSchema,
} from '../fields';
import {defineRoutes, STAFF_ROLES} from '../route';
import {MAX_SURVEY_QUESTIONS} from '../surveyQuestions';
import {createListQuerySchema} from './lists';
import {PUBLISHING_ROLES} from './roles';

export const REPORT_NAMES = [
  'signUps',
  'activeWalkers',
  'retention',
  'stepsByMonth',
  'stepsByAgeBand',
  'stepsByArea',
  'pointsByMonth',
  'pointsByYear',
  'donationsBySchool',
  'courses',
  'events',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** Null is a hidden figure; see rules/suppression. */
const figureSchema = z.int().nullable();

const reportRowSchema = z.object({
  label: z.string(),
  values: z.array(figureSchema),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

/** The chart, the table and the CSV file are all drawn from this. Its text is in the requested language. */
const reportTableSchema = z.object({
  labelHeader: z.string(),
  valueHeaders: z.array(z.string()),
  rows: z.array(reportRowSchema),
});
export type ReportTable = z.infer<typeof reportTableSchema>;

const languageQuerySchema = z.object({language: languageSchema.default('ja')});

const dashboardQuerySchema = languageQuerySchema.extend({
  /** Any date in the month to report on. Defaults to the last whole day that was computed. */
  month: dateSchema.optional(),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const dashboardSchema = z.object({
  computedAt: z.string(),
  month: z.string(),
  availableMonths: z.array(z.string()),
  totals: z.object({
    registeredWalkers: figureSchema,
    activeWalkers: figureSchema,
    averageSteps: figureSchema,
    donatedPoints: figureSchema,
  }),
  reports: z.record(z.enum(REPORT_NAMES), reportTableSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const surveySummarySchema = z.object({id: z.string(), title: z.string()});

const surveyResultsSchema = surveySummarySchema.extend({
  computedAt: z.string(),
  respondentCount: figureSchema,
  questions: z.array(
    z.object({
      prompt: z.string(),
      /** Null for a question with written answers, which `listTextAnswers` serves. */
      table: reportTableSchema.nullable(),
    }),
  ),
});
export type SurveyResults = z.infer<typeof surveyResultsSchema>;

const questionParamsSchema = idParamsSchema.extend({
  questionIndex: z.coerce
    .number<number>()
    .int()
    .min(0)
    .lt(MAX_SURVEY_QUESTIONS),
});
export type QuestionParams = z.infer<typeof questionParamsSchema>;

export const reportRoutes = defineRoutes({
  getDashboard: {
    method: 'GET',
    path: '/v1/staff/reports',
    summary:
      'Every report for one month and its fiscal year; null before the first computation',
    access: STAFF_ROLES,
    query: dashboardQuerySchema,
    response: z.object({dashboard: dashboardSchema.nullable()}),
  },
  exportReport: {
    method: 'GET',
    path: '/v1/staff/reports/:name/csv',
    summary: 'Download one report as CSV',
    access: STAFF_ROLES,
    params: z.object({name: z.enum(REPORT_NAMES)}),
    query: dashboardQuerySchema,
  },
  recomputeReports: {
    method: 'POST',
    path: '/v1/staff/reports/computation',
    summary: 'Queue the report job ahead of its nightly run',
    access: PUBLISHING_ROLES,
    response: emptyResponseSchema,
  },
  listSurveys: {
    method: 'GET',
    path: '/v1/staff/survey-results',
    summary:
      'The surveys whose results have been computed, latest closing time first',
    access: PUBLISHING_ROLES,
    response: z.object({surveys: z.array(surveySummarySchema)}),
  },
  getSurveyResults: {
    method: 'GET',
    path: '/v1/staff/survey-results/:id',
    summary: "The counts of a survey's answers",
    access: PUBLISHING_ROLES,
    params: idParamsSchema,
    query: languageQuerySchema,
    response: surveyResultsSchema,
  },
  exportSurveyResults: {
    method: 'GET',
    path: '/v1/staff/survey-results/:id/csv',
    summary: "Download the counts of a survey's answers as CSV",
    access: PUBLISHING_ROLES,
    params: idParamsSchema,
    query: languageQuerySchema,
  },
  listTextAnswers: {
    method: 'GET',
    path: '/v1/staff/survey-results/:id/questions/:questionIndex/texts',
    summary:
      "A page of a question's written answers, with no link to their writers",
    access: PUBLISHING_ROLES,
    params: questionParamsSchema,
    query: createListQuerySchema(['text']).pick({page: true, perPage: true}),
    response: z.object({texts: z.array(z.string()), total: figureSchema}),
  },
  exportTextAnswers: {
    method: 'GET',
    path: '/v1/staff/survey-results/:id/questions/:questionIndex/texts/csv',
    summary: "Download a question's written answers as CSV",
    access: PUBLISHING_ROLES,
    params: questionParamsSchema,
    query: languageQuerySchema,
  },
});

import {z} from 'zod';
import {fiscalYearSchema, idParamsSchema, idSchema} from './fields';
import {defineRoutes} from './route';
import {schoolProgressSchema, schoolSchema} from './schools';

export const DONATION_PAGE_SIZE = 30;
export const MAX_LISTED_REPORT_COUNT = 30;

const reportSummarySchema = z.object({
  /** Also the id of the notice that the school's donors receive. */
  id: z.string(),
  schoolId: z.string(),
  schoolName: z.string(),
  /** The year whose donations paid for what the report describes. */
  fiscalYear: z.int(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: z.string(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportPhotoSchema = z.object({
  imageId: z.string(),
  caption: z.string(),
});

const schoolReportSchema = reportSummarySchema.extend({
  body: z.string(),
  photos: z.array(reportPhotoSchema),
});
export type SchoolReport = z.infer<typeof schoolReportSchema>;

const schoolPageSchema = schoolSchema.extend({
  ...schoolProgressSchema.shape,
  isActive: z.boolean(),
  fiscalYear: z.int(),
  pointsPerYen: z.int(),
  isOverBudget: z.boolean(),
  /** Donated to the school by name in `fiscalYear`. */
  points: z.int(),
  ownPoints: z.int(),
  supporterCount: z.int(),
  settledYears: z.array(z.object({fiscalYear: z.int(), yen: z.int()})),
  reports: z.array(reportSummarySchema),
});
export type SchoolPage = z.infer<typeof schoolPageSchema>;

const givingYearSchema = z.object({
  fiscalYear: z.int(),
  /** Until it is true, every amount of yen in the year is an estimate. */
  isSettled: z.boolean(),
  points: z.int(),
  tickets: z.int(),
  yen: z.int(),
  /** Largest first. Donations with no school have a null `schoolId`. */
  recipients: z.array(
    z.object({
      schoolId: z.string().nullable(),
      schoolName: z.string().nullable(),
      points: z.int(),
      /** What the school received from all donors. */
      settledYen: z.int().nullable(),
    }),
  ),
  reports: z.array(reportSummarySchema),
});
export type GivingYear = z.infer<typeof givingYearSchema>;

const donationRecordSchema = z.object({
  id: z.string(),
  /** A standing donation is dated 31 March. */
  date: z.string(),
  schoolName: z.string().nullable(),
  points: z.int(),
  tickets: z.int(),
  yen: z.int(),
  isStanding: z.boolean(),
});
export type DonationRecord = z.infer<typeof donationRecordSchema>;

const donationPageSchema = z.object({
  donations: z.array(donationRecordSchema),
  /** The `beforeId` of the next page. */
  nextCursor: z.string().nullable(),
});
export type DonationPage = z.infer<typeof donationPageSchema>;

const standingDonationSchema = z.object({
  isEnabled: z.boolean(),
  school: schoolSchema.extend({isActive: z.boolean()}).nullable(),
});
export type StandingDonation = z.infer<typeof standingDonationSchema>;

const standingDonationRoute = {
  path: '/v1/standing-donation',
  access: 'walker',
  response: standingDonationSchema,
} as const;

export const impactRoutes = defineRoutes({
  getSchoolPage: {
    method: 'GET',
    path: '/v1/schools/:id',
    summary: "A school's progress, past settlements and reports",
    access: 'walker',
    params: idParamsSchema,
    response: schoolPageSchema,
  },
  getSchoolReport: {
    method: 'GET',
    path: '/v1/school-reports/:id',
    summary: 'A published report of what donations bought',
    access: 'walker',
    params: idParamsSchema,
    response: schoolReportSchema,
  },
  listGivingYears: {
    method: 'GET',
    path: '/v1/giving',
    summary: "The walker's donations summed by fiscal year, newest first",
    access: 'walker',
    response: z.object({years: z.array(givingYearSchema)}),
  },
  listDonations: {
    method: 'GET',
    path: '/v1/giving/:fiscalYear/donations',
    summary: "A page of the walker's donations in a fiscal year, newest first",
    access: 'walker',
    params: z.object({fiscalYear: fiscalYearSchema}),
    query: z.object({beforeId: idSchema.optional()}),
    response: donationPageSchema,
  },
  getStandingDonation: {
    ...standingDonationRoute,
    method: 'GET',
    summary: "The walker's standing donation",
  },
  saveStandingDonation: {
    ...standingDonationRoute,
    method: 'PUT',
    summary: 'Donate whatever is left at the end of every 31 March',
    body: z.object({schoolId: idSchema.nullable()}),
  },
  deleteStandingDonation: {
    ...standingDonationRoute,
    method: 'DELETE',
    summary: 'Turn the standing donation off',
  },
});
